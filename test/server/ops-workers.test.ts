import type { WorkerSummary } from '@relevo/domain/api/user';
import { MAX_SCANNED_WORKERS } from '@relevo/server/workers/search-workers';
import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { fetchNotices } from '../support/notices';
import { createNoShow } from '../support/reviews';
import { test } from '../support/server-test';

const REVOCATION = { reason: 'The permit expired.' };

const getNames = (workers: WorkerSummary[]) => workers.map((worker) => worker.name);
const getRevokePath = (worker: { id: string }) => `/ops/workers/${worker.id}/roles/bartender/revoke`;

describe('search', () => {
  test.for([
    { search: 'NUNEZ, jose', expectedNames: ['José Núñez'] },
    { search: 'Mari\u0301a', expectedNames: ['Maria O’Neil'] },
    { search: "o'neil", expectedNames: ['Maria O’Neil'] },
    { search: '(312) 555-0142', expectedNames: ['José Núñez'] },
    { search: ' MO@Example.com ', expectedNames: ['Maria O’Neil'] },
    { search: 'mo@example.cot', expectedNames: [] },
    { search: '李', expectedNames: ['李明'] },
    { search: '%%%', expectedNames: [] },
  ])('for $search returns $expectedNames', async ({ search, expectedNames }, { world }) => {
    const ops = await world.addOps();
    await world.addWorker({ name: 'José Núñez', authId: '+13125550142' });
    await world.addWorker({ name: 'Maria O’Neil', authId: 'mo@example.com' });
    await world.addWorker({ name: '李明' });
    const { body } = await ops.get(`/ops/workers?search=${encodeURIComponent(search)}`);
    expect(getNames(body.items)).toEqual(expectedNames);
  });

  test('pages in name order, ignoring case and accents', async ({ world }) => {
    const ops = await world.addOps();
    for (const name of ['Zoe Hill', 'bea Cruz', 'Ángel Soto']) await world.addWorker({ name });
    const firstPage = (await ops.get('/ops/workers?limit=2')).body;
    const secondPage = (await ops.get(`/ops/workers?limit=2&cursor=${firstPage.nextCursor}`)).body;
    expect(getNames([...firstPage.items, ...secondPage.items])).toEqual([
      'Ángel Soto',
      'bea Cruz',
      'Zoe Hill',
    ]);
  });

  test('finds the matches on both sides of the name-order scan limit', async ({ world }) => {
    const ops = await world.addOps();
    for (const name of ['Ana Hill', 'Zoe Hill']) await world.addWorker({ name });
    await sql`
      insert into users (auth_id, name, created_at)
      select index || '@example.org', 'Maria Cruz', now() from generate_series(1, ${MAX_SCANNED_WORKERS}) index
    `.execute(world.db);
    const { body } = await ops.get('/ops/workers?search=hill');
    expect(getNames(body.items)).toEqual(['Ana Hill', 'Zoe Hill']);
  });
});

describe('revoking a role', () => {
  test('cancels only the bookings in that role', async ({ world }) => {
    const ops = await world.addOps();
    const worker = await world.addWorker();
    await world.addBooking(worker, await world.addShift({ roleId: 'bartender', inHours: 12 }));
    const otherBooking = await world.addBooking(worker, await world.addShift({ roleId: 'cleaner' }));
    await ops.post(getRevokePath(worker), REVOCATION);
    expect((await ops.get(`/ops/workers/${worker.id}/bookings`)).body.items).toMatchObject([
      { id: otherBooking.id },
    ]);
  });

  test('during a concurrent booking leaves no active booking', async ({ world }) => {
    const ops = await world.addOps();
    const shift = await world.addShift({ roleId: 'bartender', headcount: 10 });
    for (let index = 0; index < 10; index++) {
      const worker = await world.addWorker();
      await Promise.all([
        ops.post(getRevokePath(worker), REVOCATION),
        worker.post(`/shifts/${shift.id}/book`),
      ]);
    }
    expect((await ops.get(`/ops/shifts/${shift.id}`)).body.bookedCount).toBe(0);
  });

  test('twice notifies the worker once', async ({ world }) => {
    const ops = await world.addOps();
    const worker = await world.addWorker();
    await ops.post(getRevokePath(worker), REVOCATION);
    expect((await ops.post(getRevokePath(worker), REVOCATION)).status).toBe(200);
    expect(await fetchNotices(worker)).toMatchObject([
      { title: 'Role removed: Bartender', body: 'Reason: The permit expired.' },
    ]);
  });

  test('that a colleague already revoked is a conflict', async ({ world }) => {
    const ops = await world.addOps();
    const colleague = await world.addOps();
    const worker = await world.addWorker();
    await colleague.post(getRevokePath(worker), REVOCATION);
    expect((await ops.post(getRevokePath(worker), REVOCATION)).body.code).toBe('role_not_approved');
  });
});

describe('history', () => {
  test.for(['shiftId', 'bookingId', 'workerId'] as const)(
    'is filtered by %s',
    async (parameter, { world }) => {
      const ops = await world.addOps({ authId: 'desk@example.com' });
      const booking = await createNoShow(world, ops, await world.addWorker({ name: 'Luz Vega' }));
      await createNoShow(world, ops, await world.addWorker());
      const ids = { shiftId: booking.shiftId, bookingId: booking.id, workerId: booking.userId };
      expect((await ops.get(`/ops/history?${parameter}=${ids[parameter]}`)).body.items).toMatchObject([
        { action: 'no_show_marked', actor: { name: 'desk@example.com' }, worker: { name: 'Luz Vega' } },
      ]);
    },
  );

  test('requires a filter', async ({ world }) => {
    const ops = await world.addOps();
    expect((await ops.get('/ops/history')).status).toBe(400);
  });
});
