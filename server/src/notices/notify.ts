import type { NoticeEvent } from '@relevo/domain/notice-events';
import type { Tx } from '../db/transaction';

/** Writes a notice in the same transaction as its cause. The job queue delivers it afterwards. */
export async function notify(tx: Tx, userId: string, event: NoticeEvent): Promise<void> {
  await tx.db
    .insertInto('notices')
    .values({ userId, ...event, createdAt: tx.now })
    .execute();
  tx.signals.worker(userId, 'notices');
  tx.wake('deliver-notices');
}
