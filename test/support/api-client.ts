export interface Answer {
  status: number;
  headers: Headers;
  /** Parsed if it is JSON, else a Buffer. */
  body: any;
}

type FetchFunction = (url: string, init: RequestInit) => Promise<Response>;

export function createApiClient(url: string, token?: string, fetchResponse: FetchFunction = fetch) {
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

export type ApiClient = ReturnType<typeof createApiClient>;

/** Returns the body of a setup request. Throws unless its status is 200. */
export async function readSuccessBody(request: Promise<Answer>) {
  const { status, body } = await request;
  if (status !== 200) throw new Error(`A setup request failed with ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Follows `nextCursor` to the last page. `path` must have a query string. */
export async function fetchAllItems(
  client: ApiClient,
  path: string,
  afterPage?: (items: any[]) => Promise<void>,
) {
  const items: any[] = [];
  let cursor = '';
  do {
    const page = await readSuccessBody(client.get(`${path}&cursor=${cursor}`));
    items.push(...page.items);
    await afterPage?.(page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return items;
}

export async function fetchAllIds(...args: Parameters<typeof fetchAllItems>): Promise<string[]> {
  const items = await fetchAllItems(...args);
  return items.map((item) => item.id);
}

export const IN_SPANISH = { 'accept-language': 'es-US' };
