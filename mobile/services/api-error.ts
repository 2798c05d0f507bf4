import type { ErrorBody } from '@relevo/domain/api/common';

/** The one error type of the HTTP client. `message` and `fields` are worded by the server. */
export class ApiError extends Error {
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(
    /** 0 when no answer came, with the code `unreachable` or `timeout`. */
    readonly status: number,
    body: ErrorBody,
    readonly retryAfterSeconds?: number,
  ) {
    super(body.message);
    this.code = body.code;
    this.fields = body.fields ?? {};
  }
}

/** The call may or may not have reached the server. */
export const isUnanswered = (error: unknown): boolean => error instanceof ApiError && error.status === 0;

export const hasCode = (error: unknown, code: string): error is ApiError =>
  error instanceof ApiError && error.code === code;

/** Only a 4xx response proves that the server did not apply the request. */
export const isRejection = (error: unknown): boolean =>
  error instanceof ApiError && error.status >= 400 && error.status < 500;
