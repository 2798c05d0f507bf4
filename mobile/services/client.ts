import type { ErrorBody } from '@relevo/domain/api/common';
import { useConnection } from '@/state/connection';
import { useLanguage } from '@/state/language';
import { noteServerTime } from '@/state/server-clock';
import { endSession, useSession } from '@/state/session';
import { ApiError } from './api-error';
import type { Download } from './download';

const TIMEOUT_MS = 15_000;
/** Three photos on a weak signal need far longer than any other call. */
const UPLOAD_TIMEOUT_MS = 120_000;

export type Query = Record<string, string | number | boolean | null | undefined>;

interface CallOptions {
  query?: Query;
  body?: unknown;
  headers?: Record<string, string>;
  /** The bearer token. Defaults to the current session's. */
  token?: string | null;
}

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

let baseUrl = '';

export const apiUrl = (): string => baseUrl;

export function pointClientAt(url: string): void {
  baseUrl = url;
}

function addressOf(path: string, query: Query = {}): string {
  const given = Object.entries(query).filter(
    ([, value]) => value !== undefined && value !== null && value !== '',
  );
  const search = new URLSearchParams(given.map(([name, value]) => [name, String(value)])).toString();
  return `${baseUrl}${path}${search && `?${search}`}`;
}

async function send<Result>(
  method: Method,
  path: string,
  { query, body, headers, token = useSession.getState().token }: CallOptions,
  read: (response: Response) => Promise<Result>,
): Promise<Result> {
  const isUpload = body instanceof FormData;
  // A POST always has a JSON body, because iOS can label one without a Content-Type as a URL-encoded form.
  const jsonBody = method === 'POST' ? (body ?? {}) : body;
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), isUpload ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS);
  try {
    const response = await fetch(addressOf(path, query), {
      method,
      signal: deadline.signal,
      body: isUpload ? body : JSON.stringify(jsonBody),
      headers: {
        'Accept-Language': useLanguage.getState().locale,
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(jsonBody !== undefined && !isUpload && { 'Content-Type': 'application/json' }),
        ...headers,
      },
    });
    const serverTime = response.headers.get('x-server-time');
    if (serverTime) noteServerTime(Number(serverTime));
    if (!response.ok) {
      const retryAfter = Number(response.headers.get('retry-after')) || undefined;
      throw new ApiError(response.status, (await response.json()) as ErrorBody, retryAfter);
    }
    const result = await read(response);
    useConnection.setState({ apiAnswers: true });
    return result;
  } catch (cause) {
    // Anything but our own JSON, such as a proxy's error page, means that the API was not reached.
    const code = deadline.signal.aborted ? 'timeout' : 'unreachable';
    const error = cause instanceof ApiError ? cause : new ApiError(0, { code, message: String(cause) });
    useConnection.setState({ apiAnswers: error.status !== 0 && error.status !== 503 });
    if (error.status === 401 && token === useSession.getState().token) await endSession();
    throw error;
  } finally {
    clearTimeout(timer);
  }
}

export const call = <Result>(method: Method, path: string, options: CallOptions = {}): Promise<Result> =>
  send(method, path, options, (response) => response.json() as Promise<Result>);

export const download = (method: Method, path: string, options: CallOptions = {}): Promise<Download> =>
  send(method, path, options, async (response) => ({
    bytes: new Uint8Array(await response.arrayBuffer()),
    contentType: response.headers.get('content-type')?.split(';')[0] ?? 'application/octet-stream',
  }));
