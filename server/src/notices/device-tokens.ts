import type { DeviceToken } from '@relevo/domain/api/notices';
import { signedOut } from '@relevo/domain/refusal';
import type { Viewer } from '../auth/sessions';
import type { Tx } from '../db/transaction';

/** Stores `token` as the session's only push token. */
export async function saveDeviceToken(
  { db }: Tx,
  { user, sessionId }: Viewer,
  { token, platform }: DeviceToken,
): Promise<void> {
  // Locks the session row so that a concurrent sign-out cannot violate the foreign key.
  await db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(signedOut);
  await db
    .deleteFrom('deviceTokens')
    .where('sessionId', '=', sessionId)
    .where('token', '<>', token)
    .execute();
  // Deleting the previous owner's row cascades to their unsent pushes for this device.
  await db.deleteFrom('deviceTokens').where('token', '=', token).where('userId', '<>', user.id).execute();
  const columns = { userId: user.id, sessionId, platform };
  await db
    .insertInto('deviceTokens')
    .values({ token, ...columns })
    .onConflict((conflict) => conflict.column('token').doUpdateSet(columns))
    .execute();
}
