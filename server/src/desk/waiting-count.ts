import type { WorkQueue } from '@relevo/domain/ops-today';
import type { Db } from '../db/tables';
import { countWaitingTimesheets } from '../timesheets/waiting-count';

const WAITING_STATUS_BY_TABLE = { verifications: 'pending', reviews: 'pending', payouts: 'failed' } as const;

export async function countWaitingItems(db: Db, queue: WorkQueue, now: Date): Promise<number> {
  if (queue === 'timesheets') return countWaitingTimesheets(db, now);
  const { rowCount } = await db
    .selectFrom(queue)
    .select((eb) => eb.fn.countAll<number>().as('rowCount'))
    .where('status', '=', WAITING_STATUS_BY_TABLE[queue])
    .executeTakeFirstOrThrow();
  return rowCount;
}
