import type { Booking } from '@relevo/domain/api/booking';
import { notFound } from '@relevo/domain/refusal';
import { getMinutesPastEnd, getWorkedMinutes } from '@relevo/domain/timesheet';
import { bookShift } from '@relevo/server/bookings/book-shift';
import { readBooking } from '@relevo/server/bookings/booking-view';
import { cancelBooking } from '@relevo/server/bookings/cancel-booking';
import type { Context } from '@relevo/server/context';
import { transact } from '@relevo/server/db/transaction';
import { exportBatch } from '@relevo/server/payouts/export';
import { recordBatchOutcome } from '@relevo/server/payouts/manual-outcomes';
import { queueBookingPayouts } from '@relevo/server/payouts/queue';
import { sendPayouts } from '@relevo/server/payouts/send';
import { answerReview } from '@relevo/server/reviews/answer-review';
import { requestReview } from '@relevo/server/reviews/request-review';
import { cancelShift } from '@relevo/server/shifts/cancel-shift';
import { approveTimesheet } from '@relevo/server/timesheets/approve';
import { autoSubmitDueBookings } from '@relevo/server/timesheets/auto-submit';
import { checkIn } from '@relevo/server/timesheets/check-in';
import { checkOut } from '@relevo/server/timesheets/check-out';
import { markNoShow } from '@relevo/server/timesheets/no-show';
import { joinWaitlist } from '@relevo/server/waitlist/membership';
import { FAILING_PAYOUT_EMAIL } from '../stand-ins/payout-provider';
import { deriveInteger } from './deterministic';

const DEGREES_PER_METER = 1 / 111_000;

interface ActionInput {
  userId: string;
  shiftId: string;
  dispatcherId: string;
  rating: number;
}

type Action = (ctx: Context, input: ActionInput) => Promise<unknown>;

async function findBooking({ db }: Context, { userId, shiftId }: ActionInput): Promise<Booking> {
  const { id } = await db
    .selectFrom('bookings')
    .select('id')
    .where('userId', '=', userId)
    .where('shiftId', '=', shiftId)
    .orderBy('bookedAt', 'desc')
    .executeTakeFirstOrThrow(notFound);
  return readBooking(db, id);
}

async function findReviewId({ db }: Context, bookingId: string): Promise<string> {
  const review = await db
    .selectFrom('reviews')
    .select('id')
    .where('bookingId', '=', bookingId)
    .executeTakeFirstOrThrow(notFound);
  return review.id;
}

/** What a sample worker or the sample dispatcher can do about one booking. */
export const ACTIONS = {
  async bookShift(ctx, { userId, shiftId }) {
    const booking = await bookShift(ctx, { userId, shiftId, source: 'worker' });
    // Marks both reminders as sent. Otherwise dozens of them would precede the sign-in codes in the inbox.
    const reminder = { bookingId: booking.id, startAt: new Date(booking.shift.startAt) };
    await ctx.db
      .insertInto('bookingReminders')
      .values([
        { ...reminder, kind: 'reminder_day' },
        { ...reminder, kind: 'reminder_soon' },
      ])
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  },

  joinWaitlist: (ctx, { userId, shiftId }) => joinWaitlist(ctx, { userId, shiftId }),

  async cancelBooking(ctx, input) {
    const booking = await findBooking(ctx, input);
    await cancelBooking(ctx, input.userId, booking.id);
  },

  cancelShift: (ctx, { dispatcherId, shiftId }) =>
    cancelShift(ctx, dispatcherId, shiftId, 'The client no longer needs this shift.'),

  async checkIn(ctx, input) {
    const { id, shift } = await findBooking(ctx, input);
    const distanceM = 20 + deriveInteger(id, 120);
    const position = {
      lat: shift.site.lat + distanceM * DEGREES_PER_METER,
      lng: shift.site.lng,
      accuracyM: 12,
    };
    await transact(ctx, (tx) => checkIn(tx, input.userId, id, position));
  },

  async checkOut(ctx, input) {
    const booking = await findBooking(ctx, input);
    await transact(ctx, (tx) => checkOut(tx, input.userId, booking.id));
  },

  autoSubmit: autoSubmitDueBookings,

  async approveHours(ctx, input) {
    const booking = await findBooking(ctx, input);
    const approval = { minutes: getWorkedMinutes(booking), rating: input.rating, reason: '' };
    await transact(ctx, (tx) => approveTimesheet(tx, input.dispatcherId, booking.id, approval));
  },

  async markNoShow(ctx, input) {
    const booking = await findBooking(ctx, input);
    if (booking.status !== 'booked') return;
    await transact(ctx, (tx) => markNoShow(tx, input.dispatcherId, booking.id));
  },

  async queuePayout(ctx, input) {
    const booking = await findBooking(ctx, input);
    await queueBookingPayouts(ctx, [booking.id]);
  },

  sendPayouts,

  exportBatch: (ctx, { dispatcherId }) => exportBatch(ctx, dispatcherId),

  async exportAndSendBatch(ctx, { dispatcherId }) {
    const batchId = await exportBatch(ctx, dispatcherId);
    await recordBatchOutcome(ctx, batchId, dispatcherId, { status: 'sent', providerRef: 'ACH-20418' });
  },

  setFailingPayoutEmail: ({ db }, { userId }) =>
    db.updateTable('users').set({ payoutEmail: FAILING_PAYOUT_EMAIL }).where('id', '=', userId).execute(),

  async requestHoursReview(ctx, input) {
    const booking = await findBooking(ctx, input);
    const message = 'The floor lead asked me to stay and finish loading the last trailer.';
    await transact(ctx, (tx) => requestReview(tx, input.userId, booking.id, { subject: 'hours', message }));
  },

  async upholdHoursReview(ctx, input) {
    const booking = await findBooking(ctx, input);
    const reviewId = await findReviewId(ctx, booking.id);
    const minutes = getWorkedMinutes(booking) + getMinutesPastEnd(booking);
    const reason = 'The floor lead confirmed it. The extra time is in your next payout.';
    await transact(ctx, (tx) =>
      answerReview(tx, input.dispatcherId, reviewId, { decision: 'upheld', reason, minutes }),
    );
  },

  async requestPenaltyReview(ctx, input) {
    const booking = await findBooking(ctx, input);
    const message = 'My bus never came. I tried to call the site before the shift.';
    await transact(ctx, (tx) => requestReview(tx, input.userId, booking.id, { subject: 'penalty', message }));
  },

  async declineReview(ctx, input) {
    const booking = await findBooking(ctx, input);
    const reviewId = await findReviewId(ctx, booking.id);
    const reason = 'The site has no record of a call. Next time, cancel in the app as early as you can.';
    await transact(ctx, (tx) =>
      answerReview(tx, input.dispatcherId, reviewId, { decision: 'declined', reason }),
    );
  },
} satisfies Record<string, Action>;
