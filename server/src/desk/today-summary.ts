import type { TodaySummary } from '@relevo/domain/api/ops-today';
import { MISSING_AFTER_MS } from '@relevo/domain/attendance';
import { SUMMARY_COUNT_LIMIT, UNFILLED_WINDOW_HOURS } from '@relevo/domain/ops-today';
import { HOUR_MS, SECOND_MS, shifted } from '@relevo/domain/time';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/tables';
import { buildInProgressCondition, buildUnfilledCondition } from '../shifts/shift-conditions';
import { buildAttendanceCondition } from './attendance';
import { selectCappedCount } from './capped-count';

function selectUnfilledSpotCount(now: Date): RawBuilder<number> {
  return sql`(
    select least(coalesce(sum(spot_count), 0), ${SUMMARY_COUNT_LIMIT}) from (
      select headcount - booked_count spot_count from shifts
      where ${buildUnfilledCondition(now)} order by start_at limit ${SUMMARY_COUNT_LIMIT}
    ) capped
  )`;
}

/** The next time that a shift starts, ends or enters the unfilled window, or that a late worker becomes missing. */
function selectExpiry(now: Date): RawBuilder<Date | null> {
  const windowEnd = shifted(now, UNFILLED_WINDOW_HOURS * HOUR_MS);
  return sql`least(
    (select min(start_at) from shifts where status in ('open', 'full') and start_at > ${now}),
    (select min(end_at) from shifts where ${buildInProgressCondition(now)}),
    (select min(start_at) - make_interval(hours => ${UNFILLED_WINDOW_HOURS})
      from shifts where status = 'open' and start_at > ${windowEnd}),
    (select min(start_at) + make_interval(secs => ${MISSING_AFTER_MS / SECOND_MS})
      from bookings where ${buildAttendanceCondition('late', now)})
  )`;
}

export async function readTodaySummary(db: Db, now: Date): Promise<TodaySummary> {
  const row = await db
    .selectNoFrom([
      selectCappedCount('bookings', buildAttendanceCondition('checked_in', now)).as('checkedInCount'),
      selectCappedCount('bookings', buildAttendanceCondition('late', now)).as('lateCount'),
      selectCappedCount('bookings', buildAttendanceCondition('missing', now)).as('missingCount'),
      selectCappedCount('shifts', buildInProgressCondition(now)).as('inProgressShiftCount'),
      selectUnfilledSpotCount(now).as('unfilledSpotCount'),
      selectExpiry(now).as('expiresAt'),
    ])
    .executeTakeFirstOrThrow();
  return {
    attendanceCounts: { checked_in: row.checkedInCount, late: row.lateCount, missing: row.missingCount },
    inProgressShiftCount: row.inProgressShiftCount,
    unfilledSpotCount: row.unfilledSpotCount,
    expiresAt: row.expiresAt?.toISOString() ?? null,
  };
}
