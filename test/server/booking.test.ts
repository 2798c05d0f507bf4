import { randomUUID } from 'node:crypto';
import { readBookingState } from '@relevo/server/bookings/booking-state';
import { readBooking } from '@relevo/server/bookings/booking-view';
import { expect } from 'vitest';
import { IN_SPANISH } from '../support/api-client';
import { findBookedUserIds } from '../support/booking-assertions';
import { fetchNoticeKinds } from '../support/notices';
import { chicago } from '../support/seed';
import { test } from '../support/server-test';

const buildRange = (start: string, end: string) => ({
  startAt: chicago(`2027-01-11 ${start}`),
  endAt: chicago(`2027-01-11 ${end}`),
});

test('booking the last spot returns the stored booking with its shift full', async ({ world }) => {
  const worker = await world.addWorker();
  const shift = await world.addShift({ headcount: 1 });

  const { body } = await worker.post(`/shifts/${shift.id}/book`);

  expect(body).toMatchObject({
    userId: worker.id,
    status: 'booked',
    shift: { status: 'full', bookedCount: 1 },
  });
  expect(body).toEqual(await readBooking(world.db, body.id));
});

test('booking writes a notice that names the shift', async ({ world }) => {
  const worker = await world.addWorker();
  const shift = await world.addShift();

  await worker.post(`/shifts/${shift.id}/book`);

  const { body } = await worker.get('/notices');
  expect(body.items).toMatchObject([{ kind: 'booked', body: expect.stringContaining('Canal Street Depot') }]);
});

test('booking a held shift again returns the same booking and writes nothing', async ({ world }) => {
  const worker = await world.addWorker();
  const shift = await world.addShift({ headcount: 1 });

  const firstResponse = await worker.post(`/shifts/${shift.id}/book`);
  const secondResponse = await worker.post(`/shifts/${shift.id}/book`);

  expect(secondResponse.body).toEqual(firstResponse.body);
  expect(await fetchNoticeKinds(worker)).toEqual(['booked']);
});

test.for([
  { code: 'cancelled', status: 409, worker: {}, shift: { status: 'cancelled' } },
  { code: 'started', status: 409, worker: {}, shift: { inHours: 0 } },
  { code: 'not_verified', status: 403, worker: { roles: ['server'] }, shift: {} },
  { code: 'tier_too_low', status: 403, worker: {}, shift: { minTier: 'trusted' } },
  {
    code: 'deletion_pending',
    status: 409,
    worker: { deletionRequestedAt: new Date(), roles: [] },
    shift: { status: 'cancelled' },
  },
] as const)('booking is rejected with $status $code', async (scenario, { world }) => {
  const worker = await world.addWorker(scenario.worker);
  const shift = await world.addShift(scenario.shift);

  const response = await worker.post(`/shifts/${shift.id}/book`);

  expect(response).toMatchObject({ status: scenario.status, body: { code: scenario.code } });
  expect(await findBookedUserIds(world.db, shift.id)).toEqual([]);
});

test('a full shift is rejected in the language of the request', async ({ world }) => {
  const worker = await world.addWorker();
  const shift = await world.addShift({ headcount: 1 });
  await world.addBooking(await world.addWorker(), shift);

  const response = await worker.post(`/shifts/${shift.id}/book`, undefined, IN_SPANISH);

  expect(response).toMatchObject({
    status: 409,
    body: { code: 'full', message: 'Este turno se acaba de llenar' },
  });
});

test.for([
  { start: '14:00', end: '18:00', expectedStatus: 200 },
  { start: '06:00', end: '10:00', expectedStatus: 200 },
  { start: '13:59', end: '18:00', expectedStatus: 409 },
  { start: '11:00', end: '12:00', expectedStatus: 409 },
  { start: '09:00', end: '15:00', expectedStatus: 409 },
])(
  'holding 10:00–14:00, booking $start–$end returns $expectedStatus',
  async ({ start, end, expectedStatus }, { world }) => {
    const worker = await world.addWorker();
    await world.addBooking(worker, await world.addShift(buildRange('10:00', '14:00')));
    const shift = await world.addShift(buildRange(start, end));

    const response = await worker.post(`/shifts/${shift.id}/book`);

    expect(response.status).toBe(expectedStatus);
  },
);

test.for(['cancelled', 'no_show'] as const)('a %s booking causes no overlap', async (status, { world }) => {
  const worker = await world.addWorker();
  await world.addBooking(worker, await world.addShift(), { status });
  const shift = await world.addShift();

  expect((await worker.post(`/shifts/${shift.id}/book`)).status).toBe(200);
});

test('the booking state of an overlapping shift names the booked one', async ({ world }) => {
  const worker = await world.addWorker();
  await world.addBooking(
    worker,
    await world.addShift({ site: await world.addSite({ name: 'Harbor Hall' }) }),
  );

  const state = await readBookingState(world.ctx, worker, await world.addShift({ inHours: 97 }), 'en');

  expect(state.blocked).toEqual({
    code: 'overlap',
    message: expect.stringMatching(/Harbor Hall \(Mon, Jan 11 · 9:00/),
  });
});

test("a shift outside the worker's radius can be booked", async ({ world }) => {
  const worker = await world.addWorker({ radiusKm: 5 });
  const shift = await world.addShift({ site: await world.addSite({ lat: 43.04, lng: -87.91 }) });

  expect((await worker.post(`/shifts/${shift.id}/book`)).status).toBe(200);
});

test('booking an unknown shift returns 404', async ({ world }) => {
  const worker = await world.addWorker();

  expect((await worker.post(`/shifts/${randomUUID()}/book`)).status).toBe(404);
});

test('the database rejects a booked count above the headcount', async ({ world }) => {
  const shift = await world.addShift({ headcount: 1 });

  const update = world.db.updateTable('shifts').set({ bookedCount: 2 }).where('id', '=', shift.id).execute();

  await expect(update).rejects.toMatchObject({ constraint: 'never_overbooked' });
});

test('the database rejects an overlapping booking', async ({ world }) => {
  const worker = await world.addWorker();
  await world.addBooking(worker, await world.addShift());

  const insert = world.addBooking(worker, await world.addShift({ inHours: 100 }));

  await expect(insert).rejects.toMatchObject({ constraint: 'never_overlapping' });
});
