import { assertNotLocked, recordFailure, type SignInGuard } from '@relevo/domain/sign-in';
import type { Db } from '../db/tables';
import type { Tx } from '../db/transaction';

interface Guard extends SignInGuard {
  contactKey: Buffer;
}

/** Locks the contact's row, so that parallel tries on any process take turns. Refuses a locked contact. */
export async function takeGuard({ db, now }: Tx, contactKey: Buffer): Promise<Guard> {
  const guard = await db
    .insertInto('signInGuards')
    .values({ contactKey, updatedAt: now })
    .onConflict((conflict) => conflict.column('contactKey').doUpdateSet({ updatedAt: now }))
    .returningAll()
    .executeTakeFirstOrThrow();
  assertNotLocked(guard, now);
  return guard;
}

/** Returns the duration in seconds of the lock that this failure starts, if it starts one. */
export async function countFailure({ db, now }: Tx, currentGuard: Guard): Promise<number | undefined> {
  const { guard, lockSeconds } = recordFailure(currentGuard, now);
  await db.updateTable('signInGuards').set(guard).where('contactKey', '=', currentGuard.contactKey).execute();
  return lockSeconds;
}

/** Forgets a contact's failures, locks and unused codes. */
export async function clearContact(db: Db, contactKey: Buffer): Promise<void> {
  await db.deleteFrom('signInGuards').where('contactKey', '=', contactKey).execute();
  await db.deleteFrom('signInCodes').where('contactKey', '=', contactKey).execute();
}
