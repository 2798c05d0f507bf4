import { pino, type DestinationStream, type Level, type Logger } from 'pino';
import { errorCode } from '../startup-error';

// Mail servers and PostgreSQL quote the address or number that they turned down.
const CONTACT = /[^\s<>"'()/]+@[^\s<>"'()/]+|\+\d{8,15}/g;

function describeError(error: unknown): { code: string | undefined; stack: string } {
  const stack = error instanceof Error ? (error.stack ?? error.message) : String(error);
  return { code: errorCode(error), stack: stack.replace(CONTACT, '[contact]') };
}

export const createLogger = (level: Level | 'silent', destination?: DestinationStream): Logger =>
  pino({ level, serializers: { err: describeError } }, destination);
