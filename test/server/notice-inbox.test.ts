import { transact } from '@relevo/server/db/transaction';
import { notifyUser } from '@relevo/server/notices/notify';
import { describe, expect } from 'vitest';
import { IN_SPANISH } from '../support/api-client';
import { createNotices, fetchNotices, VERIFIED_EVENT } from '../support/notices';
import { test } from '../support/server-test';

const TIER_EVENT = { kind: 'tier_changed', values: { from: 'new', to: 'trusted' } } as const;

describe('the inbox', () => {
  test('pages newest first', async ({ world }) => {
    const worker = await world.addWorker();
    await createNotices(world, worker, [VERIFIED_EVENT, TIER_EVENT]);
    const firstPage = (await worker.get('/notices?limit=1')).body;
    const secondPage = (await worker.get(`/notices?limit=1&cursor=${firstPage.nextCursor}`)).body;
    expect(firstPage.items).toMatchObject([{ kind: 'tier_changed' }]);
    expect(secondPage).toMatchObject({ items: [{ kind: 'verification_approved' }], nextCursor: null });
  });

  test('translates a stored notice when it is read', async ({ world }) => {
    const worker = await world.addWorker();
    await createNotices(world, worker);
    const { body } = await worker.get('/notices', IN_SPANISH);
    expect(body.items[0].title).toBe('Verificación aprobada: Limpieza');
  });

  test("uses the profile's locale when the request names none", async ({ world }) => {
    const worker = await world.addWorker({ locale: 'es' });
    await createNotices(world, worker);
    expect(await fetchNotices(worker)).toMatchObject([{ title: 'Verificación aprobada: Limpieza' }]);
  });

  test('has no notice from a transaction that rolled back', async ({ world }) => {
    const worker = await world.addWorker();
    const transaction = transact(world.ctx, async (tx) => {
      await notifyUser(tx, worker.id, VERIFIED_EVENT);
      throw new Error('rollback');
    });
    await expect(transaction).rejects.toThrow('rollback');
    expect(await fetchNotices(worker)).toEqual([]);
  });
});

describe('marking as read', () => {
  test('removes one notice from the unread list and count', async ({ world }) => {
    const worker = await world.addWorker();
    await createNotices(world, worker, [VERIFIED_EVENT, TIER_EVENT]);
    const [latest] = await fetchNotices(worker);
    await worker.post(`/notices/${latest.id}/read`);
    expect((await worker.get('/notices?filter=unread')).body.items).toMatchObject([
      { kind: 'verification_approved' },
    ]);
    expect((await worker.get('/me')).body.unreadNoticeCount).toBe(1);
  });

  test("all notices leaves other workers' notices unread", async ({ world }) => {
    const worker = await world.addWorker();
    const otherWorker = await world.addWorker();
    await createNotices(world, worker, [VERIFIED_EVENT, TIER_EVENT]);
    await createNotices(world, otherWorker);
    await worker.post('/notices/read');
    expect((await worker.get('/me')).body.unreadNoticeCount).toBe(0);
    expect((await otherWorker.get('/me')).body.unreadNoticeCount).toBe(1);
  });

  test("another worker's notice returns 404", async ({ world }) => {
    const owner = await world.addWorker();
    const otherWorker = await world.addWorker();
    await createNotices(world, owner);
    const [notice] = await fetchNotices(owner);
    expect((await otherWorker.post(`/notices/${notice.id}/read`)).status).toBe(404);
  });
});
