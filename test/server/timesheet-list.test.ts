import { expect } from 'vitest';
import { fetchAllIds } from '../support/api-client';
import { createTimesheet, toShiftDayInstant } from '../support/attendance';
import { chicago } from '../support/seed';
import { test } from '../support/server-test';

test.for([
  { options: { booking: { checkInAt: toShiftDayInstant('09:05') } }, expectedFlags: [] },
  { options: { booking: { checkInAt: toShiftDayInstant('09:06') } }, expectedFlags: ['late'] },
  { options: { booking: { checkOutAt: toShiftDayInstant('17:01') } }, expectedFlags: ['past_end'] },
  { options: { booking: { status: 'booked' as const } }, expectedFlags: ['never_checked_in'] },
  { options: { shift: { startAt: chicago('2027-01-06 09:59') } }, expectedFlags: ['overdue'] },
])('a waiting timesheet has the flags $expectedFlags', async ({ options, expectedFlags }, { world }) => {
  const { ops } = await createTimesheet(world, options);
  expect((await ops.get('/ops/timesheets')).body.items).toMatchObject([{ flags: expectedFlags }]);
});

test('the waiting list pages submitted and unattended bookings together, oldest first', async ({ world }) => {
  const createAt = (time: string, status: 'booked' | 'checked_in' | 'submitted' | 'approved') =>
    createTimesheet(world, { shift: { startAt: toShiftDayInstant(time) }, booking: { status } });
  const third = await createAt('08:00', 'submitted');
  const second = await createAt('07:00', 'booked');
  const first = await createAt('06:00', 'submitted');
  await createAt('05:00', 'approved');
  await createAt('12:00', 'checked_in');
  await createAt('18:01', 'booked');

  const expectedIds = [first.booking.id, second.booking.id, third.booking.id];
  expect(await fetchAllIds(first.ops, '/ops/timesheets?tab=waiting&limit=1')).toEqual(expectedIds);
});

test('the settled list pages by latest decision', async ({ world }) => {
  const earlier = await createTimesheet(world, {
    booking: { status: 'no_show', settledAt: toShiftDayInstant('10:00') },
  });
  const later = await createTimesheet(world, { booking: { status: 'approved' } });
  await createTimesheet(world);
  expect(await fetchAllIds(later.ops, '/ops/timesheets?tab=settled&limit=1')).toEqual([
    later.booking.id,
    earlier.booking.id,
  ]);
});
