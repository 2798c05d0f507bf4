export interface Answer {
  status: number;
  headers: Headers;
  /** Parsed if it is JSON, else a Buffer. */
  body: any;
}

type FetchFunction = (url: string, init: RequestInit) => Promise<Response>;

export function apiClient(url: string, token?: string, fetchResponse: FetchFunction = fetch) {
  async function send(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Answer> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetchResponse(url + path, {
      method,
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const answersJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: answersJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }
  const withBody = (method: string) => (path: string, body?: unknown, headers?: Record<string, string>) =>
    send(method, path, body, headers);
  return {
    send,
    get: (path: string, headers?: Record<string, string>) => send('GET', path, undefined, headers),
    post: withBody('POST'),
    patch: withBody('PATCH'),
    delete: withBody('DELETE'),
  };
}

export const IN_SPANISH = { 'accept-language': 'es-US' };
