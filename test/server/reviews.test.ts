import { describe, expect } from 'vitest';
import { fetchNotices } from '../support/notices';
import { createApprovedBooking, createNoShow, requestReview } from '../support/reviews';
import { test } from '../support/server-test';
import type { World } from '../support/world';

const UPHOLD = { decision: 'upheld', reason: 'The site confirmed it.' };
const DECLINE = { decision: 'declined', reason: 'The site has no record of you.' };

async function createNoShowReview(world: World, workerColumns: Parameters<World['addWorker']>[0] = {}) {
  const ops = await world.addOps();
  const worker = await world.addWorker(workerColumns);
  const booking = await createNoShow(world, ops, worker);
  const { body: review } = await requestReview(worker, booking, 'penalty');
  return { ops, worker, booking, review, answerPath: `/ops/reviews/${review.id}/answer` };
}

/** The booking was approved for 420 minutes at 18.00/h, which is 126.00. */
async function createHoursReview(world: World) {
  const ops = await world.addOps();
  const worker = await world.addWorker();
  const booking = await createApprovedBooking(world, ops, worker);
  const { body: review } = await requestReview(worker, booking, 'hours');
  return { ops, worker, booking, answerPath: `/ops/reviews/${review.id}/answer` };
}

describe('a request', () => {
  test('that is repeated returns the same review', async ({ world }) => {
    const { worker, booking, review } = await createNoShowReview(world);
    expect((await requestReview(worker, booking, 'penalty')).body).toMatchObject({
      id: review.id,
      status: 'pending',
    });
  });

  test("for another worker's booking returns 404", async ({ world }) => {
    const { booking } = await createNoShowReview(world);
    const otherWorker = await world.addWorker();
    expect((await requestReview(otherWorker, booking, 'check_in')).status).toBe(404);
    expect((await otherWorker.get(`/bookings/${booking.id}/reviews`)).status).toBe(404);
  });
});

describe('upholding a penalty review', () => {
  test('reverses a late cancellation with a new ledger entry', async ({ world }) => {
    const ops = await world.addOps();
    const worker = await world.addWorker();
    const booking = await world.addBooking(worker, await world.addShift({ inHours: 12 }));
    await worker.post(`/bookings/${booking.id}/cancel`);
    const { body: review } = await requestReview(worker, booking, 'penalty');
    await ops.post(`/ops/reviews/${review.id}/answer`, UPHOLD);
    expect((await worker.get('/me/ledger')).body.items).toMatchObject([
      { reason: 'review_upheld', change: 10, reliabilityAfter: 80 },
      { reason: 'late_cancel', change: -10, reliabilityAfter: 70 },
    ]);
  });

  test('restores only the points that were deducted', async ({ world }) => {
    const { ops, worker, answerPath } = await createNoShowReview(world, { reliability: 5 });
    await ops.post(answerPath, UPHOLD);
    expect((await worker.get('/me')).body.reliability).toBe(5);
  });

  test('restores a lost tier', async ({ world }) => {
    const { ops, worker, answerPath } = await createNoShowReview(world, { tier: 'trusted' });
    expect((await worker.get('/me')).body.tier).toBe('new');
    await ops.post(answerPath, UPHOLD);
    expect((await worker.get('/me')).body.tier).toBe('trusted');
  });

  test('can also pay a wrongly marked no-show as a completed shift', async ({ world }) => {
    const { ops, worker, answerPath } = await createNoShowReview(world);
    const { body } = await ops.post(answerPath, { ...UPHOLD, minutes: 450, rating: 5 });
    expect(body).toMatchObject({
      restoredReliability: 20,
      addedCents: 13_500,
      booking: { status: 'approved' },
    });
    expect((await worker.get('/me')).body).toMatchObject({ reliability: 82, completedCount: 1 });
    expect((await worker.get('/earnings')).body.approvedCents).toBe(13_500);
  });

  test('does not let a second review reverse the same penalty', async ({ world }) => {
    const { ops, worker, booking, answerPath } = await createNoShowReview(world);
    const { body: secondReview } = await requestReview(worker, booking, 'check_in');
    await ops.post(answerPath, UPHOLD);
    const { body } = await ops.post(`/ops/reviews/${secondReview.id}/answer`, UPHOLD);
    expect(body).toMatchObject({ restoredReliability: 0, worker: { reliability: 80 } });
  });

  test('changes nothing when the pay would overlap another booking', async ({ world }) => {
    const { ops, worker, booking, answerPath } = await createNoShowReview(world);
    const otherShift = await world.addShift({ startAt: new Date(booking.shift.startAt) });
    await world.addBooking(worker, otherShift, { status: 'submitted' });
    const response = await ops.post(answerPath, { ...UPHOLD, minutes: 450, rating: 5 });
    expect(response).toMatchObject({ status: 409, body: { code: 'overlap' } });
    expect((await worker.get('/me')).body.reliability).toBe(60);
  });
});

describe('upholding an hours review', () => {
  test('pays the difference in the next payout and leaves the paid one unchanged', async ({ world }) => {
    const { ops, worker, answerPath } = await createHoursReview(world);
    const [payout] = (await ops.post('/ops/payouts', {})).body.items;
    await ops.post(`/ops/payouts/${payout.id}/outcome`, { status: 'paid' });
    const { body: paidPayout } = await worker.get(`/payouts/${payout.id}`);
    await ops.post(answerPath, { ...UPHOLD, minutes: 450 });
    expect((await ops.post('/ops/payouts', {})).body.items).toMatchObject([{ amountCents: 900 }]);
    expect((await worker.get(`/payouts/${payout.id}`)).body).toEqual(paidPayout);
    expect((await worker.get('/earnings')).body).toMatchObject({ paidCents: 12_600, approvedCents: 900 });
  });

  test('twice adds one correction', async ({ world }) => {
    const { ops, worker, answerPath } = await createHoursReview(world);
    await ops.post(answerPath, { ...UPHOLD, minutes: 450 });
    expect((await ops.post(answerPath, { ...UPHOLD, minutes: 450 })).status).toBe(200);
    expect((await worker.get('/earnings')).body.approvedCents).toBe(13_500);
  });
});

describe('an answer', () => {
  test('that declines changes neither reliability nor pay', async ({ world }) => {
    const { ops, answerPath } = await createNoShowReview(world);
    const { body } = await ops.post(answerPath, { ...DECLINE, minutes: 450, rating: 5 });
    expect(body).toMatchObject({ status: 'declined', creditedCents: 0, worker: { reliability: 60 } });
  });

  test('notifies the worker with its reason', async ({ world }) => {
    const { ops, worker, answerPath } = await createNoShowReview(world);
    await ops.post(answerPath, DECLINE);
    const [notice] = await fetchNotices(worker);
    expect(notice).toMatchObject({ kind: 'review_answered', body: expect.stringContaining(DECLINE.reason) });
  });

  test('from two people at once gives one result and one conflict', async ({ world }) => {
    const { ops, worker, answerPath } = await createNoShowReview(world);
    const colleague = await world.addOps();
    const responses = await Promise.all([ops.post(answerPath, UPHOLD), colleague.post(answerPath, UPHOLD)]);
    expect(responses.map(({ body }) => body.code ?? body.status).sort()).toEqual([
      'already_answered',
      'upheld',
    ]);
    expect((await worker.get('/me')).body.reliability).toBe(80);
  });

  test("to one's own review is forbidden", async ({ world }) => {
    const { worker, answerPath } = await createNoShowReview(world, { isOps: true });
    expect(await worker.post(answerPath, UPHOLD)).toMatchObject({ status: 403, body: { code: 'own_case' } });
  });

  test('moves the review from the pending list to the answered list', async ({ world }) => {
    const { ops, review, answerPath } = await createNoShowReview(world);
    await ops.post(answerPath, DECLINE);
    expect((await ops.get('/ops/reviews')).body.items).toEqual([]);
    expect((await ops.get('/ops/reviews?tab=answered')).body.items).toMatchObject([{ id: review.id }]);
  });
});

test('pending reviews page oldest first', async ({ world }) => {
  const { ops, review: olderReview } = await createNoShowReview(world);
  const { review: newerReview } = await createNoShowReview(world);
  const firstPage = (await ops.get('/ops/reviews?limit=1')).body;
  const secondPage = (await ops.get(`/ops/reviews?limit=1&cursor=${firstPage.nextCursor}`)).body;
  expect([...firstPage.items, ...secondPage.items]).toMatchObject([
    { id: olderReview.id },
    { id: newerReview.id },
  ]);
});

describe('after operations cancel a shift', () => {
  async function createCancelledBooking(world: World, startInHours: number) {
    const ops = await world.addOps();
    const worker = await world.addWorker();
    const booking = await world.addBooking(worker, await world.addShift({ inHours: startInHours }));
    await ops.post(`/ops/shifts/${booking.shiftId}/cancel`, { reason: 'The site lost power.' });
    return { ops, worker, booking };
  }

  test('a worker whose check-in failed is paid for the hours before the cancellation', async ({ world }) => {
    const { ops, worker, booking } = await createCancelledBooking(world, -3);
    const { body: review } = await requestReview(worker, booking, 'check_in');

    await ops.post(`/ops/reviews/${review.id}/answer`, { ...UPHOLD, minutes: 180, rating: 5 });

    expect((await worker.get(`/bookings/${booking.id}`)).body).toMatchObject({
      status: 'approved',
      cancelCause: null,
      payLines: [{ amountCents: 5400 }],
      shift: { status: 'cancelled', bookedCount: 1 },
    });
  });

  test('a replacement shift does not block that pay', async ({ world }) => {
    const { ops, worker, booking } = await createCancelledBooking(world, -3);
    await world.addBooking(worker, await world.addShift({ inHours: 1 }));
    const { body: review } = await requestReview(worker, booking, 'check_in');

    await ops.post(`/ops/reviews/${review.id}/answer`, { ...UPHOLD, minutes: 180, rating: 5 });

    expect((await worker.get('/earnings')).body.approvedCents).toBe(5400);
  });

  test('there is nothing to review if it had not started', async ({ world }) => {
    const { worker, booking } = await createCancelledBooking(world, 1);
    expect((await requestReview(worker, booking, 'check_in')).body.code).toBe('not_reviewable');
  });
});
