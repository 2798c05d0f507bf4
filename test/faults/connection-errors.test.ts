import { isDatabaseUnavailableError } from '@relevo/server/db/connection-errors';
import { expect, test } from 'vitest';

test.each([
  { cause: 'a stopped server', code: 'ECONNREFUSED', expected: true },
  { cause: 'an unreachable network', code: 'ENETUNREACH', expected: true },
  { cause: 'a terminated backend', code: '57P01', expected: true },
  { cause: 'a server that is starting', code: '57P03', expected: true },
  { cause: 'too many connections', code: '53300', expected: true },
  { cause: 'a constraint violation', code: '23505', expected: false },
  { cause: 'a protocol violation', code: '08P01', expected: false },
  { cause: 'an application error', code: undefined, expected: false },
])('$cause counts as unavailability: $expected', ({ cause, code, expected }) => {
  const error = Object.assign(new Error(cause), code && { code });
  expect(isDatabaseUnavailableError(error)).toBe(expected);
});
