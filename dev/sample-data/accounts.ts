import { readFileSync } from 'node:fs';
import { addDays } from '@relevo/domain/calendar-date';
import { ROLE_CRITERIA } from '@relevo/domain/role-criteria';
import type { RoleId } from '@relevo/domain/roles';
import { DAY_MS, HOUR_MS, shifted } from '@relevo/domain/time';
import type { Context } from '@relevo/server/context';
import type { Db } from '@relevo/server/db/tables';
import { transact, type Tx } from '@relevo/server/db/transaction';
import { findPostcode } from '@relevo/server/profile/postcodes';
import { decideVerification } from '@relevo/server/roles/decide-verification';
import { submitVerification } from '@relevo/server/roles/submit-verification';
import { TEST_LOGINS } from '../test-logins';
import { deriveInteger } from './deterministic';
import { DISPATCHER_CONTACT, SAMPLE_WORKERS, type SampleWorker } from './people';
import { replayEvent } from './replay';

const ACCOUNT_AGE_MS = 60 * DAY_MS;
const DOCUMENT_NAMES = ['training-certificate.pdf', 'work-reference.pdf'];
const REJECTION_REASON = 'The certificate does not cover forklifts. Please send your operator card.';

export async function findUserId(db: Db, contact: string): Promise<string> {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('authId', '=', contact)
    .executeTakeFirstOrThrow();
  return user.id;
}

/** Returns undefined if the account already exists. */
async function insertWorker(
  { db, now }: Tx,
  { contact, name, postcode, roleIds }: SampleWorker,
): Promise<string | undefined> {
  const createdAt = shifted(now, -ACCOUNT_AGE_MS);
  const dob = addDays('1978-01-01', deriveInteger(contact, 25 * 365));
  const user = await db
    .insertInto('users')
    .values({ authId: contact, name, dob, ...findPostcode(postcode), payoutEmail: contact, createdAt })
    .onConflict((conflict) => conflict.column('authId').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!user) return undefined;
  for (const roleId of roleIds) {
    await db
      .insertInto('verifications')
      .values({ userId: user.id, roleId, status: 'approved', updatedAt: createdAt })
      .execute();
  }
  return user.id;
}

function readDocument(fileName: string): File {
  return new File([readFileSync(new URL(`../documents/${fileName}`, import.meta.url))], fileName);
}

async function requestRole(ctx: Context, userId: string, roleId: RoleId): Promise<string> {
  const answers = Object.fromEntries(ROLE_CRITERIA[roleId].questions.map((question) => [question.id, true]));
  const verification = await submitVerification(ctx, userId, {
    roleId,
    answers,
    documents: DOCUMENT_NAMES.map(readDocument),
  });
  return verification.id;
}

async function requestAndRejectRole(ctx: Context, userId: string, roleId: RoleId): Promise<void> {
  const verificationId = await requestRole(ctx, userId, roleId);
  const dispatcherId = await findUserId(ctx.db, DISPATCHER_CONTACT);
  await decideVerification(ctx, dispatcherId, verificationId, {
    decision: 'rejected',
    reason: REJECTION_REASON,
  });
}

async function addRoleRequests(
  ctx: Context,
  userId: string,
  { contact, pendingRoleId, rejectedRoleId }: SampleWorker,
): Promise<void> {
  const now = ctx.clock.now();
  if (rejectedRoleId) {
    await replayEvent(ctx, {
      occursAt: shifted(now, DAY_MS - ACCOUNT_AGE_MS),
      run: (replayCtx) => requestAndRejectRole(replayCtx, userId, rejectedRoleId),
    });
  }
  if (pendingRoleId) {
    const waitingHours = 1 + deriveInteger(contact, 12);
    await replayEvent(ctx, {
      occursAt: shifted(now, -waitingHours * HOUR_MS),
      run: (replayCtx) => requestRole(replayCtx, userId, pendingRoleId),
    });
  }
}

export async function insertMissingAccounts(ctx: Context): Promise<void> {
  const createdAt = shifted(ctx.clock.now(), -ACCOUNT_AGE_MS);
  await ctx.db
    .insertInto('users')
    .values(
      [TEST_LOGINS.ops.contact, DISPATCHER_CONTACT].map((authId) => ({ authId, isOps: true, createdAt })),
    )
    .onConflict((conflict) => conflict.column('authId').doNothing())
    .execute();

  for (const worker of SAMPLE_WORKERS) {
    const userId = await transact(ctx, (tx) => insertWorker(tx, worker));
    if (userId) await addRoleRequests(ctx, userId, worker);
  }
}
