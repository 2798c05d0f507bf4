import { contactLocked, FAILURES_BEFORE_LOCK, lockMs } from '@relevo/domain/sign-in';
import { SECOND_MS, secondsUntil, shifted } from '@relevo/domain/time';
import type { Db } from '../db/tables';
import type { Tx } from '../db/transaction';

interface Guard {
  contactKey: Buffer;
  failures: number;
  locks: number;
}

/** Locks the contact's row, so that parallel tries on any process take turns. Refuses a locked contact. */
export async function takeGuard({ db, now }: Tx, contactKey: Buffer): Promise<Guard> {
  const guard = await db
    .insertInto('signInGuards')
    .values({ contactKey, updatedAt: now })
    .onConflict((conflict) => conflict.column('contactKey').doUpdateSet({ updatedAt: now }))
    .returningAll()
    .executeTakeFirstOrThrow();
  if (guard.lockedUntil && guard.lockedUntil > now) throw contactLocked(secondsUntil(guard.lockedUntil, now));
  return guard;
}

/** Gives the seconds of the lock that this failure starts, if it starts one. */
export async function countFailure(
  { db, now }: Tx,
  { contactKey, failures, locks }: Guard,
): Promise<number | undefined> {
  const locking = failures + 1 >= FAILURES_BEFORE_LOCK;
  await db
    .updateTable('signInGuards')
    .set(
      locking
        ? { failures: 0, locks: locks + 1, lockedUntil: shifted(now, lockMs(locks)) }
        : { failures: failures + 1 },
    )
    .where('contactKey', '=', contactKey)
    .execute();
  return locking ? lockMs(locks) / SECOND_MS : undefined;
}

/** Forgets a contact's failures, locks and unused codes. */
export async function clearContact(db: Db, contactKey: Buffer): Promise<void> {
  await db.deleteFrom('signInGuards').where('contactKey', '=', contactKey).execute();
  await db.deleteFrom('signInCodes').where('contactKey', '=', contactKey).execute();
}
