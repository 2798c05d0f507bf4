import type { Booking } from '@relevo/domain/api/booking';
import type { ReviewFacts } from '@relevo/domain/api/reviews';
import { calculateRemedy, findReviewAnswerError } from '@relevo/domain/reviews/answer';
import { findReviewRequestError, listReviewOptions } from '@relevo/domain/reviews/request';
import { describe, expect, test } from 'vitest';

const SHIFT = { startAt: '2027-01-06T15:00:00Z', endAt: '2027-01-06T23:00:00Z', rateCents: 1525 };
const BEFORE_SHIFT = '2027-01-06T14:00:00Z';
const DURING_SHIFT = '2027-01-06T16:00:00Z';
const AFTER_SHIFT = '2027-01-08T15:00:00Z';

function createFacts(booking: Partial<Booking>, overrides: Partial<ReviewFacts> = {}): ReviewFacts {
  return {
    booking: { shift: SHIFT, checkInAt: null, settledAt: null, ...booking } as Booking,
    penalty: null,
    creditedMinutes: 0,
    creditedCents: 0,
    ...overrides,
  };
}

const FACTS = {
  booked: createFacts({ status: 'booked' }),
  onTime: createFacts({ status: 'submitted', checkInAt: SHIFT.startAt }),
  late: createFacts({ status: 'submitted', checkInAt: DURING_SHIFT }),
  approved: createFacts(
    { status: 'approved', settledAt: AFTER_SHIFT },
    { creditedMinutes: 246, creditedCents: 6253 },
  ),
  freeCancellation: createFacts({ status: 'cancelled' }),
  lateCancellation: createFacts(
    { status: 'cancelled' },
    { penalty: { points: 10, createdAt: BEFORE_SHIFT } },
  ),
  noShow: createFacts(
    { status: 'no_show', settledAt: DURING_SHIFT },
    { penalty: { points: 20, createdAt: DURING_SHIFT } },
  ),
};

describe('requesting', () => {
  test.each([
    { state: 'booked', now: BEFORE_SHIFT, expected: [] },
    { state: 'booked', now: DURING_SHIFT, expected: ['check_in'] },
    { state: 'onTime', now: AFTER_SHIFT, expected: [] },
    { state: 'late', now: AFTER_SHIFT, expected: ['check_in'] },
    { state: 'approved', now: AFTER_SHIFT, expected: ['hours'] },
    { state: 'freeCancellation', now: AFTER_SHIFT, expected: [] },
    { state: 'lateCancellation', now: AFTER_SHIFT, expected: ['penalty'] },
    { state: 'noShow', now: AFTER_SHIFT, expected: ['penalty', 'check_in'] },
  ] as const)('$state at $now offers $expected', ({ state, now, expected }) => {
    expect(listReviewOptions(FACTS[state], [], now).map((option) => option.subject)).toEqual(expected);
  });

  test.each([
    { now: '2027-01-15T15:00:00.000Z', expectedCode: undefined },
    { now: '2027-01-15T15:00:00.001Z', expectedCode: 'review_window_closed' },
  ])('the window closes 7 days after the approval: $now gives $expectedCode', ({ now, expectedCode }) => {
    expect(findReviewRequestError('hours', FACTS.approved, [], now)?.code).toBe(expectedCode);
  });

  test('a subject can be requested once', () => {
    const error = findReviewRequestError('hours', FACTS.approved, [{ subject: 'hours' }], AFTER_SHIFT);
    expect(error?.code).toBe('already_requested');
  });
});

describe('upholding', () => {
  test('a correction is the new pay minus the old, not separately rounded minutes', () => {
    // 252 minutes pay 64.05 and 246 pay 62.53. Six minutes on their own would round to 1.53.
    expect(calculateRemedy(FACTS.approved, 252)).toEqual({
      restoredReliability: 0,
      addedMinutes: 6,
      addedCents: 152,
    });
  });

  test.each([
    { state: 'approved', subject: 'hours', minutes: undefined, expectedField: 'minutes' },
    { state: 'approved', subject: 'hours', minutes: 246, expectedField: 'minutes' },
    { state: 'noShow', subject: 'check_in', minutes: 450, expectedField: 'rating' },
  ] as const)(
    '$state with minutes $minutes rejects $expectedField',
    ({ state, subject, minutes, expectedField }) => {
      const answer = { decision: 'upheld', reason: 'Confirmed', minutes } as const;
      const error = findReviewAnswerError({ status: 'pending', subject }, FACTS[state], answer, AFTER_SHIFT);
      expect(error?.extras.fields).toHaveProperty(expectedField);
    },
  );

  test.each([
    { state: 'lateCancellation', now: AFTER_SHIFT, expectedCode: 'not_payable' },
    { state: 'booked', now: DURING_SHIFT, expectedCode: 'not_payable' },
    { state: 'noShow', now: DURING_SHIFT, expectedCode: 'shift_in_progress' },
    { state: 'booked', now: AFTER_SHIFT, expectedCode: undefined },
  ] as const)('paying $state at $now gives $expectedCode', ({ state, now, expectedCode }) => {
    const answer = { decision: 'upheld', reason: 'Confirmed', minutes: 450, rating: 5 } as const;
    const error = findReviewAnswerError(
      { status: 'pending', subject: 'check_in' },
      FACTS[state],
      answer,
      now,
    );
    expect(error?.code).toBe(expectedCode);
  });
});
