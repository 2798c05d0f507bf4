import { Refusal } from './refusal';
import { epochMs, MINUTE_MS, type Instant } from './time';

const MAX_SIGN_IN_AGE_MS = 10 * MINUTE_MS;

/** Throws 403 `code_required` when `signedInAt` is too old for the session to replace the payout e-mail. */
export function assertRecentSignIn(signedInAt: Instant, now: Instant): void {
  if (epochMs(now) - epochMs(signedInAt) <= MAX_SIGN_IN_AGE_MS) return;
  throw new Refusal(403, 'code_required', {
    en: 'To protect your pay, enter a new sign-in code before changing your payout e-mail.',
    es: 'Para proteger tu pago, escribe un código de acceso nuevo antes de cambiar tu correo para pagos.',
  });
}
