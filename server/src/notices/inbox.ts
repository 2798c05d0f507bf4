import type { Db } from '../db/tables';

export async function countUnreadNotices(db: Db, userId: string): Promise<number> {
  const { unreadCount } = await db
    .selectFrom('notices')
    .select(db.fn.countAll<number>().as('unreadCount'))
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
  return unreadCount;
}
