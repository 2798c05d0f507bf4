import { DELETION_GRACE_MS } from '@relevo/domain/deletion';
import { shifted } from '@relevo/domain/time';
import type { SelectQueryBuilder } from 'kysely';
import { clearContact } from '../auth/contact-guard';
import { contactKeyOf } from '../auth/keyed-hash';
import type { Context } from '../context';
import type { Db, Tables } from '../db/tables';
import { transact, type Tx } from '../db/transaction';
import { processAllBatches } from '../jobs/batches';
import { eraseAccountData, eraseActivityData } from './erase';
import { releaseSettledPayees, retainPayeeIfOwed } from './retained-payees';

const ACCOUNTS_PER_QUERY = 100;

function selectDueAccounts(
  db: Db,
  now: Date,
): SelectQueryBuilder<Tables, 'users', { id: string; authId: string }> {
  return db
    .selectFrom('users')
    .select(['id', 'authId'])
    .where('deletionRequestedAt', '<=', shifted(now, -DELETION_GRACE_MS))
    .where('anonymisedAt', 'is', null);
}

async function anonymiseAccount(tx: Tx, userId: string, contactKey: Buffer): Promise<void> {
  // Sign-in locks the contact before the user. The same order here also waits for a sign-in in progress.
  await clearContact(tx.db, contactKey);
  // Rechecked under the lock: the request may have been withdrawn, or processed by another server.
  const account = await selectDueAccounts(tx.db, tx.now)
    .where('id', '=', userId)
    .forUpdate()
    .executeTakeFirst();
  if (!account) return;

  await retainPayeeIfOwed(tx.db, userId);
  await eraseActivityData(tx.db, userId);
  await eraseAccountData(tx, userId);
  tx.signals.signedOut(userId);
  tx.signals.ops(
    'ops-workers',
    'ops-verifications',
    'ops-timesheets',
    'ops-payouts',
    'ops-reviews',
    'ops-history',
    'ops-shifts',
    'ops-today',
  );
}

export async function anonymiseDueAccounts(ctx: Context): Promise<void> {
  await processAllBatches(ACCOUNTS_PER_QUERY, async () => {
    const accounts = await selectDueAccounts(ctx.db, ctx.clock.now()).limit(ACCOUNTS_PER_QUERY).execute();
    for (const { id, authId } of accounts) {
      await transact(ctx, (tx) => anonymiseAccount(tx, id, contactKeyOf(ctx.appSecret, authId)));
    }
    return accounts.length;
  });
  await releaseSettledPayees(ctx);
}
