import type { ProfileUpdate } from '@relevo/domain/api/profile';
import type { User } from '@relevo/domain/api/user';
import { resolveProfileUpdate } from '@relevo/domain/profile';
import { assertRecentSignIn } from '@relevo/domain/reauthentication';
import type { Viewer } from '../auth/sessions';
import type { Context } from '../context';
import { transact, type Tx } from '../db/transaction';
import { lockActiveAccount } from '../deletion/account-lock';
import { notifyUser } from '../notices/notify';
import { retryFailedPayouts } from '../payouts/retry';
import { findPostcode } from './postcodes';
import { readUser } from './user-view';

function emitProfileSignals({ signals }: Tx, previous: User, updated: User): void {
  signals.worker(updated.id, 'me');
  const affectsFeed =
    updated.postcode !== previous.postcode ||
    updated.radiusKm !== previous.radiusKm ||
    updated.weekMask !== previous.weekMask;
  if (affectsFeed) signals.worker(updated.id, 'shifts');
  if (updated.name !== previous.name || updated.dob !== previous.dob) {
    signals.ops('ops-workers', 'ops-verifications');
  }
}

export async function updateProfile(ctx: Context, viewer: Viewer, update: ProfileUpdate): Promise<User> {
  const userId = viewer.user.id;
  const columns = resolveProfileUpdate(update, findPostcode, ctx.clock.now());
  if (Object.keys(columns).length === 0) return viewer.user;

  return transact(ctx, async (tx) => {
    await lockActiveAccount(tx, userId);
    const previous = await readUser(tx.db, userId);
    const isPayoutEmailChanged =
      update.payoutEmail !== undefined && update.payoutEmail !== previous.payoutEmail;
    if (isPayoutEmailChanged && previous.payoutEmail !== null) {
      assertRecentSignIn(viewer.signedInAt, tx.now);
      await notifyUser(tx, userId, { kind: 'payout_email_changed', values: {} });
    }

    await tx.db.updateTable('users').set(columns).where('id', '=', userId).execute();
    // Saving an unchanged address also retries, since the worker may have fixed the account behind it.
    if (update.payoutEmail !== undefined) await retryFailedPayouts(tx, userId);

    const updated = await readUser(tx.db, userId);
    emitProfileSignals(tx, previous, updated);
    return updated;
  });
}
