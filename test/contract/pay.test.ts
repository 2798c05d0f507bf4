import { booking as bookingSchema } from '@relevo/domain/api/booking';
import { earningsSchema, payoutDetailSchema } from '@relevo/domain/api/payouts';
import { expect } from 'vitest';
import type { ApiClient } from '../support/api-client';
import { SAME_DAY_SCHEDULE, SITE_POSITION } from '../support/scenario';
import { testContract } from './contract-test';

async function getEarnings(worker: ApiClient) {
  return earningsSchema.parse((await worker.get('/earnings')).body);
}

testContract('a check-in at the site records its time', async ({ addWorker, addCheckedInBooking }) => {
  const booking = bookingSchema.parse(await addCheckedInBooking(await addWorker()));
  expect(booking).toMatchObject({ status: 'checked_in', checkInAt: booking.shift.startAt });
});

testContract('a check-in 2 km from the site is rejected', async ({ addWorker, addBooking, clock }) => {
  const worker = await addWorker();
  const { id, shift } = await addBooking(worker, SAME_DAY_SCHEDULE);
  clock.jumpTo(shift.startAt);
  const response = await worker.post(`/bookings/${id}/checkin`, { ...SITE_POSITION, lat: 41.885 });
  expect(response).toMatchObject({ status: 409, body: { code: 'too_far' } });
});

testContract('a check-in an hour before the start is rejected', async ({ addWorker, addBooking }) => {
  const worker = await addWorker();
  const { id } = await addBooking(worker, SAME_DAY_SCHEDULE);
  const response = await worker.post(`/bookings/${id}/checkin`, SITE_POSITION);
  expect(response).toMatchObject({ status: 409, body: { code: 'too_early' } });
});

testContract('pay is pending after check-out', async ({ addWorker, addSubmittedBooking }) => {
  const worker = await addWorker();
  await addSubmittedBooking(worker);
  expect(await getEarnings(worker)).toMatchObject({ pendingCents: 15_000, approvedCents: 0, paidCents: 0 });
});

testContract('an approval pays the approved minutes', async ({ ops, addWorker, addSubmittedBooking }) => {
  const worker = await addWorker();
  const { id } = await addSubmittedBooking(worker);
  await ops.post(`/ops/timesheets/${id}/approve`, { minutes: 480, rating: 5 });
  expect(await getEarnings(worker)).toMatchObject({ pendingCents: 0, approvedCents: 16_000, paidCents: 0 });
});

testContract(
  'a repeated approval changes reputation once',
  async ({ ops, addWorker, addApprovedBooking }) => {
    const worker = await addWorker();
    const { id, approvedMinutes, rating } = await addApprovedBooking(worker);
    const response = await ops.post(`/ops/timesheets/${id}/approve`, { minutes: approvedMinutes, rating });
    expect(response.status).toBe(200);
    expect((await worker.get('/me')).body).toMatchObject({
      reliability: 82,
      completedCount: 1,
      ratingAvg: 5,
    });
  },
);

testContract('a confirmed payout counts as paid', async ({ addWorker, addPayout }) => {
  const worker = await addWorker();
  await addPayout(worker, { status: 'paid' });
  expect(await getEarnings(worker)).toMatchObject({
    approvedCents: 0,
    paidCents: 15_000,
    payouts: { items: [{ status: 'paid', amountCents: 15_000 }] },
  });
});

testContract("a payout's detail lists its shifts", async ({ addWorker, addPayout }) => {
  const worker = await addWorker();
  const { id } = await addPayout(worker, { status: 'sent' });
  const { body } = await worker.get(`/payouts/${id}`);
  expect(payoutDetailSchema.parse(body).shifts).toMatchObject([{ site: { name: 'Canal Street Depot' } }]);
});

testContract('a failed payout has its reason', async ({ addWorker, addPayout }) => {
  const worker = await addWorker();
  const { id } = await addPayout(worker, { status: 'failed', failureReason: 'Unknown account' });
  const { body } = await worker.get(`/payouts/${id}`);
  expect(body).toMatchObject({ status: 'failed', failureReason: 'Unknown account' });
});

testContract(
  'editing the payout e-mail retries a failed payout',
  async ({ addWorker, addPayout, signIn }) => {
    const { id } = await addPayout(await addWorker(), { status: 'failed' });
    const worker = await signIn();
    await worker.patch('/me', { payoutEmail: 'new@example.com' });
    const { body } = await worker.get(`/payouts/${id}`);
    expect(body).toMatchObject({ status: 'queued', payoutEmail: 'new@example.com' });
  },
);
