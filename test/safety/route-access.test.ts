import { expect } from 'vitest';
import type { z } from 'zod';
import { EXPECTED_STATUS } from './route-requests';
import type { Caller } from './route-resources';
import { test as routeTest, type RouteSuite } from './route-test';
import { sendRequest, type RouteResponse } from './send-request';

const CALLERS: Caller[] = ['stranger', 'owner', 'otherWorker', 'ops'];
const CORS_PREFLIGHT_ROUTE = 'OPTIONS *';

interface Call extends RouteResponse {
  route: string;
  caller: Caller;
  expectedStatus: number;
  changedTables: string[];
}

/** Fastify registers a HEAD route for every GET route. */
function listRequestsWithHead({ requests }: RouteSuite) {
  const getRequests = requests.filter(({ route }) => route.startsWith('GET '));
  return [
    ...requests,
    ...getRequests.map((request) => ({ ...request, route: request.route.replace('GET', 'HEAD') })),
  ];
}

/** Sends every request as every caller. Each write starts from the same rows. */
async function callEveryRoute(suite: RouteSuite) {
  const calls: Call[] = [];
  for (const request of listRequestsWithHead(suite)) {
    const isWrite = !/^(GET|HEAD) /.test(request.route);
    for (const caller of CALLERS) {
      const response = await sendRequest(suite.world.url, suite.people[caller].token, request);
      const changedTables = isWrite ? await suite.snapshot.listChangedTables() : [];
      if (changedTables.length > 0) await suite.snapshot.restoreTables();
      const expectedStatus = EXPECTED_STATUS[request.audience][caller];
      calls.push({ ...response, route: request.route, caller, expectedStatus, changedTables });
    }
    // Opening a document writes a history entry.
    if (request.audience === 'ownerOrOps') await suite.snapshot.restoreTables();
  }
  return calls;
}

const test = routeTest.extend<{ calls: Call[] }>({
  calls: [async ({ suite }, provide) => provide(await callEveryRoute(suite)), { scope: 'file' }],
});

const describeCall = ({ route, caller, status }: Call) => `${route} as ${caller} returned ${status}`;

test('every route declares an access rule', ({ suite }) => {
  const routesWithoutRule = [...suite.optionsByRoute]
    .filter(([, options]) => !options.config?.access)
    .map(([route]) => route);
  expect(routesWithoutRule).toEqual([CORS_PREFLIGHT_ROUTE]);
});

test('every route has an entry in route-requests.ts', ({ suite }) => {
  const coveredRoutes = listRequestsWithHead(suite).map(({ route }) => route);
  expect([...coveredRoutes, CORS_PREFLIGHT_ROUTE].sort()).toEqual([...suite.optionsByRoute.keys()].sort());
});

test('every route gives a stranger, the owner, another worker and operations the expected status', ({
  calls,
}) => {
  const unexpectedCalls = calls.filter((call) => call.status !== call.expectedStatus);
  expect(unexpectedCalls.map((call) => `${describeCall(call)}, not ${call.expectedStatus}`)).toEqual([]);
});

test('a rejected write changes no row', ({ calls }) => {
  const rejectedWrites = calls.filter((call) => call.status !== 200 && call.changedTables.length > 0);
  expect(rejectedWrites.map(describeCall)).toEqual([]);
});

test("no response to a stranger or another worker holds the owner's data", ({ suite, calls }) => {
  const { id, authId, name, dob, payoutEmail, lat } = suite.people.owner.user;
  const privateValues = [
    id,
    authId,
    name,
    dob,
    payoutEmail,
    lat,
    suite.ids.upcomingBooking,
    suite.ids.notice,
  ];
  const leakingCalls = calls
    .filter(({ caller }) => caller === 'stranger' || caller === 'otherWorker')
    .filter(({ text }) => privateValues.some((value) => text.includes(String(value))));
  expect(leakingCalls.map(describeCall)).toEqual([]);
});

test('every response has no-store and nosniff', ({ calls }) => {
  const unprotectedCalls = calls.filter(
    ({ headers }) =>
      headers.get('cache-control') !== 'no-store' || headers.get('x-content-type-options') !== 'nosniff',
  );
  expect(unprotectedCalls.map(describeCall)).toEqual([]);
});

// The server does not run response schemas, so nothing else would detect a handler that returns a whole row.
test('a JSON response has exactly the fields of its schema', ({ suite, calls }) => {
  const jsonCalls = calls.filter(
    ({ status, headers, text }) =>
      status === 200 && text !== '' && headers.get('content-type')?.includes('json'),
  );
  for (const call of jsonCalls) {
    const schemas = suite.optionsByRoute.get(call.route)?.schema?.response as Record<number, z.ZodType>;
    const body = JSON.parse(call.text);
    expect.soft(schemas[200].safeParse(body), describeCall(call)).toEqual({ success: true, data: body });
  }
});
