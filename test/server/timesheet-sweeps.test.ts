import { readShift } from '@relevo/server/shifts/shift-view';
import { describe, expect } from 'vitest';
import { createTimesheet, toShiftDayInstant } from '../support/attendance';
import { test } from '../support/server-test';

describe('auto-submit', () => {
  test('submits at the scheduled end, flagged, 2 hours after it', async ({ world }) => {
    const { ops, path, shift } = await createTimesheet(world, { booking: { status: 'checked_in' } });
    world.clock.freezeAt(toShiftDayInstant('19:00'));
    await world.sweep('auto-submit');
    expect((await ops.get(path)).body).toMatchObject({
      status: 'submitted',
      checkOutAt: shift.endAt,
      flags: ['auto_submitted'],
    });
  });

  test.for([
    { status: 'checked_in', time: '18:59' },
    { status: 'booked', time: '23:00' },
  ] as const)('leaves a $status booking unchanged at $time', async ({ status, time }, { world }) => {
    const { ops, path } = await createTimesheet(world, { booking: { status } });
    world.clock.freezeAt(toShiftDayInstant(time));
    await world.sweep('auto-submit');
    expect((await ops.get(path)).body.status).toBe(status);
  });

  test('writes one history entry when two runs overlap', async ({ world }) => {
    await createTimesheet(world, { booking: { status: 'checked_in' } });
    world.clock.freezeAt(toShiftDayInstant('23:00'));
    await Promise.all([world.sweep('auto-submit'), world.sweep('auto-submit')]);
    expect(await world.db.selectFrom('history').select('action').execute()).toEqual([
      { action: 'auto_submitted' },
    ]);
  });
});

describe('complete-shifts', () => {
  test.for([
    { status: 'approved', start: '10:00', expected: 'completed' },
    { status: 'no_show', start: '09:00', expected: 'completed' },
    { status: 'cancelled', start: '09:00', expected: 'completed' },
    { status: 'approved', start: '10:01', expected: 'open' },
    { status: 'submitted', start: '09:00', expected: 'open' },
    { status: 'booked', start: '09:00', expected: 'open' },
  ] as const)(
    'at 18:00 an 8-hour shift from $start with a $status booking is $expected',
    async ({ status, start, expected }, { world }) => {
      const { shift } = await createTimesheet(world, {
        shift: { startAt: toShiftDayInstant(start) },
        booking: { status },
      });
      await world.sweep('complete-shifts');
      expect((await readShift(world.db, shift.id)).status).toBe(expected);
    },
  );

  test('leaves a cancelled shift cancelled', async ({ world }) => {
    const shift = await world.addShift({ inHours: -24, status: 'cancelled' });
    await world.sweep('complete-shifts');
    expect((await readShift(world.db, shift.id)).status).toBe('cancelled');
  });
});
