import { randomInt } from 'node:crypto';
import { isPhone } from '@relevo/domain/contact';
import { Refusal, tooManyRequests } from '@relevo/domain/refusal';
import { assertCanResend, CODE_DIGITS, CODE_LIFETIME_MIN, phoneNotOffered } from '@relevo/domain/sign-in';
import { HOUR_MS, secondsUntil, shifted } from '@relevo/domain/time';
import type { Locale } from '@relevo/domain/wording';
import type { Context } from '../context';
import { transact, type Tx } from '../db/transaction';
import { sendToContact } from '../mail/send-to-contact';
import { takeGuard } from './contact-guard';
import { contactKeyOf, keyedHash } from './keyed-hash';

const UNUSED_CODES_PER_HOUR = 10;

const notDelivered = (): Refusal =>
  new Refusal(502, 'delivery_failed', {
    en: "We couldn't send your code. Check what you typed, or try again in a moment.",
    es: 'No pudimos enviar tu código. Revisa lo que escribiste o inténtalo de nuevo en un momento.',
  });

const codeMessages = (code: string): Record<Locale, { subject: string; text: string }> => ({
  en: {
    subject: `${code} is your Relevo code`,
    text: `Your Relevo code is ${code}. It works once, for ${CODE_LIFETIME_MIN} minutes. Don't share it with anyone.`,
  },
  es: {
    subject: `${code} es tu código de Relevo`,
    text: `Tu código de Relevo es ${code}. Sirve una sola vez, durante ${CODE_LIFETIME_MIN} minutos. No lo compartas con nadie.`,
  },
});

async function refuseIfTooSoon({ db, now }: Tx, contactKey: Buffer): Promise<void> {
  const unused = await db
    .selectFrom('signInCodes')
    .select('createdAt')
    .where('contactKey', '=', contactKey)
    .where('createdAt', '>', shifted(now, -HOUR_MS))
    .orderBy('createdAt', 'desc')
    .execute();
  const [newest, oldestAllowed] = [unused[0], unused[UNUSED_CODES_PER_HOUR - 1]];
  if (oldestAllowed) throw tooManyRequests(secondsUntil(shifted(oldestAllowed.createdAt, HOUR_MS), now));
  assertCanResend(newest?.createdAt, now);
}

export async function sendCode(ctx: Context, contact: string, locale: Locale): Promise<void> {
  if (isPhone(contact) && !ctx.sms) throw phoneNotOffered();
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const contactKey = contactKeyOf(ctx.appSecret, contact);

  const { id } = await transact(ctx, async (tx) => {
    await takeGuard(tx, contactKey);
    await refuseIfTooSoon(tx, contactKey);
    return tx.db
      .insertInto('signInCodes')
      .values({ contactKey, codeHash: keyedHash(ctx.appSecret, contact, code), createdAt: tx.now })
      .returning('id')
      .executeTakeFirstOrThrow();
  });

  try {
    await sendToContact(ctx, contact, codeMessages(code)[locale]);
  } catch (err) {
    ctx.log.error({ err }, 'could not send a sign-in code');
    // A code that never left must not make the retry wait.
    await ctx.db.deleteFrom('signInCodes').where('id', '=', id).execute();
    throw notDelivered();
  }
}
