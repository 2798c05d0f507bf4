import type { User } from '@relevo/domain/api/user';
import { signedOut } from '@relevo/domain/refusal';
import { sql } from 'kysely';
import { cancelFutureBookings } from '../bookings/cancel-future-bookings';
import type { Tx } from '../db/transaction';
import { readUser } from '../profile/user-view';

export async function requestDeletion(tx: Tx, userId: string): Promise<User> {
  // This update takes the worker's lock. A concurrent booking either committed before it, and is cancelled by the
  // next statement, or waits and is then rejected. A repeated request keeps the first date.
  await tx.db
    .updateTable('users')
    .set({ deletionRequestedAt: sql`coalesce(deletion_requested_at, ${tx.now})` })
    .where('id', '=', userId)
    .execute();
  await cancelFutureBookings(tx, { userId, cause: 'deletion' });
  await tx.db.deleteFrom('sessions').where('userId', '=', userId).execute();
  tx.signals.signedOut(userId);
  tx.signals.ops('ops-workers');
  return readUser(tx.db, userId);
}

export async function withdrawDeletion(tx: Tx, userId: string): Promise<User> {
  await tx.db
    .updateTable('users')
    .set({ deletionRequestedAt: null })
    .where('id', '=', userId)
    .where('anonymisedAt', 'is', null)
    .returning('id')
    .executeTakeFirstOrThrow(signedOut);
  tx.signals.worker(userId, 'me', 'shifts');
  tx.signals.ops('ops-workers');
  return readUser(tx.db, userId);
}
