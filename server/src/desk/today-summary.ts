import type { TodaySummary } from '@relevo/domain/api/ops-today';
import { SUMMARY_COUNT_LIMIT } from '@relevo/domain/ops-today';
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

export async function readTodaySummary(db: Db, now: Date): Promise<TodaySummary> {
  const row = await db
    .selectNoFrom([
      selectCappedCount('bookings', buildAttendanceCondition('checked_in', now)).as('checkedInCount'),
      selectCappedCount('bookings', buildAttendanceCondition('late', now)).as('lateCount'),
      selectCappedCount('bookings', buildAttendanceCondition('missing', now)).as('missingCount'),
      selectCappedCount('shifts', buildInProgressCondition(now)).as('inProgressShiftCount'),
      selectUnfilledSpotCount(now).as('unfilledSpotCount'),
    ])
    .executeTakeFirstOrThrow();
  return {
    attendanceCounts: { checked_in: row.checkedInCount, late: row.lateCount, missing: row.missingCount },
    inProgressShiftCount: row.inProgressShiftCount,
    unfilledSpotCount: row.unfilledSpotCount,
  };
}
