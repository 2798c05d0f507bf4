import type { ReviewSubject } from '@relevo/domain/reviews/types';
import { chicago, type Person } from './seed';
import type { World } from './world';

/** 09:00–17:00 on the day before TEST_START: 450 paid minutes. */
const PAST_SHIFT_START = chicago('2027-01-06 09:00');

export async function createNoShow(world: World, ops: Person, worker: Person, startAt = PAST_SHIFT_START) {
  const booking = await world.addBooking(worker, await world.addShift({ startAt }));
  await ops.post(`/ops/timesheets/${booking.id}/no-show`);
  return booking;
}

export async function createApprovedBooking(
  world: World,
  ops: Person,
  worker: Person,
  { minutes = 420, rateCents = 1800, startAt = PAST_SHIFT_START } = {},
) {
  const shift = await world.addShift({ startAt, rateCents });
  const booking = await world.addBooking(worker, shift, { status: 'submitted' });
  await ops.post(`/ops/timesheets/${booking.id}/approve`, { minutes, rating: 5, reason: 'Left early' });
  return booking;
}

export const requestReview = (
  worker: Person,
  booking: { id: string },
  subject: ReviewSubject,
  message = 'I worked the whole shift. Marcus, the floor lead, can confirm it.',
) => worker.post(`/bookings/${booking.id}/reviews`, { subject, message });
