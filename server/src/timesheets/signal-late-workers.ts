import { MISSING_AFTER_MS } from '@relevo/domain/attendance';
import { MINUTE_MS, shifted } from '@relevo/domain/time';
import type { Context } from '../context';
import type { Db } from '../db/tables';

/** Twice the sweep's interval, so that a delayed run leaves no gap. */
const LOOKBACK_MS = 2 * MINUTE_MS;

async function hasUnattendedStart(db: Db, rangeEnd: Date): Promise<boolean> {
  const row = await db
    .selectFrom('bookings')
    .select('id')
    .where('status', '=', 'booked')
    .where('startAt', '>', shifted(rangeEnd, -LOOKBACK_MS))
    .where('startAt', '<=', rangeEnd)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

/** A booking becomes `late`, then `missing`, without a write, so no transaction signals those changes. */
export async function signalLateWorkers({ db, clock, signals }: Context): Promise<void> {
  const now = clock.now();
  const hasNewlyLate = await hasUnattendedStart(db, now);
  const hasNewlyMissing = await hasUnattendedStart(db, shifted(now, -MISSING_AFTER_MS));
  if (hasNewlyLate || hasNewlyMissing) signals.ops('ops-timesheets', 'ops-today', 'ops-shifts');
}
