export const VERIFICATION_STATUSES = ['none', 'pending', 'approved', 'rejected'] as const;
export type VerificationStatus = (typeof VERIFICATION_STATUSES)[number];

export const SHIFT_STATUSES = ['open', 'full', 'cancelled', 'completed'] as const;
export type ShiftStatus = (typeof SHIFT_STATUSES)[number];

export const BOOKING_STATUSES = [
  'booked',
  'cancelled',
  'checked_in',
  'submitted',
  'approved',
  'no_show',
] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

export const CANCEL_CAUSES = ['worker', 'shift_cancelled', 'role_revoked', 'deletion'] as const;
export type CancelCause = (typeof CANCEL_CAUSES)[number];

export const PAYOUT_STATUSES = ['queued', 'sent', 'paid', 'failed'] as const;
export type PayoutStatus = (typeof PAYOUT_STATUSES)[number];
