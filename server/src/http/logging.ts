import { pino, type DestinationStream, type Level, type Logger } from 'pino';
import { errorCode } from '../startup-error';

// Errors from providers and PostgreSQL can quote the recipient or the message that they rejected.
const CONTACT_PATTERN = /[^\s<>"()/]+@[^\s<>"'()/]+|\+\d{8,15}/g;
/** Skips the `:line:column` of a stack frame. */
const SIGN_IN_CODE_PATTERN = /(?<!:)\b\d{6}\b/g;

function describeError(error: unknown): { code: string | undefined; stack: string } {
  const stack = error instanceof Error ? (error.stack ?? error.message) : String(error);
  const redactedStack = stack.replace(CONTACT_PATTERN, '[contact]').replace(SIGN_IN_CODE_PATTERN, '[code]');
  return { code: errorCode(error), stack: redactedStack };
}

export const createLogger = (level: Level | 'silent', destination?: DestinationStream): Logger =>
  pino({ level, serializers: { err: describeError } }, destination);
