import type { Tier } from './reputation';
import type { RoleId } from './roles';
import type { PayoutStatus } from './statuses';

type Nothing = Record<string, never>;

/** The posted terms of a shift, as the history shows them before and after an edit. */
export interface ShiftTerms {
  siteName: string;
  timeZone: string;
  roleId: RoleId;
  startAt: string;
  endAt: string;
  breakMin: number;
  rateCents: number;
  headcount: number;
  minTier: Tier;
  dressCode: string;
  instructions: string;
}

/** Who changed what. Details hold no personal text: a reason or a message goes in the entry's note. */
export interface HistoryDetails {
  shift_posted: Nothing;
  shift_edited: { before: ShiftTerms; after: ShiftTerms };
  shift_cancelled: Nothing;
  shift_messaged: { recipients: number };
  site_moved: { siteName: string };
  attendance_recorded: { checkInAt: string; checkOutAt: string | null; timeZone: string };
  auto_submitted: Nothing;
  hours_approved: { minutes: number; rating: number; payCents: number };
  no_show_marked: Nothing;
  verification_approved: { roleId: RoleId };
  verification_rejected: { roleId: RoleId };
  role_revoked: { roleId: RoleId };
  document_opened: { roleId: RoleId };
  review_requested: Nothing;
  review_answered: { upheld: boolean };
  payout_recorded: { status: PayoutStatus; amountCents: number };
}

export type HistoryAction = keyof HistoryDetails;

export type HistoryEvent<Action extends HistoryAction = HistoryAction> = {
  [A in Action]: { action: A; details: HistoryDetails[A] };
}[Action];
