import { describe, expect } from 'vitest';
import { createTimesheet, toShiftDayInstant } from '../support/attendance';
import { test } from '../support/server-test';
import type { World } from '../support/world';

const FULL_HOURS = { minutes: 450, rating: 5 };

const listPayLines = (world: World) => world.db.selectFrom('payLines').select('amountCents').execute();

describe('approval', () => {
  test('writes one pay line, rounded half a cent up', async ({ world }) => {
    const { ops, path } = await createTimesheet(world, { shift: { rateCents: 1525 } });
    const { body } = await ops.post(`${path}/approve`, { minutes: 246, rating: 4, reason: 'Left at 1:36' });
    expect(body).toMatchObject({ status: 'approved', approvedMinutes: 246, payCents: 6253 });
    expect(await listPayLines(world)).toEqual([{ amountCents: 6253 }]);
  });

  test('requires a reason below the worked minutes', async ({ world }) => {
    const { ops, path } = await createTimesheet(world);
    const response = await ops.post(`${path}/approve`, { minutes: 449, rating: 4, reason: '  ' });
    expect(response).toMatchObject({ status: 400, body: { fields: { reason: expect.any(String) } } });
  });

  test('notifies the worker of the reason', async ({ world }) => {
    const { ops, worker, path } = await createTimesheet(world);
    await ops.post(`${path}/approve`, { minutes: 420, rating: 4, reason: 'Took a second break' });
    expect((await worker.get('/notices')).body.items).toMatchObject([
      { kind: 'hours_approved', body: expect.stringContaining('Took a second break') },
    ]);
  });

  test.for([
    { minutes: 1440, rating: 1, expectedStatus: 200 },
    { minutes: 1441, rating: 5, expectedStatus: 400 },
    { minutes: 450.5, rating: 5, expectedStatus: 400 },
    { minutes: 450, rating: 6, expectedStatus: 400 },
  ])('answers $expectedStatus to $minutes minutes rated $rating', async (testCase, { world }) => {
    const { expectedStatus, ...request } = testCase;
    const { ops, path } = await createTimesheet(world);
    expect((await ops.post(`${path}/approve`, request)).status).toBe(expectedStatus);
  });

  test('is rejected while the worker is on shift', async ({ world }) => {
    const { ops, path } = await createTimesheet(world, { booking: { status: 'checked_in' } });
    expect((await ops.post(`${path}/approve`, FULL_HOURS)).body.code).toBe('on_shift');
  });

  test('by two people at once gives one pay, one rating and one +2', async ({ world }) => {
    const { ops, worker, path } = await createTimesheet(world);
    const colleague = await world.addOps();
    const responses = await Promise.all(
      [ops, colleague].map((user) => user.post(`${path}/approve`, FULL_HOURS)),
    );

    expect(responses.map(({ body }) => body.code ?? body.status).sort()).toEqual([
      'already_approved',
      'approved',
    ]);
    expect(await listPayLines(world)).toEqual([{ amountCents: 13500 }]);
    expect((await worker.get('/me')).body).toMatchObject({
      completedCount: 1,
      ratingCount: 1,
      reliability: 82,
    });
  });

  test('repeated by the same person returns the first result', async ({ world }) => {
    const { ops, path } = await createTimesheet(world);
    const firstResponse = await ops.post(`${path}/approve`, FULL_HOURS);
    expect(await ops.post(`${path}/approve`, FULL_HOURS)).toMatchObject({
      status: 200,
      body: firstResponse.body,
    });
    expect(await listPayLines(world)).toHaveLength(1);
  });

  test('racing a no-show applies exactly one of them', async ({ world }) => {
    const { ops, path } = await createTimesheet(world);
    const responses = await Promise.all([
      ops.post(`${path}/approve`, FULL_HOURS),
      ops.post(`${path}/no-show`),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await world.db.selectFrom('reliabilityLedger').select('id').execute()).toHaveLength(1);
  });

  test.for([
    { rating: 4, expectedTier: 'trusted' },
    { rating: 3, expectedTier: 'new' },
  ])(
    'of a fifth shift rated $rating gives the $expectedTier tier',
    async ({ rating, expectedTier }, { world }) => {
      const { ops, worker, path } = await createTimesheet(world, {
        worker: { completedCount: 4, ratingCount: 4, ratingSum: 16, reliability: 78 },
      });
      await ops.post(`${path}/approve`, { minutes: 450, rating });
      expect((await worker.get('/me')).body).toMatchObject({ completedCount: 5, tier: expectedTier });
    },
  );

  test('caps reliability at 100', async ({ world }) => {
    const { ops, worker, path } = await createTimesheet(world, { worker: { reliability: 99 } });
    await ops.post(`${path}/approve`, FULL_HOURS);
    expect((await worker.get('/me')).body.reliability).toBe(100);
  });
});

describe('bulk approval', () => {
  test('pays each timesheet as clocked with one rating', async ({ world }) => {
    const fullDay = await createTimesheet(world);
    const shortDay = await createTimesheet(world, { booking: { checkOutAt: toShiftDayInstant('16:00') } });
    const bookingIds = [fullDay.booking.id, shortDay.booking.id];
    await fullDay.ops.post('/ops/timesheets/approve', { bookingIds, rating: 4 });

    const rows = await world.db
      .selectFrom('bookings')
      .select(['payCents', 'rating'])
      .orderBy('payCents')
      .execute();
    expect(rows).toEqual([
      { payCents: 11700, rating: 4 },
      { payCents: 13500, rating: 4 },
    ]);
  });

  test('skips flagged and settled timesheets and approves the rest', async ({ world }) => {
    const flagged = await createTimesheet(world, { booking: { autoSubmitted: true } });
    const settled = await createTimesheet(world, { booking: { status: 'approved' } });
    const { ops, booking } = await createTimesheet(world);
    const bookingIds = [flagged.booking.id, settled.booking.id, booking.id];

    expect((await ops.post('/ops/timesheets/approve', { bookingIds, rating: 5 })).body).toMatchObject({
      approvedIds: [booking.id],
      skipped: [
        { bookingId: flagged.booking.id, code: 'flagged' },
        { bookingId: settled.booking.id, code: 'already_approved' },
      ],
    });
  });
});

describe('no-show', () => {
  test('costs 20 reliability once, however often it is sent', async ({ world }) => {
    const { ops, worker, path } = await createTimesheet(world, { booking: { status: 'booked' } });
    await ops.post(`${path}/no-show`);
    expect((await ops.post(`${path}/no-show`)).body.status).toBe('no_show');
    expect((await worker.get('/me')).body.reliability).toBe(60);
  });

  test('notifies the worker of the no-show and the lost tier', async ({ world }) => {
    const { ops, worker, path } = await createTimesheet(world, { worker: { tier: 'trusted' } });
    await ops.post(`${path}/no-show`);
    expect((await worker.get('/notices')).body.items).toMatchObject([
      { kind: 'tier_changed' },
      { kind: 'no_show' },
    ]);
  });

  test('is rejected before the start', async ({ world }) => {
    const { ops, path } = await createTimesheet(world, {
      shift: { startAt: toShiftDayInstant('18:01') },
      booking: { status: 'booked' },
    });
    expect((await ops.post(`${path}/no-show`)).body.code).toBe('not_started');
  });
});

test.for([
  { action: 'approve', request: FULL_HOURS },
  { action: 'no-show', request: undefined },
  { action: 'attendance', request: { checkIn: '09:00', reason: 'Phone died' } },
])("$action on the caller's own booking is a 403", async ({ action, request }, { world }) => {
  const { worker, path } = await createTimesheet(world, { worker: { isOps: true } });
  expect(await worker.post(`${path}/${action}`, request)).toMatchObject({
    status: 403,
    body: { code: 'own_case' },
  });
});
