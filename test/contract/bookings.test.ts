import { bookingDetailSchema } from '@relevo/domain/api/attendance';
import { pageOf } from '@relevo/domain/api/common';
import { ledgerEntrySchema } from '@relevo/domain/api/reputation';
import { bookingReviewsSchema } from '@relevo/domain/api/reviews';
import { expect } from 'vitest';
import { SAME_DAY_SCHEDULE } from '../support/scenario';
import { testContract } from './contract-test';

testContract('a booking is listed as upcoming', async ({ addWorker, addBooking }) => {
  const worker = await addWorker();
  const { id } = await addBooking(worker);
  const { body } = await worker.get('/bookings?tab=upcoming');
  expect(pageOf(bookingDetailSchema).parse(body).items).toMatchObject([{ id, status: 'booked' }]);
});

testContract('an upcoming booking has nothing to review', async ({ addWorker, addBooking }) => {
  const worker = await addWorker();
  const { id } = await addBooking(worker);
  const { body } = await worker.get(`/bookings/${id}/reviews`);
  expect(bookingReviewsSchema.parse(body)).toMatchObject({ reviews: [], options: [] });
});

testContract('exactly one of two concurrent requests gets the last spot', async ({ addWorker, addShift }) => {
  const workers = [await addWorker(), await addWorker({ contact: 'luis@example.com' })];
  const shift = await addShift({ headcount: 1 });

  const responses = await Promise.all(workers.map((worker) => worker.post(`/shifts/${shift.id}/book`)));

  expect(responses.sort((first, second) => first.status - second.status)).toMatchObject([
    { status: 200 },
    { status: 409, body: { code: 'full', message: 'This shift was just filled' } },
  ]);
  expect((await workers[0].get(`/shifts/${shift.id}`)).body).toMatchObject({
    status: 'full',
    bookedCount: 1,
  });
});

testContract('booking a held shift returns the same booking', async ({ addWorker, addBooking }) => {
  const worker = await addWorker();
  const { id, shiftId } = await addBooking(worker, { headcount: 1 });
  expect(await worker.post(`/shifts/${shiftId}/book`)).toMatchObject({ status: 200, body: { id } });
});

testContract('an overlapping shift cannot be booked', async ({ addWorker, addShift, addBooking }) => {
  const worker = await addWorker();
  await addBooking(worker, { start: '10:00', end: '14:00' });
  const shift = await addShift({ start: '13:00', end: '18:00' });
  const response = await worker.post(`/shifts/${shift.id}/book`);
  expect(response).toMatchObject({ status: 409, body: { code: 'overlap' } });
});

testContract('an unverified role cannot be booked', async ({ addWorker, addShift }) => {
  const worker = await addWorker({ isVerified: false });
  const shift = await addShift();
  const response = await worker.post(`/shifts/${shift.id}/book`);
  expect(response).toMatchObject({ status: 403, body: { code: 'not_verified' } });
});

testContract('a pending deletion request blocks booking', async ({ addWorker, addShift, signIn }) => {
  await (await addWorker()).post('/me/deletion');
  const worker = await signIn();
  const shift = await addShift();
  const response = await worker.post(`/shifts/${shift.id}/book`);
  expect(response).toMatchObject({ status: 409, body: { code: 'deletion_pending' } });
});

testContract(
  'a deletion request cancels a booking without penalty',
  async ({ addWorker, addBooking, signIn }) => {
    const firstSession = await addWorker();
    const { id } = await addBooking(firstSession, SAME_DAY_SCHEDULE);
    await firstSession.post('/me/deletion');

    const secondSession = await signIn();
    expect((await secondSession.get(`/bookings/${id}`)).body.status).toBe('cancelled');
    expect((await secondSession.get('/me')).body.reliability).toBe(80);
  },
);

testContract('a cancellation reopens a full shift', async ({ addWorker, addBooking }) => {
  const worker = await addWorker();
  const { id } = await addBooking(worker, { headcount: 1 });
  const { body } = await worker.post(`/bookings/${id}/cancel`);
  expect(body).toMatchObject({ status: 'cancelled', shift: { status: 'open', bookedCount: 0 } });
});

testContract('an early cancellation has no penalty', async ({ addWorker, addBooking }) => {
  const worker = await addWorker();
  const { id } = await addBooking(worker);
  expect((await worker.post(`/bookings/${id}/cancel`)).status).toBe(200);
  expect((await worker.get('/me')).body.reliability).toBe(80);
});

testContract('a late cancellation costs 10 reliability points', async ({ addWorker, addBooking }) => {
  const worker = await addWorker();
  const { id } = await addBooking(worker, SAME_DAY_SCHEDULE);
  await worker.post(`/bookings/${id}/cancel`);

  const { items } = pageOf(ledgerEntrySchema).parse((await worker.get('/me/ledger')).body);
  expect(items).toMatchObject([{ reason: 'late_cancel', change: -10 }]);
  expect((await worker.get('/me')).body.reliability).toBe(70);
});

testContract("another account's booking is not found", async ({ addWorker, addBooking, signIn }) => {
  const { id } = await addBooking(await addWorker());
  const otherAccount = await signIn('luis@example.com');
  expect((await otherAccount.post(`/bookings/${id}/cancel`)).status).toBe(404);
});
