import { workerDetailSchema, type WorkerDetail } from '@relevo/domain/api/ops-workers';
import type { Db } from '../db/tables';
import { readUser } from '../profile/user-view';

export async function readWorkerDetail(db: Db, workerId: string): Promise<WorkerDetail> {
  const user = await readUser(db, workerId);
  const roles = await db
    .selectFrom('verifications')
    .select(['id as verificationId', 'roleId', 'status', 'reason'])
    .where('userId', '=', workerId)
    .orderBy('roleId')
    .execute();
  // Parsing strips the User fields that the schema omits.
  return workerDetailSchema.parse({ ...user, roles });
}
