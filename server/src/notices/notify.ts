import type { NoticeEvent } from '@relevo/domain/notice-events';
import type { Tx } from '../db/transaction';

export type AddressedNotice = NoticeEvent & { userId: string };

/** Emits the signals and the wake-up that must follow the insertion of a notice for `userId`. */
export function signalNotice(target: Pick<Tx, 'signals' | 'wake'>, userId: string): void {
  // GET /me returns the unread count, so a new notice also invalidates `me`.
  target.signals.worker(userId, 'notices', 'me');
  target.wake('deliver-notices');
}

/** Inserts `notices` with one statement, in the transaction of their cause. The job queue delivers them. */
export async function notifyMany(tx: Tx, notices: readonly AddressedNotice[]): Promise<void> {
  if (notices.length === 0) return;
  await tx.db
    .insertInto('notices')
    .values(notices.map((notice) => ({ ...notice, createdAt: tx.now })))
    .execute();
  for (const { userId } of notices) signalNotice(tx, userId);
}

export const notifyUser = (tx: Tx, userId: string, event: NoticeEvent): Promise<void> =>
  notifyMany(tx, [{ userId, ...event }]);
