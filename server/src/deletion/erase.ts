import { sql } from 'kysely';
import type { Db } from '../db/tables';
import type { Tx } from '../db/transaction';

/** Deleting these also deletes documents and device tokens, by cascade. */
const ACCOUNT_TABLES = ['sessions', 'verifications', 'waitlistEntries', 'shiftAlertCursors'] as const;

/** Erases what was written about the worker. Their bookings keep the hours and pay behind each payout. */
export async function eraseActivityData(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('notices').where('userId', '=', userId).execute();
  await db.deleteFrom('reliabilityLedger').where('userId', '=', userId).execute();
  await db
    .updateTable('bookings')
    .set({ attendanceReason: null, approvalReason: null, checkInDistanceM: null, checkInAccuracyM: null })
    .where('userId', '=', userId)
    .execute();
  await db.updateTable('reviews').set({ message: '', answer: null }).where('userId', '=', userId).execute();
  await db.updateTable('history').set({ note: null }).where('workerId', '=', userId).execute();
  await db
    .updateTable('history')
    .set({ note: null })
    .where('bookingId', 'in', db.selectFrom('bookings').select('id').where('userId', '=', userId))
    .execute();
}

export async function eraseAccountData({ db, now }: Tx, userId: string): Promise<void> {
  for (const table of ACCOUNT_TABLES) await db.deleteFrom(table).where('userId', '=', userId).execute();
  // An idempotency key is free text chosen by the client.
  await db.deleteFrom('shiftPostings').where('postedBy', '=', userId).execute();
  await db
    .updateTable('users')
    .set({
      // Unique and not a valid contact, so nobody can sign in to this row again.
      authId: `deleted:${userId}`,
      isOps: false,
      name: null,
      dob: null,
      postcode: null,
      town: null,
      lat: null,
      lng: null,
      payoutEmail: null,
      radiusKm: sql`default`,
      locale: sql`default`,
      weekMask: sql`default`,
      shiftAlerts: false,
      anonymisedAt: now,
    })
    .where('id', '=', userId)
    .execute();
}
