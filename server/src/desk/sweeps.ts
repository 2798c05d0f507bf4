import { MISSING_AFTER_MS } from '@relevo/domain/attendance';
import { UNFILLED_WINDOW_HOURS } from '@relevo/domain/ops-today';
import { HOUR_MS, MINUTE_MS, shifted } from '@relevo/domain/time';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../context';
import type { Sweep } from '../jobs/sweep';
import { buildInProgressCondition } from '../shifts/shift-conditions';

/** Twice the sweep's interval, so that a delayed run leaves no gap. */
const LOOKBACK_MS = 2 * MINUTE_MS;

function buildRecentStartCondition(rangeEnd: Date): RawBuilder<boolean> {
  return sql`start_at > ${shifted(rangeEnd, -LOOKBACK_MS)} and start_at <= ${rangeEnd}`;
}

/**
 * Signals the changes that occur without a write: a shift starts (and its absent workers become late), ends or
 * enters the unfilled window, or a late worker becomes missing.
 */
async function signalTimeTransitions({ db, clock, signals }: Context): Promise<void> {
  const now = clock.now();
  const unfilledWindowEnd = shifted(now, UNFILLED_WINDOW_HOURS * HOUR_MS);
  const missingThreshold = shifted(now, -MISSING_AFTER_MS);
  const { rows } = await sql`
    select id from shifts where status in ('open', 'full') and ${buildRecentStartCondition(now)}
    union all
    select id from shifts where ${buildInProgressCondition(shifted(now, -LOOKBACK_MS))} and end_at <= ${now}
    union all
    select id from shifts where status = 'open' and ${buildRecentStartCondition(unfilledWindowEnd)}
    union all
    select id from bookings where status = 'booked' and ${buildRecentStartCondition(missingThreshold)}
    limit 1`.execute(db);
  if (rows.length > 0) signals.ops('ops-timesheets', 'ops-today', 'ops-shifts');
}

export const deskSweeps: Sweep[] = [
  { name: 'signal-transitions', every: 'minute', run: signalTimeTransitions },
];
