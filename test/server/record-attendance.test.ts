import { expect } from 'vitest';
import { createTimesheet, toShiftDayInstant } from '../support/attendance';
import { chicago } from '../support/seed';
import { test } from '../support/server-test';

const reason = 'Phone died';
const booking = { status: 'booked' } as const;

test.for(['09:10', ' 9:10'])(
  'a check-in recorded as %j puts the worker on shift',
  async (checkIn, { world }) => {
    const { ops, path } = await createTimesheet(world, { booking });
    expect((await ops.post(`${path}/attendance`, { checkIn, reason })).body).toMatchObject({
      status: 'checked_in',
      checkInAt: toShiftDayInstant('09:10').toISOString(),
      attendanceReason: reason,
    });
  },
);

test('recorded times of an overnight shift fall on either side of midnight', async ({ world }) => {
  const { ops, path } = await createTimesheet(world, {
    booking,
    shift: { startAt: chicago('2027-01-06 22:00') },
  });
  const { body } = await ops.post(`${path}/attendance`, { checkIn: '21:55', checkOut: '06:10', reason });
  expect(body).toMatchObject({
    status: 'submitted',
    checkInAt: chicago('2027-01-06 21:55').toISOString(),
    checkOutAt: chicago('2027-01-07 06:10').toISOString(),
  });
});

test("a recorded check-out keeps the worker's own check-in", async ({ world }) => {
  const { ops, path, shift } = await createTimesheet(world, { booking: { status: 'checked_in' } });
  const { body } = await ops.post(`${path}/attendance`, { checkOut: '15:00', reason });
  expect(body).toMatchObject({ status: 'submitted', checkInAt: shift.startAt, checkInDistanceM: 40 });
});

test('an existing check-in is never overwritten', async ({ world }) => {
  const { ops, path } = await createTimesheet(world, { booking: { status: 'checked_in' } });
  expect((await ops.post(`${path}/attendance`, { checkIn: '10:00', reason })).body.code).toBe('on_shift');
});

test('a repeated request notifies the worker once', async ({ world }) => {
  const { ops, worker, path } = await createTimesheet(world, { booking });
  const request = { checkIn: '09:00', checkOut: '17:00', reason };
  await ops.post(`${path}/attendance`, request);
  expect((await ops.post(`${path}/attendance`, request)).status).toBe(200);
  expect((await worker.get('/notices')).body.items).toMatchObject([{ kind: 'attendance_recorded' }]);
});

test.for([
  { name: 'a blank reason', request: { checkIn: '09:00', reason: ' ' }, field: 'reason' },
  { name: 'a malformed time', request: { checkIn: '25:00', reason }, field: 'checkIn' },
  { name: 'a check-in at the end', request: { checkIn: '17:00', reason }, field: 'checkIn' },
  { name: 'a future check-out', request: { checkIn: '09:00', checkOut: '18:01', reason }, field: 'checkOut' },
  { name: 'reversed times', request: { checkIn: '09:00', checkOut: '08:00', reason }, field: 'checkOut' },
])('$name is an error on $field', async ({ request, field }, { world }) => {
  const { ops, path } = await createTimesheet(world, { booking });
  expect(Object.keys((await ops.post(`${path}/attendance`, request)).body.fields)).toEqual([field]);
});
