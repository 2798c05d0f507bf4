export interface RequestInput {
  /** The path parameters in order, already percent-encoded. */
  params?: string[];
  query?: Record<string, unknown>;
  /** An object is sent as JSON. A string or a form is sent unchanged. */
  body?: Record<string, unknown> | FormData | string;
  headers?: Record<string, string>;
}

export interface RouteRequest extends RequestInput {
  /** The method and the registered path, such as "GET /shifts/:id". */
  route: string;
}

function formatQuery(query: Record<string, unknown>) {
  const searchParams = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value === undefined) continue;
    // An array repeats its key.
    for (const item of [value].flat()) {
      searchParams.append(name, typeof item === 'object' ? JSON.stringify(item) : String(item));
    }
  }
  return searchParams.toString();
}

export async function sendRequest(url: string, token: string | undefined, request: RouteRequest) {
  const { route, params = [], query = {}, body, headers } = request;
  const [method, pathPattern] = route.split(' ');
  const remainingParams = [...params];
  const path = pathPattern.replace(/:\w+/g, () => String(remainingParams.shift()));
  const isForm = body instanceof FormData;

  const response = await fetch(`${url}${path}?${formatQuery(query)}`, {
    method,
    body: typeof body === 'string' || isForm ? body : JSON.stringify(body),
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && !isForm && { 'content-type': 'application/json' }),
      ...headers,
    },
  });
  return { status: response.status, headers: response.headers, text: await response.text() };
}

export type RouteResponse = Awaited<ReturnType<typeof sendRequest>>;
