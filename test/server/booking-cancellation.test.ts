import { HOUR_MS, shifted } from '@relevo/domain/time';
import { readBooking } from '@relevo/server/bookings/booking-view';
import { cancelFutureBookings } from '@relevo/server/bookings/cancel-future-bookings';
import { transact } from '@relevo/server/db/transaction';
import { expect } from 'vitest';
import { countOutcomes } from '../support/booking-assertions';
import { test } from '../support/server-test';
import type { World } from '../support/world';

const readLedger = (world: World) =>
  world.db.selectFrom('reliabilityLedger').select(['reason', 'change', 'reliabilityAfter']).execute();

const PENALTY_ROW = { reason: 'late_cancel', change: -10, reliabilityAfter: 70 };

test('cancelling reopens a full shift', async ({ world }) => {
  const worker = await world.addWorker();
  const booking = await world.addBooking(worker, await world.addShift({ headcount: 1 }));

  const { body } = await worker.post(`/bookings/${booking.id}/cancel`);

  expect(body).toMatchObject({
    status: 'cancelled',
    cancelCause: 'worker',
    shift: { status: 'open', bookedCount: 0 },
  });
});

test.for([
  {
    scenario: 'just over 24 h ahead is free',
    leadTimeMs: 24 * HOUR_MS + 1,
    freeCancel: false,
    expectedLedger: [],
  },
  {
    scenario: 'exactly 24 h ahead costs 10',
    leadTimeMs: 24 * HOUR_MS,
    freeCancel: false,
    expectedLedger: [PENALTY_ROW],
  },
  { scenario: 'with freeCancel is free', leadTimeMs: HOUR_MS, freeCancel: true, expectedLedger: [] },
])('cancelling $scenario', async ({ leadTimeMs, freeCancel, expectedLedger }, { world }) => {
  const worker = await world.addWorker();
  const booking = await world.addBooking(worker, await world.addShift(), { freeCancel });
  world.clock.freezeAt(shifted(booking.shift.startAt, -leadTimeMs));

  const response = await worker.post(`/bookings/${booking.id}/cancel`);

  expect(response.status).toBe(200);
  expect(await readLedger(world)).toEqual(expectedLedger);
});

test('a late cancellation recomputes the tier', async ({ world }) => {
  const worker = await world.addWorker({ tier: 'trusted' });
  const booking = await world.addBooking(worker, await world.addShift({ inHours: 12 }));

  await worker.post(`/bookings/${booking.id}/cancel`);

  expect((await worker.get('/me')).body).toMatchObject({ reliability: 70, tier: 'new' });
});

test('concurrent cancellations of one booking apply one penalty', async ({ world }) => {
  const worker = await world.addWorker();
  const booking = await world.addBooking(worker, await world.addShift({ inHours: 12 }));

  const responses = await Promise.all(
    Array.from({ length: 5 }, () => worker.post(`/bookings/${booking.id}/cancel`)),
  );

  expect(countOutcomes(responses)).toEqual({ ok: 5 });
  expect(await readLedger(world)).toEqual([PENALTY_ROW]);
});

test('booking again after a late cancellation keeps the penalty', async ({ world }) => {
  const worker = await world.addWorker();
  const booking = await world.addBooking(worker, await world.addShift({ inHours: 12 }));
  await worker.post(`/bookings/${booking.id}/cancel`);

  const response = await worker.post(`/shifts/${booking.shiftId}/book`);

  expect(response.body.status).toBe('booked');
  expect((await worker.get('/me')).body.reliability).toBe(70);
});

test.for([
  { status: 'booked', inHours: 0, expectedCode: 'started' },
  { status: 'checked_in', inHours: 0.2, expectedCode: 'checked_in' },
] as const)(
  'cancelling is rejected with $expectedCode',
  async ({ status, inHours, expectedCode }, { world }) => {
    const worker = await world.addWorker();
    const booking = await world.addBooking(worker, await world.addShift({ inHours }), { status });

    const response = await worker.post(`/bookings/${booking.id}/cancel`);

    expect(response).toMatchObject({ status: 409, body: { code: expectedCode } });
    expect(await readBooking(world.db, booking.id)).toEqual(booking);
  },
);

test("cancelling another worker's booking returns 404", async ({ world }) => {
  const booking = await world.addBooking(await world.addWorker(), await world.addShift());
  const otherWorker = await world.addWorker();

  expect((await otherWorker.post(`/bookings/${booking.id}/cancel`)).status).toBe(404);
});

test('cancelFutureBookings with a roleId cancels only future bookings of that role', async ({ world }) => {
  const worker = await world.addWorker();
  await world.addBooking(worker, await world.addShift({ roleId: 'server', inHours: -1 }));
  await world.addBooking(worker, await world.addShift({ roleId: 'server', inHours: 12 }));
  await world.addBooking(worker, await world.addShift({ roleId: 'cleaner', inHours: 48 }));

  await transact(world.ctx, (tx) =>
    cancelFutureBookings(tx, { userId: worker.id, cause: 'role_revoked', roleId: 'server' }),
  );

  const bookings = await world.db.selectFrom('bookings').select('status').orderBy('startAt').execute();
  expect(bookings.map(({ status }) => status)).toEqual(['booked', 'cancelled', 'booked']);
});
