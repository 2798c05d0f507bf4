import type { ErrorBody } from './api/common';
import type { Locale, Wording } from './wording';

interface RefusalExtras {
  fields?: Record<string, Wording>;
  retryAfterSeconds?: number;
}

/** A request that the rules turn down. It is worded in the reader's language only when answered. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly wording: Wording,
    readonly extras: RefusalExtras = {},
  ) {
    super(code);
  }

  worded(locale: Locale): ErrorBody {
    const body = { code: this.code, message: this.wording[locale] };
    if (!this.extras.fields) return body;
    const fields = Object.entries(this.extras.fields).map(
      ([name, problem]) => [name, problem[locale]] as const,
    );
    return { ...body, fields: Object.fromEntries(fields) };
  }
}

export function invalid(fields: Record<string, Wording>): Refusal {
  const [only, ...others] = Object.values(fields);
  const several = { en: 'Check the marked fields.', es: 'Revisa los campos marcados.' };
  return new Refusal(400, 'invalid', only && others.length === 0 ? only : several, { fields });
}

/** One answer for "missing" and "not yours", so that ids reveal nothing. */
export const notFound = (): Refusal =>
  new Refusal(404, 'not_found', { en: "We couldn't find that.", es: 'No encontramos lo que buscas.' });

export const signedOut = (): Refusal =>
  new Refusal(401, 'unauthorized', { en: 'Sign in to continue.', es: 'Inicia sesión para continuar.' });

export const opsOnly = (): Refusal =>
  new Refusal(403, 'forbidden', {
    en: 'Only operations staff can do this.',
    es: 'Solo el equipo de operaciones puede hacer esto.',
  });

export const profileRequired = (): Refusal =>
  new Refusal(403, 'profile_required', {
    en: 'Finish your profile first.',
    es: 'Primero completa tu perfil.',
  });

export const ownCase = (): Refusal =>
  new Refusal(403, 'own_case', {
    en: 'This one is yours, so a colleague has to decide it.',
    es: 'Este caso es tuyo, así que debe decidirlo otra persona del equipo.',
  });

export const tooManyRequests = (retryAfterSeconds: number): Refusal =>
  new Refusal(
    429,
    'rate_limited',
    {
      en: 'Too many tries. Wait a moment and try again.',
      es: 'Demasiados intentos. Espera un momento y vuelve a intentarlo.',
    },
    { retryAfterSeconds },
  );
