import type { OpsShift } from '@relevo/domain/api/ops-shifts';
import { notFound } from '@relevo/domain/refusal';
import type { Db } from '../db/tables';
import { selectWorkerSummary } from '../workers/worker-summary';
import { listRoster } from './roster';
import { selectShifts, toShift } from './shift-view';

const MAX_WAITLIST_ROWS = 50;

interface ShiftCancellation {
  actorId: string | null;
  reason: string | null;
}

export function findShiftCancellation(db: Db, shiftId: string): Promise<ShiftCancellation | undefined> {
  return db
    .selectFrom('history')
    .select(['actorId', 'note as reason'])
    .where('shiftId', '=', shiftId)
    .where('action', '=', 'shift_cancelled')
    .executeTakeFirst();
}

async function readWaitlist(db: Db, shiftId: string): Promise<Pick<OpsShift, 'waitlist' | 'waitlistCount'>> {
  const rows = await db
    .selectFrom('waitlistEntries')
    .select(selectWorkerSummary('waitlistEntries.userId'))
    .select((eb) => eb.fn.countAll<number>().over().as('totalCount'))
    .where('shiftId', '=', shiftId)
    .orderBy('seq')
    .limit(MAX_WAITLIST_ROWS)
    .execute();
  return { waitlist: rows.map((row) => row.worker), waitlistCount: rows[0]?.totalCount ?? 0 };
}

export async function readOpsShift(db: Db, shiftId: string): Promise<OpsShift> {
  const row = await selectShifts(db)
    .select('shifts.revision')
    .where('shifts.id', '=', shiftId)
    .executeTakeFirstOrThrow(notFound);
  const shift = toShift(row);
  const cancellation = shift.status === 'cancelled' ? await findShiftCancellation(db, shiftId) : undefined;
  return {
    ...shift,
    revision: row.revision,
    cancelReason: cancellation?.reason ?? null,
    roster: await listRoster(db, shiftId),
    ...(await readWaitlist(db, shiftId)),
  };
}
