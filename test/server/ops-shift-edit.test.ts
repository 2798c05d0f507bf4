import { expect } from 'vitest';
import { seedBookedShift } from '../support/booked-shift';
import { listNoticeRows } from '../support/notices';
import { chicago } from '../support/seed';
import { test } from '../support/server-test';

test('an edit tells booked workers what changed', async ({ world }) => {
  const { ops, worker, shiftPath } = await seedBookedShift(world);
  await ops.patch(shiftPath, { start: '10:00', rateCents: 2000 });
  expect(await listNoticeRows(world, 'shift_changed')).toMatchObject([
    { userId: worker.id, values: { changes: ['time', 'rate'], freeCancel: true } },
  ]);
});

test.for([
  { patch: { start: '18:00' }, expectedReliability: 80 },
  { patch: { breakMin: 60 }, expectedReliability: 80 },
  { patch: { rateCents: 2000 }, expectedReliability: 70 },
])(
  'a late cancellation after $patch leaves reliability at $expectedReliability',
  async ({ patch, expectedReliability }, { world }) => {
    const { ops, worker, booking, shiftPath } = await seedBookedShift(world, {
      startAt: chicago('2027-01-07 20:00'),
    });
    await ops.patch(shiftPath, patch);
    await worker.post(`/bookings/${booking.id}/cancel`);
    expect((await worker.get('/me')).body.reliability).toBe(expectedReliability);
  },
);

test("a booked shift's rate cannot be lowered", async ({ world }) => {
  const { ops, shiftPath } = await seedBookedShift(world);
  expect((await ops.patch(shiftPath, { rateCents: 1799 })).body.fields.rateCents).toContain('$18.00');
});

test("an unbooked shift's rate can be lowered", async ({ world }) => {
  const ops = await world.addOps();
  const shift = await world.addShift();
  expect((await ops.patch(`/ops/shifts/${shift.id}`, { rateCents: 1600 })).body.estimatedCents).toBe(12_000);
});

test('the headcount cannot go below the booked count', async ({ world }) => {
  const { ops, shift, shiftPath } = await seedBookedShift(world);
  await world.addBooking(await world.addWorker(), shift);
  expect((await ops.patch(shiftPath, { headcount: 1 })).body.fields.headcount).toContain('at least 2');
});

test('lowering the headcount to the booked count fills the shift', async ({ world }) => {
  const { ops, shiftPath } = await seedBookedShift(world);
  expect((await ops.patch(shiftPath, { headcount: 1 })).body.status).toBe('full');
});

test('a spot added to a full shift goes to the first worker on the waitlist', async ({ world }) => {
  const { ops, worker, shift, shiftPath } = await seedBookedShift(world, { headcount: 1 });
  const firstWorker = await world.addWorker({ name: 'Luis Peña' });
  const secondWorker = await world.addWorker();
  await firstWorker.post(`/shifts/${shift.id}/waitlist`);
  await secondWorker.post(`/shifts/${shift.id}/waitlist`);
  await ops.patch(shiftPath, { headcount: 2 });
  await world.sweep('offer-spots');
  expect((await ops.get(shiftPath)).body).toMatchObject({
    roster: [{ userId: worker.id }, { userId: firstWorker.id }],
    waitlist: [{ id: secondWorker.id }],
    waitlistCount: 1,
  });
});

test('a time change that causes an overlap is rejected with the affected names', async ({ world }) => {
  const { ops, shift, shiftPath } = await seedBookedShift(world);
  const busyWorker = await world.addWorker({ name: 'Luis Peña' });
  await world.addBooking(busyWorker, shift);
  await world.addBooking(busyWorker, await world.addShift({ startAt: chicago('2027-01-11 18:00') }));
  expect(await ops.patch(shiftPath, { end: '18:01' })).toMatchObject({
    status: 409,
    body: { code: 'overlap', message: 'The new time overlaps another shift booked by: Luis Peña.' },
  });
});

test('a booking follows its shift to the new time', async ({ world }) => {
  const { ops, worker, shiftPath } = await seedBookedShift(world);
  const nextDayShift = await world.addShift({ startAt: chicago('2027-01-12 10:00') });
  await ops.patch(shiftPath, { date: '2027-01-12' });
  expect((await worker.post(`/shifts/${nextDayShift.id}/book`)).body.code).toBe('overlap');
});

test('a role change is rejected when a booked worker lacks that role', async ({ world }) => {
  const { ops, shift, shiftPath } = await seedBookedShift(world);
  await world.addBooking(await world.addWorker({ name: 'Luis Peña', roles: ['picker_packer'] }), shift);
  expect((await ops.patch(shiftPath, { roleId: 'bartender' })).body.fields.roleId).toContain(': Luis Peña.');
});

test('a shift moved to a distant site leaves the feed', async ({ world }) => {
  const { ops, worker, shiftPath } = await seedBookedShift(world);
  const distantSite = await world.addSite({ lat: 43.04, lng: -87.91 });
  await ops.patch(shiftPath, { siteId: distantSite.id });
  expect((await worker.get('/shifts')).body.items).toEqual([]);
});

test('a started shift cannot be edited', async ({ world }) => {
  const { ops, shiftPath } = await seedBookedShift(world, { startAt: chicago('2027-01-07 08:00') });
  expect((await ops.patch(shiftPath, { date: '2027-01-12' })).body.code).toBe('started');
});

test('a repeated edit succeeds without a second notice', async ({ world }) => {
  const { ops, shiftPath } = await seedBookedShift(world);
  await ops.patch(shiftPath, { start: '10:00', revision: 1 });
  expect((await ops.patch(shiftPath, { start: '10:00', revision: 1 })).status).toBe(200);
  expect(await listNoticeRows(world, 'shift_changed')).toHaveLength(1);
});

test('an edit is recorded with its author and both versions', async ({ world }) => {
  const { ops, shiftPath } = await seedBookedShift(world);
  await ops.patch(shiftPath, { headcount: 8 });
  expect(await world.db.selectFrom('history').selectAll().execute()).toMatchObject([
    {
      actorId: ops.id,
      action: 'shift_edited',
      details: { before: { headcount: 5 }, after: { headcount: 8 } },
    },
  ]);
});
