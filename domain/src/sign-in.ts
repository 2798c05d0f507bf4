import { accept, reject, type Checked } from './fields/checked';
import { invalid, Refusal } from './refusal';
import { MINUTE_MS, SECOND_MS, secondsUntil, shifted, type Instant } from './time';

export const CODE_DIGITS = 6;
export const CODE_LIFETIME_MIN = 10;
export const RESEND_WAIT_SECONDS = 30;
export const FAILURES_BEFORE_LOCK = 5;

/** 15 minutes, then 30, then an hour each time. */
const getLockDurationMs = (earlierLocks: number): number => Math.min(60, 15 * 2 ** earlierLocks) * MINUTE_MS;

export function checkCode(input: string): Checked<string> {
  const digits = input.replace(/[\s-]/g, '');
  return digits.length === CODE_DIGITS && /^\d+$/.test(digits)
    ? accept(digits)
    : reject({ en: 'Enter the 6-digit code.', es: 'Escribe el código de 6 dígitos.' });
}

/** The failure that starts a lock carries the wait, so the app can show it straight away. */
export const codeNotValid = (retryAfterSeconds?: number): Refusal =>
  new Refusal(400, 'code_invalid', { en: 'Code not valid', es: 'Código no válido' }, { retryAfterSeconds });

function createContactLockedError(retryAfterSeconds: number): Refusal {
  const minutes = Math.ceil(retryAfterSeconds / 60);
  const wording = {
    en: `Too many wrong codes. Try again in ${minutes} min.`,
    es: `Demasiados códigos incorrectos. Inténtalo de nuevo en ${minutes} min.`,
  };
  return new Refusal(429, 'locked', wording, { retryAfterSeconds });
}

function createResendTooSoonError(retryAfterSeconds: number): Refusal {
  const wording = {
    en: `We just sent a code. You can ask for another in ${retryAfterSeconds} s.`,
    es: `Acabamos de enviar un código. Puedes pedir otro en ${retryAfterSeconds} s.`,
  };
  return new Refusal(429, 'resend_too_soon', wording, { retryAfterSeconds });
}

/** A code is valid only if it was sent after the returned instant. */
export function getCodeExpiryCutoff(now: Instant): Date {
  return shifted(now, -CODE_LIFETIME_MIN * MINUTE_MS);
}

/** Throws 429 when the contact's newest unused code was sent too recently. */
export function assertCanResend(lastSentAt: Instant | undefined, now: Instant): void {
  if (lastSentAt === undefined) return;
  const waitSeconds = secondsUntil(shifted(lastSentAt, RESEND_WAIT_SECONDS * SECOND_MS), now);
  if (waitSeconds > 0) throw createResendTooSoonError(waitSeconds);
}

/** One contact's count of wrong codes and of earlier locks. */
export interface SignInGuard {
  failures: number;
  locks: number;
  lockedUntil: Date | null;
}

export function assertNotLocked({ lockedUntil }: SignInGuard, now: Date): void {
  if (lockedUntil && lockedUntil > now) throw createContactLockedError(secondsUntil(lockedUntil, now));
}

/** Returns the guard after a wrong code. `lockSeconds` is set when this failure starts a lock. */
export function recordFailure(
  { failures, locks, lockedUntil }: SignInGuard,
  now: Instant,
): { guard: SignInGuard; lockSeconds?: number } {
  if (failures + 1 < FAILURES_BEFORE_LOCK) return { guard: { failures: failures + 1, locks, lockedUntil } };
  return {
    guard: { failures: 0, locks: locks + 1, lockedUntil: shifted(now, getLockDurationMs(locks)) },
    lockSeconds: getLockDurationMs(locks) / SECOND_MS,
  };
}

export const phoneNotOffered = (): Refusal =>
  invalid({
    contact: {
      en: "We can't send text messages yet. Use your e-mail address.",
      es: 'Aún no podemos enviar mensajes de texto. Usa tu correo electrónico.',
    },
  });
