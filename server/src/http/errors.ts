import { parseAcceptLanguage } from '@relevo/domain/accept-language';
import { notFound, Refusal } from '@relevo/domain/refusal';
import { preferredLocale, type Locale } from '@relevo/domain/wording';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailableError } from '../db/connection-errors';

const unavailable = (): Refusal =>
  new Refusal(
    503,
    'unavailable',
    {
      en: 'Relevo is unavailable right now. Try again in a moment.',
      es: 'Relevo no está disponible ahora. Inténtalo de nuevo en un momento.',
    },
    { retryAfterSeconds: 2 },
  );

const tooLarge = (): Refusal =>
  new Refusal(413, 'too_large', {
    en: 'That is too large to send.',
    es: 'Es demasiado grande para enviarlo.',
  });

const unreadable = (): Refusal =>
  new Refusal(400, 'invalid', {
    en: "We couldn't read that request. Check its address, content type and body.",
    es: 'No pudimos leer la solicitud. Revisa su dirección, tipo de contenido y cuerpo.',
  });

const ourFault = (): Refusal =>
  new Refusal(500, 'internal', {
    en: 'Something went wrong on our side. Try again.',
    es: 'Algo falló de nuestro lado. Inténtalo de nuevo.',
  });

function refusalFor(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 404) return notFound();
  if (error.statusCode === 413) return tooLarge();
  if (error.statusCode && error.statusCode < 500) return unreadable();
  return isDatabaseUnavailableError(error) ? unavailable() : ourFault();
}

export const localeOf = (request: FastifyRequest): Locale =>
  preferredLocale(parseAcceptLanguage(request.headers['accept-language']));

export function answerError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = refusalFor(error);
  if (refusal !== error && refusal.status >= 500) request.log.error({ err: error }, 'request failed');
  if (refusal.extras.retryAfterSeconds) reply.header('retry-after', refusal.extras.retryAfterSeconds);
  reply
    .status(refusal.status)
    .header('x-request-id', request.id)
    .type('application/json')
    .send(refusal.worded(localeOf(request)));
}
