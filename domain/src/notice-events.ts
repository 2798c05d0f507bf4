import type { Tier } from './reputation';
import type { RoleId } from './roles';
import type { ShiftLabel } from './shift-label';

interface AboutBooking {
  bookingId: string;
  shift: ShiftLabel;
}

/** A notice is stored as a kind and its values, and worded when it is read. */
export interface NoticeValues {
  verification_approved: { roleId: RoleId };
  verification_rejected: { roleId: RoleId; reason: string };
  role_revoked: { roleId: RoleId; reason: string; cancelledBookings: number };
  payout_email_changed: Record<string, never>;
  booked: AboutBooking & { estimatedCents: number };
  waitlist_booked: AboutBooking & { estimatedCents: number };
  waitlist_spot_open: { shift: ShiftLabel };
  reminder_day: AboutBooking & { freeCancel: boolean };
  reminder_soon: AboutBooking;
  new_shifts: { count: number; first: ShiftLabel };
  shift_changed: AboutBooking & { before: ShiftLabel; changes: ShiftChange[]; freeCancel: boolean };
  shift_cancelled: AboutBooking & { reason: string };
  shift_message: AboutBooking & { message: string };
  attendance_recorded: AboutBooking & { reason: string };
  hours_approved: AboutBooking & { minutes: number; payCents: number; reason: string | null };
  no_show: AboutBooking;
  tier_changed: { from: Tier; to: Tier };
  payout_paid: { payoutId: string; amountCents: number };
  payout_failed: { payoutId: string; amountCents: number };
  review_answered: AboutBooking & { upheld: boolean; answer: string };
}

export type ShiftChange = 'time' | 'site' | 'role' | 'rate' | 'break' | 'dress_code' | 'instructions';

export type NoticeKind = keyof NoticeValues;

export type NoticeEvent<Kind extends NoticeKind = NoticeKind> = {
  [K in Kind]: { kind: K; values: NoticeValues[K] };
}[Kind];
