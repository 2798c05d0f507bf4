import { needsProfileSetup } from '@relevo/domain/access';
import type { SignIn } from '@relevo/domain/api/auth';
import { Refusal } from '@relevo/domain/refusal';
import { codeNotValid, getCodeExpiryCutoff } from '@relevo/domain/sign-in';
import type { Locale } from '@relevo/domain/wording';
import type { Context } from '../context';
import { transact, type Tx } from '../db/transaction';
import { readUser } from '../profile/user-view';
import { clearContact, countFailure, takeGuard } from './contact-guard';
import { contactKeyOf, keyedHash } from './keyed-hash';
import { openSession } from './sessions';

async function signInAs({ db, now }: Tx, contact: string, locale: Locale): Promise<SignIn> {
  await db
    .insertInto('users')
    .values({ authId: contact, locale, createdAt: now })
    .onConflict((conflict) => conflict.column('authId').doNothing())
    .execute();
  const { id } = await db
    .selectFrom('users')
    .select('id')
    .where('authId', '=', contact)
    .executeTakeFirstOrThrow();
  const user = await readUser(db, id);
  return { token: await openSession(db, id, now), isNew: needsProfileSetup(user), user };
}

export async function enterCode(
  ctx: Context,
  contact: string,
  code: string,
  locale: Locale,
): Promise<SignIn> {
  const contactKey = contactKeyOf(ctx.appSecret, contact);
  const outcome = await transact(ctx, async (tx) => {
    const guard = await takeGuard(tx, contactKey);
    const match = await tx.db
      .selectFrom('signInCodes')
      .select('id')
      .where('contactKey', '=', contactKey)
      .where('codeHash', '=', keyedHash(ctx.appSecret, contact, code))
      .where('createdAt', '>', getCodeExpiryCutoff(tx.now))
      .executeTakeFirst();
    // Returned, not thrown: a throw would roll the counted failure back.
    if (!match) return codeNotValid(await countFailure(tx, guard));
    await clearContact(tx.db, contactKey);
    return signInAs(tx, contact, locale);
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
