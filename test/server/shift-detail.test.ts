import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { getPointFromHome, listShiftIds } from '../support/feed-data';
import { chicago } from '../support/seed';
import { test } from '../support/server-test';

describe('GET /shifts/:id', () => {
  test('returns a shift outside the radius as bookable', async ({ world }) => {
    const shift = await world.addShift({ site: await world.addSite(getPointFromHome(80)) });
    const worker = await world.addWorker();
    const { body } = await worker.get(`/shifts/${shift.id}`);
    expect(body).toMatchObject({ ...shift, distanceKm: 80, blocked: null });
  });

  test.for([
    { columns: { minTier: 'trusted' }, expectedCode: 'tier_too_low' },
    { columns: { roleId: 'bartender' }, expectedCode: 'not_verified' },
  ] as const)(
    'returns $expectedCode without the instructions',
    async ({ columns, expectedCode }, { world }) => {
      const shift = await world.addShift(columns);
      const worker = await world.addWorker({ roles: ['picker_packer'] });
      const { body } = await worker.get(`/shifts/${shift.id}`);
      expect(body).toMatchObject({
        blocked: { code: expectedCode },
        instructions: '',
        site: { instructions: '' },
      });
    },
  );

  test.for(['cancelled', 'approved'] as const)(
    'omits the site instructions from a booking that is %s',
    async (status, { world }) => {
      const worker = await world.addWorker();
      const site = await world.addSite({ instructions: 'Door code 4821' });
      const booking = await world.addBooking(worker, await world.addShift({ site }), { status });
      const { body } = await worker.get(`/bookings/${booking.id}`);
      expect(body.shift.site.instructions).toBe('');
    },
  );

  test('returns the instructions to a booked worker who has since lost the tier', async ({ world }) => {
    const shift = await world.addShift({ minTier: 'trusted', instructions: 'Door code 4821' });
    const worker = await world.addWorker({ tier: 'new' });
    await world.addBooking(worker, shift);
    const { body } = await worker.get(`/shifts/${shift.id}`);
    expect(body.instructions).toBe('Door code 4821');
  });

  test.for(['', '/similar', '/other-days'])(
    'returns 404 for an unknown id with suffix "%s"',
    async (suffix, { world }) => {
      const worker = await world.addWorker();
      expect(await worker.get(`/shifts/${randomUUID()}${suffix}`)).toMatchObject({ status: 404 });
    },
  );
});

describe('GET /shifts/:id/similar', () => {
  test('ranks by same day, then same role, then closest start', async ({ world }) => {
    const target = await world.addShift({ startAt: chicago('2027-01-11 09:00') });
    const otherRole = await world.addShift({ startAt: chicago('2027-01-11 09:00'), roleId: 'cleaner' });
    const sameRole = await world.addShift({ startAt: chicago('2027-01-11 14:00') });
    const nextDay = await world.addShift({ startAt: chicago('2027-01-12 09:00') });
    await world.addShift({ startAt: chicago('2027-01-14 09:00') });
    const shiftIds = await listShiftIds(await world.addWorker(), `/shifts/${target.id}/similar`);
    expect(shiftIds).toEqual([sameRole.id, otherRole.id, nextDay.id]);
  });

  test('omits shifts that the worker holds or that overlap a booking', async ({ world }) => {
    const worker = await world.addWorker();
    const target = await world.addShift({ inHours: 96 });
    await world.addBooking(worker, await world.addShift({ inHours: 120, hours: 8 }));
    await world.addShift({ inHours: 127 });
    const adjacent = await world.addShift({ inHours: 128 });
    expect(await listShiftIds(worker, `/shifts/${target.id}/similar`)).toEqual([adjacent.id]);
  });

  test('falls back to earlier days', async ({ world }) => {
    const target = await world.addShift({ inHours: 96 });
    const earlier = await world.addShift({ inHours: 24 });
    expect(await listShiftIds(await world.addWorker(), `/shifts/${target.id}/similar`)).toEqual([earlier.id]);
  });

  test('is empty while a deletion request is pending', async ({ world }) => {
    const target = await world.addShift();
    await world.addShift();
    const worker = await world.addWorker({ deletionRequestedAt: world.clock.now() });
    expect(await listShiftIds(worker, `/shifts/${target.id}/similar`)).toEqual([]);
  });
});

describe('GET /shifts/:id/other-days', () => {
  test('returns one shift for each other day, preferring the same role', async ({ world }) => {
    const target = await world.addShift({ startAt: chicago('2027-01-11 09:00') });
    await world.addShift({ startAt: chicago('2027-01-11 18:00') });
    await world.addShift({ startAt: chicago('2027-01-12 06:00'), roleId: 'cleaner' });
    const tuesday = await world.addShift({ startAt: chicago('2027-01-12 09:00') });
    const wednesday = await world.addShift({ startAt: chicago('2027-01-13 09:00'), roleId: 'cleaner' });
    const shiftIds = await listShiftIds(await world.addWorker(), `/shifts/${target.id}/other-days`);
    expect(shiftIds).toEqual([tuesday.id, wednesday.id]);
  });

  test('omits shifts that the worker does not qualify for', async ({ world }) => {
    const target = await world.addShift({ inHours: 24 });
    await world.addShift({ inHours: 48, minTier: 'trusted' });
    await world.addShift({ inHours: 72, roleId: 'bartender' });
    const worker = await world.addWorker({ roles: ['picker_packer'] });
    expect(await listShiftIds(worker, `/shifts/${target.id}/other-days`)).toEqual([]);
  });
});
