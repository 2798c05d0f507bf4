import { describe, expect } from 'vitest';
import { IN_SPANISH } from '../support/api-client';
import { createDayBooking, offsetNorth, toShiftDayInstant } from '../support/attendance';
import { chicago } from '../support/seed';
import { test } from '../support/server-test';
import type { World } from '../support/world';

async function createBookingAt(world: World, time: string, options?: Parameters<typeof createDayBooking>[1]) {
  world.clock.freezeAt(toShiftDayInstant(time));
  const { worker, shift, booking } = await createDayBooking(world, options);
  const path = `/bookings/${booking.id}`;
  const checkIn = (distanceM = 0, headers?: Record<string, string>) =>
    worker.post(`${path}/checkin`, { ...offsetNorth(shift.site, distanceM), accuracyM: 12.4 }, headers);
  return { worker, shift, path, checkIn, checkOut: () => worker.post(`${path}/checkout`) };
}

describe('check-in', () => {
  test('succeeds 15 minutes before the start at 499 m', async ({ world }) => {
    const { checkIn } = await createBookingAt(world, '08:45');
    expect((await checkIn(499)).body).toMatchObject({
      status: 'checked_in',
      checkInAt: toShiftDayInstant('08:45').toISOString(),
      checkInDistanceM: 499,
      checkInAccuracyM: 12,
    });
  });

  test.for([
    { time: '09:00', distanceM: 501, code: 'too_far' },
    { time: '08:44', distanceM: 0, code: 'too_early' },
    { time: '06:00', distanceM: 2000, code: 'too_far' },
    { time: '17:00', distanceM: 0, code: 'ended' },
  ])('is $code at $time from $distanceM m', async ({ time, distanceM, code }, { world }) => {
    const { checkIn } = await createBookingAt(world, time);
    expect(await checkIn(distanceM)).toMatchObject({ status: 409, body: { code } });
  });

  test('words its error in the requested language', async ({ world }) => {
    const { checkIn } = await createBookingAt(world, '09:00');
    expect((await checkIn(2000, IN_SPANISH)).body.message).toBe('Acércate al sitio para marcar entrada.');
  });

  test('keeps the first time when repeated', async ({ world }) => {
    const { checkIn } = await createBookingAt(world, '08:50');
    const firstResponse = await checkIn(40);
    world.clock.freezeAt(toShiftDayInstant('09:20'));
    expect(await checkIn(900)).toMatchObject({ status: 200, body: firstResponse.body });
  });

  test('is still open at 00:30 for a 23:00–02:00 shift', async ({ world }) => {
    const shift = { startAt: chicago('2027-01-06 23:00'), hours: 3 };
    const { checkIn } = await createBookingAt(world, '00:30', { shift });
    expect((await checkIn()).body.status).toBe('checked_in');
  });

  test('is rejected for a cancelled booking', async ({ world }) => {
    const { checkIn } = await createBookingAt(world, '09:00', { booking: { status: 'cancelled' } });
    expect(await checkIn()).toMatchObject({ status: 409, body: { code: 'cancelled' } });
  });

  test('names each out-of-range field', async ({ world }) => {
    const { worker, path } = await createBookingAt(world, '09:00');
    const { body } = await worker.post(`${path}/checkin`, { lat: 91, lng: '1', accuracyM: 1e30 });
    expect(Object.keys(body.fields)).toEqual(['lat', 'lng', 'accuracyM']);
  });
});

describe('check-out', () => {
  const checkedIn = { booking: { status: 'checked_in' } } as const;

  test('submits the timesheet without a position', async ({ world }) => {
    const { checkOut } = await createBookingAt(world, '17:20', checkedIn);
    expect((await checkOut()).body).toMatchObject({
      status: 'submitted',
      checkOutAt: toShiftDayInstant('17:20').toISOString(),
      autoSubmitted: false,
    });
  });

  test('keeps the first time when repeated', async ({ world }) => {
    const { checkOut } = await createBookingAt(world, '17:00', checkedIn);
    const firstResponse = await checkOut();
    world.clock.freezeAt(toShiftDayInstant('17:30'));
    expect(await checkOut()).toMatchObject({ status: 200, body: firstResponse.body });
  });

  test('requires a check-in', async ({ world }) => {
    const { checkOut } = await createBookingAt(world, '17:00');
    expect(await checkOut()).toMatchObject({ status: 409, body: { code: 'not_checked_in' } });
  });

  test('uses the scheduled end when the auto-submit sweep is overdue', async ({ world }) => {
    const { checkOut, shift } = await createBookingAt(world, '23:00', checkedIn);
    expect((await checkOut()).body).toMatchObject({ checkOutAt: shift.endAt, autoSubmitted: true });
  });
});

test.for([
  { method: 'GET', suffix: '', body: undefined },
  { method: 'POST', suffix: '/checkin', body: { lat: 41.867, lng: -87.6393 } },
  { method: 'POST', suffix: '/checkout', body: undefined },
])("$method $suffix on another worker's booking is a 404", async ({ method, suffix, body }, { world }) => {
  const { path } = await createBookingAt(world, '09:00');
  const otherWorker = await world.addWorker();
  expect((await otherWorker.send(method, path + suffix, body)).status).toBe(404);
});

test('a booking lists each pay line with its own payout state', async ({ world }) => {
  const { worker, path } = await createBookingAt(world, '18:00', { booking: { status: 'approved' } });
  const ops = await world.addOps();
  const [payout] = (await ops.post('/ops/payouts')).body.items;
  await ops.post(`/ops/payouts/${payout.id}/outcome`, { status: 'paid' });
  await world.db
    .insertInto('payLines')
    .values({
      userId: worker.id,
      bookingId: payout.bookingIds[0],
      kind: 'correction',
      minutes: 30,
      amountCents: 900,
      createdAt: world.clock.now(),
    })
    .execute();

  expect((await worker.get(path)).body.payLines).toMatchObject([
    { kind: 'shift', amountCents: 13500, payoutStatus: 'paid', paidAt: world.clock.now().toISOString() },
    { kind: 'correction', amountCents: 900, payoutStatus: null, paidAt: null },
  ]);
});
