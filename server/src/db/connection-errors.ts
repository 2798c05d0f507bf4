import { errorCode } from '../startup-error';

export class DatabaseTimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`PostgreSQL did not respond within ${timeoutMs} ms`);
  }
}

const SOCKET_ERROR_PATTERN = /^(ECONN|EPIPE|ETIMEDOUT|EHOST|ENET|ENOTFOUND|EAI_AGAIN)/;
/** Connection failure, too many connections, shutdown, statement timeout and idle transaction timeout. */
const SQLSTATE_PATTERN = /^(0800|53300|57P0|57014|25P03)/;
/** pg's own errors have no code. */
const DRIVER_MESSAGE_PATTERN = /Connection terminated|timeout exceeded when trying to connect|not queryable/;

/** True if `error` means that the database is unreachable or overloaded, so a later retry can succeed. */
export function isDatabaseUnavailableError(error: Error): boolean {
  if (error instanceof DatabaseTimeoutError) return true;
  const code = errorCode(error);
  if (code === undefined) return DRIVER_MESSAGE_PATTERN.test(error.message);
  return SOCKET_ERROR_PATTERN.test(code) || SQLSTATE_PATTERN.test(code);
}
