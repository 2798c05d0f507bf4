import { DAY_MS } from '@relevo/domain/time';
import { expect } from 'vitest';
import { test } from '../support/payout-test';
import type { World } from '../support/world';

const listBookings = (world: World) => world.db.selectFrom('bookings').selectAll().execute();

test('a request cancels a booking within 24 hours without penalty', async ({ world, worker }) => {
  await world.addBooking(worker, await world.addShift({ inHours: 12 }));
  expect((await worker.post('/me/deletion')).body.reliability).toBe(80);
  expect(await listBookings(world)).toMatchObject([{ status: 'cancelled', cancelCause: 'deletion' }]);
});

test('a request keeps a shift that is being worked', async ({ world, worker }) => {
  await world.addBooking(worker, await world.addShift({ inHours: -1 }), { status: 'checked_in' });
  expect((await worker.post('/me/deletion')).status).toBe(200);
  expect(await listBookings(world)).toMatchObject([{ status: 'checked_in' }]);
});

test("a request revokes every device's token", async ({ world, worker }) => {
  const otherDevice = await world.addSession(worker);
  await worker.post('/me/deletion');
  expect((await worker.get('/me')).status).toBe(401);
  expect((await otherDevice.get('/me')).status).toBe(401);
});

test('a repeated request keeps the first date', async ({ world, worker }) => {
  const { deletionRequestedAt } = (await worker.post('/me/deletion')).body;
  world.clock.advance(DAY_MS);
  const session = await world.addSession(worker);
  expect(await session.post('/me/deletion')).toMatchObject({ status: 200, body: { deletionRequestedAt } });
});

test('withdrawing leaves cancelled bookings cancelled', async ({ world, worker }) => {
  await world.addBooking(worker, await world.addShift());
  await worker.post('/me/deletion');
  const session = await world.addSession(worker);
  expect((await session.delete('/me/deletion')).body.deletionRequestedAt).toBeNull();
  expect(await listBookings(world)).toMatchObject([{ status: 'cancelled' }]);
});

test('a withdrawn request is not anonymised', async ({ world, worker }) => {
  await worker.post('/me/deletion');
  world.clock.advance(29 * DAY_MS);
  const session = await world.addSession(worker);
  await session.delete('/me/deletion');
  world.clock.advance(2 * DAY_MS);
  await world.sweep('anonymise');
  expect((await session.get('/me')).body.name).toBe('Ana Rivera');
});

test('booking while deleting leaves no live booking', async ({ world }) => {
  const shift = await world.addShift({ headcount: 50 });
  for (let round = 0; round < 30; round++) {
    const worker = await world.addWorker();
    const [booking, deletion] = await Promise.all([
      worker.post(`/shifts/${shift.id}/book`),
      worker.post('/me/deletion'),
    ]);
    expect(booking.status).toBeOneOf([200, 401, 409]);
    expect(deletion.status).toBe(200);
  }
  expect((await listBookings(world)).filter(({ status }) => status !== 'cancelled')).toEqual([]);
  expect(await world.db.selectFrom('shifts').select('bookedCount').execute()).toEqual([{ bookedCount: 0 }]);
});
