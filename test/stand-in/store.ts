import type { BookingDetail } from '@relevo/domain/api/attendance';
import type { DeviceToken } from '@relevo/domain/api/notices';
import type { Payout } from '@relevo/domain/api/payouts';
import type { LedgerEntry } from '@relevo/domain/api/reputation';
import type { Shift, Site } from '@relevo/domain/api/shift';
import type { User } from '@relevo/domain/api/user';
import type { Verification } from '@relevo/domain/api/verification';
import { notFound } from '@relevo/domain/refusal';
import type { SignInGuard } from '@relevo/domain/sign-in';
import type { Wording } from '@relevo/domain/wording';

export interface Session {
  token: string;
  user: User;
  signedInAt: Date;
  deviceToken?: DeviceToken;
}

export interface SignInAttempt {
  guard: SignInGuard;
  codes: { code: string; sentAt: Date }[];
}

export interface PayoutRecord extends Omit<Payout, 'failureReason'> {
  failureReason: Wording | null;
  recordedBy: string | null;
}

/** Records have the API's shapes and reference each other, so `booking.shift` is always current. */
export class Store {
  users: User[] = [];
  sessions: Session[] = [];
  signInAttempts = new Map<string, SignInAttempt>();
  verifications: Verification[] = [];
  /** The id of the operations user who decided each verification or booking, by its id. */
  reviewerIds = new Map<string, string>();
  sites: Site[] = [];
  shifts: Shift[] = [];
  bookings: BookingDetail[] = [];
  payouts: PayoutRecord[] = [];
  ledgerEntries: (LedgerEntry & { userId: string })[] = [];
}

/** Throws 404 when `records` has no such `id`. */
export function getById<Item extends { id: string }>(records: Item[], id: string): Item {
  const record = records.find((candidate) => candidate.id === id);
  if (!record) throw notFound();
  return record;
}

export function filterByUser<Item extends { userId: string }>(records: Item[], user: User): Item[] {
  return records.filter((record) => record.userId === user.id);
}
