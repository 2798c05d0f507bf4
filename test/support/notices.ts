import type { Notice } from '@relevo/domain/api/notices';
import type { NoticeEvent, NoticeKind } from '@relevo/domain/notice-events';
import { transact } from '@relevo/server/db/transaction';
import { notifyMany } from '@relevo/server/notices/notify';
import type { Person } from './seed';
import type { World } from './world';

export const VERIFIED_EVENT: NoticeEvent = { kind: 'verification_approved', values: { roleId: 'cleaner' } };

export function createNotices(
  world: World,
  worker: { id: string },
  events: NoticeEvent[] = [VERIFIED_EVENT],
) {
  const notices = events.map((event) => ({ userId: worker.id, ...event }));
  return transact(world.ctx, (tx) => notifyMany(tx, notices));
}

export async function fetchNotices(worker: Person): Promise<Notice[]> {
  return (await worker.get('/notices')).body.items;
}

export async function fetchNoticeKinds(worker: Person) {
  return (await fetchNotices(worker)).map((notice) => notice.kind);
}

export function listNoticeRows(world: World, kind: NoticeKind) {
  return world.db
    .selectFrom('notices')
    .select(['userId', 'values'])
    .where('kind', '=', kind)
    .orderBy('seq')
    .execute();
}
