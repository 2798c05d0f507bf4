import { errorBody } from '@relevo/domain/api/common';
import fc from 'fast-check';
import { expect } from 'vitest';
import { z } from 'zod';
import {
  BAD_CONTENT_TYPES,
  BAD_CURSORS,
  BAD_HEADERS,
  BAD_JSON_BODIES,
  BAD_PATH_PARAMS,
  createValueArbitrary,
  listBadValues,
  SEED,
} from './bad-values';
import { test, type RouteSuite } from './route-test';
import { sendRequest, type RequestInput, type RouteRequest, type RouteResponse } from './send-request';

const RANDOM_REQUESTS_PER_FIELD = 3;

type FieldLocation = 'query' | 'body';

/** A rate-limited request never reached its handler, so it counts as a failure too. */
function isAcceptableResponse({ status, text }: RouteResponse) {
  if (status === 200) return true;
  const error = errorBody.safeParse(JSON.parse(text));
  return status < 500 && error.success && error.data.code !== 'rate_limited';
}

/** Applies each mutation to each route's valid request, and describes the unacceptable responses. */
async function findFailures(suite: RouteSuite, listMutations: (request: RouteRequest) => RequestInput[]) {
  const failures: string[] = [];
  for (const request of suite.requests) {
    const { token } = request.audience === 'opsOnly' ? suite.people.ops : suite.people.owner;
    for (const mutation of listMutations(request)) {
      const response = await sendRequest(suite.world.url, token, { ...request, ...mutation });
      if (!isAcceptableResponse(response)) {
        failures.push(
          `${request.route} returned ${response.status} for ${JSON.stringify(mutation).slice(0, 400)}`,
        );
      }
      if (response.status === 200 && !request.route.startsWith('GET ')) await suite.snapshot.restoreTables();
    }
  }
  return failures;
}

/** Returns the valid request's fields, plus an undefined value for each optional field of the route's schema. */
function getValidFields(suite: RouteSuite, request: RouteRequest, location: FieldLocation) {
  // bad-uploads.test.ts covers forms.
  if (request[location] instanceof FormData) return {};
  const routeSchema = suite.optionsByRoute.get(request.route)?.schema;
  const schema = location === 'query' ? routeSchema?.querystring : routeSchema?.body;
  const fields: Record<string, unknown> = {};
  if (schema instanceof z.ZodObject) {
    for (const name of Object.keys(schema.shape)) fields[name] = undefined;
  }
  return Object.assign(fields, request[location]);
}

function listFieldValues(name: string, validValue: unknown) {
  if (name === 'cursor') return BAD_CURSORS;
  if (name === 'limit') return [0, 0.5, 2 ** 63, 'text'];
  return listBadValues(validValue);
}

test.for(['query', 'body'] as const)(
  'no bad value in one %s field causes a server error',
  async (location, { suite }) => {
    const failures = await findFailures(suite, (request) => {
      const validFields = getValidFields(suite, request, location);
      return Object.entries(validFields).flatMap(([name, validValue]) =>
        listFieldValues(name, validValue).map((value) => ({ [location]: { ...validFields, [name]: value } })),
      );
    });
    expect(failures).toEqual([]);
  },
);

test.for(['query', 'body'] as const)('no generated %s causes a server error', async (location, { suite }) => {
  const failures = await findFailures(suite, (request) => {
    const validFields = getValidFields(suite, request, location);
    const entryArbitraries = Object.entries(validFields).map(([name, validValue]) =>
      fc.tuple(fc.constant(name), createValueArbitrary(validValue)),
    );
    if (entryArbitraries.length === 0) return [];
    const changedEntries = fc.array(fc.oneof(...entryArbitraries), { minLength: 1, maxLength: 2 });
    return fc
      .sample(changedEntries, { seed: SEED, numRuns: entryArbitraries.length * RANDOM_REQUESTS_PER_FIELD })
      .map((entries) => ({ [location]: { ...validFields, ...Object.fromEntries(entries) } }));
  });
  expect(failures).toEqual([]);
});

test('no malformed or unknown path parameter causes a server error', async ({ suite }) => {
  const failures = await findFailures(suite, ({ params = [] }) =>
    params.flatMap((_param, index) =>
      BAD_PATH_PARAMS.map((value) => ({ params: params.with(index, value) })),
    ),
  );
  expect(failures).toEqual([]);
});

test('no write to a resource of another type or state causes a server error', async ({ suite }) => {
  const failures = await findFailures(suite, ({ route, params }) => {
    if (!params || route.startsWith('GET ')) return [];
    return Object.values(suite.ids).map((id) => ({ params: params.with(0, id) }));
  });
  expect(failures).toEqual([]);
});

test('no malformed body or content type causes a server error', async ({ suite }) => {
  const mutations = [
    ...BAD_JSON_BODIES.map((body) => ({ body })),
    ...BAD_CONTENT_TYPES.map((contentType) => ({ body: '{', headers: { 'content-type': contentType } })),
  ];
  expect(await findFailures(suite, ({ route }) => (route.startsWith('GET ') ? [] : mutations))).toEqual([]);
});

test('no bad header causes a server error', async ({ suite }) => {
  expect(await findFailures(suite, () => BAD_HEADERS.map((headers) => ({ headers })))).toEqual([]);
});
