import { isQuietHours } from '@relevo/domain/notices/delivery';
import { HOUR_MS, MINUTE_MS, SECOND_MS, shifted } from '@relevo/domain/time';
import type { Context } from '../context';
import { transact, type Tx } from '../db/transaction';
import { processAllBatches } from '../jobs/batches';
import { findTimeZone } from '../sites/time-zone';
import {
  findAlertMatches,
  lockDueSubscribers,
  syncAlertCursors,
  updateAlertCursors,
  type AlertMatch,
  type AlertSubscriber,
} from './alert-queries';
import { notifyMany, type AddressedNotice } from './notify';

const BATCH_SIZE = 200;
const CHECK_INTERVAL_MS = 5 * MINUTE_MS;
const MIN_ALERT_INTERVAL_MS = HOUR_MS;
/** shifts.created_at precedes its commit, so cursors trail the clock to avoid passing an uncommitted shift. */
const COMMIT_MARGIN_MS = 15 * SECOND_MS;

/** Bounded by the size of the postcode table. */
const timeZoneByPostcode = new Map<string, string>();

function getSubscriberTimeZone(subscriber: AlertSubscriber): string {
  const timeZone = timeZoneByPostcode.get(subscriber.postcode) ?? findTimeZone(subscriber);
  timeZoneByPostcode.set(subscriber.postcode, timeZone);
  return timeZone;
}

function toAlertNotice({ userId, shiftCount, startAt, endAt, ...shift }: AlertMatch): AddressedNotice {
  const first = { ...shift, startAt: startAt.toISOString(), endAt: endAt.toISOString() };
  return { userId, kind: 'new_shifts', values: { count: shiftCount, first } };
}

async function createAlertBatch(tx: Tx): Promise<number> {
  const dueSubscribers = await lockDueSubscribers(tx, BATCH_SIZE);
  if (dueSubscribers.length === 0) return 0;

  const daytimeSubscribers: AlertSubscriber[] = [];
  const quietHoursSubscribers: AlertSubscriber[] = [];
  for (const subscriber of dueSubscribers) {
    if (isQuietHours(tx.now, getSubscriberTimeZone(subscriber))) quietHoursSubscribers.push(subscriber);
    else daytimeSubscribers.push(subscriber);
  }

  const checkedThrough = shifted(tx.now, -COMMIT_MARGIN_MS);
  const matches = await findAlertMatches(tx, daytimeSubscribers, checkedThrough);
  await notifyMany(tx, matches.map(toAlertNotice));

  const nextCheckAt = shifted(tx.now, CHECK_INTERVAL_MS);
  // checkedThrough does not advance during quiet hours, so the morning alert includes the night's shifts.
  await updateAlertCursors(tx, quietHoursSubscribers, { nextCheckAt });
  await updateAlertCursors(tx, daytimeSubscribers, { nextCheckAt, checkedThrough });
  await updateAlertCursors(tx, matches, { nextCheckAt: shifted(tx.now, MIN_ALERT_INTERVAL_MS) });
  return dueSubscribers.length;
}

export async function createShiftAlerts(ctx: Context): Promise<void> {
  await syncAlertCursors(ctx.db, shifted(ctx.clock.now(), -CHECK_INTERVAL_MS));
  await processAllBatches(BATCH_SIZE, () => transact(ctx, createAlertBatch));
}
