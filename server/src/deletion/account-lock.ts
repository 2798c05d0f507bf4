import { signedOut } from '@relevo/domain/refusal';
import type { Tx } from '../db/transaction';

/**
 * Takes the worker's lock before a write of personal data. Throws 401 if the account was anonymised while the
 * request was in progress, because nothing would erase that data again.
 */
export async function lockActiveAccount({ db }: Tx, userId: string): Promise<void> {
  await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('anonymisedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(signedOut);
}
