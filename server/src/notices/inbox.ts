import type { Page } from '@relevo/domain/api/common';
import type { Notice, NoticeQuery } from '@relevo/domain/api/notices';
import { formatNotice } from '@relevo/domain/notices/format-notice';
import { notFound } from '@relevo/domain/refusal';
import type { Locale } from '@relevo/domain/wording';
import { sql } from 'kysely';
import type { Context } from '../context';
import { readPageRows } from '../db/keyset';
import type { Db } from '../db/tables';
import { bySeq, readCursor, toPage } from '../http/paging';

export async function countUnreadNotices(db: Db, userId: string): Promise<number> {
  const { unreadCount } = await db
    .selectFrom('notices')
    .select(db.fn.countAll<number>().as('unreadCount'))
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
  return unreadCount;
}

export async function listNotices(
  db: Db,
  userId: string,
  { filter, cursor, limit }: NoticeQuery,
  locale: Locale,
): Promise<Page<Notice>> {
  const cursorKey = readCursor(bySeq, cursor);
  let query = db.selectFrom('notices').selectAll().where('userId', '=', userId);
  if (filter === 'unread') query = query.where('readAt', 'is', null);
  const rows = await readPageRows(query, { sortColumns: ['seq'], direction: 'desc', cursorKey, limit });
  return toPage(
    rows,
    limit,
    (row) => [row.seq],
    (row) => ({
      id: row.id,
      kind: row.kind,
      ...formatNotice(row, locale),
      createdAt: row.createdAt.toISOString(),
      readAt: row.readAt?.toISOString() ?? null,
    }),
  );
}

export async function markNoticeRead(ctx: Context, userId: string, noticeId: string): Promise<void> {
  await ctx.db
    .updateTable('notices')
    .set({ readAt: sql`coalesce(read_at, ${ctx.clock.now()})` })
    .where('id', '=', noticeId)
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
  ctx.signals.worker(userId, 'notices', 'me');
}

export async function markAllNoticesRead(ctx: Context, userId: string): Promise<void> {
  await ctx.db
    .updateTable('notices')
    .set({ readAt: ctx.clock.now() })
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .execute();
  ctx.signals.worker(userId, 'notices', 'me');
}
