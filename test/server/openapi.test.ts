import type { RouteOptions } from 'fastify';
import { expect } from 'vitest';
import { createServerTest } from '../support/server-test';

const routesByName = new Map<string, RouteOptions>();

function recordRoute(route: RouteOptions) {
  const path = route.url.replace(/:(\w+)/g, '{$1}');
  if (route.method !== 'HEAD') routesByName.set(`${route.method} ${path}`, route);
}

const test = createServerTest({ extraRoutes: [(api) => api.addHook('onRoute', recordRoute)] }).extend<{
  document: any;
  /** By method and path, such as "GET /shifts/{id}". */
  operations: Record<string, any>;
}>({
  async document({ world }, provide) {
    await provide((await world.stranger.get('/openapi.json')).body);
  },
  async operations({ document }, provide) {
    const operations: Record<string, any> = {};
    for (const [path, pathItem] of Object.entries<object>(document.paths)) {
      for (const [method, operation] of Object.entries(pathItem))
        operations[`${method.toUpperCase()} ${path}`] = operation;
    }
    await provide(operations);
  },
});

test('every route is described with a summary and a success response', ({ operations }) => {
  expect(Object.keys(operations).sort()).toEqual([...routesByName.keys()].sort());
  for (const [name, { summary, responses }] of Object.entries(operations)) {
    expect(summary, name).toBeTypeOf('string');
    expect(responses[200].content, name).toBeDefined();
  }
});

test('a route requires bearer authentication unless it is public', ({ document, operations }) => {
  expect(document.components.securitySchemes.bearerAuth).toMatchObject({ type: 'http', scheme: 'bearer' });
  for (const [name, { config }] of routesByName) {
    const expectedSecurity = config?.access === 'public' ? [] : [{ bearerAuth: [] }];
    expect(operations[name].security, name).toEqual(expectedSecurity);
  }
});

test('every route refers to the error schema', ({ document, operations }) => {
  const content = { 'application/json': { schema: { $ref: '#/components/schemas/Error' } } };
  expect(document.components.schemas.Error.required).toEqual(['code', 'message']);
  for (const [name, { responses }] of Object.entries(operations))
    expect(responses, name).toMatchObject({ '4XX': { content }, '5XX': { content } });
});

test('path, query and header inputs are described', ({ operations }) => {
  expect(operations['POST /shifts/{id}/book'].parameters).toMatchObject([{ in: 'path', name: 'id' }]);
  expect(operations['POST /ops/shifts'].parameters).toMatchObject([
    { in: 'header', name: 'idempotency-key' },
  ]);
  expect(operations['GET /bookings'].parameters).toContainEqual({
    in: 'query',
    name: 'limit',
    required: false,
    schema: { type: 'integer', minimum: 1, maximum: 100, default: 30 },
  });
});

test('a JSON body is described by its input type', ({ operations }) => {
  const { schema } = operations['POST /auth/otp/verify'].requestBody.content['application/json'];
  expect(schema).toMatchObject({
    properties: { contact: { type: 'string' }, code: { type: 'string' } },
    required: ['contact', 'code'],
  });
});

test('the verification request is described as a multipart form with files', ({ operations }) => {
  const { schema } = operations['POST /verifications'].requestBody.content['multipart/form-data'];
  expect(schema.required).toEqual(['roleId', 'answers']);
  expect(schema.properties).toMatchObject({
    roleId: { enum: expect.arrayContaining(['bartender']) },
    answers: { type: 'object' },
    documents: { type: 'array', items: { type: 'string', format: 'binary' } },
  });
});

test('downloads are described with their content types', ({ operations }) => {
  const getContentTypes = (name: string) => Object.keys(operations[name].responses[200].content);
  expect(getContentTypes('GET /documents/{id}')).toEqual(['application/pdf', 'image/jpeg']);
  expect(getContentTypes('GET /bookings/{id}/calendar.ics')).toEqual(['text/calendar']);
  expect(getContentTypes('GET /ops/payout-batches/{id}/csv')).toEqual(['text/csv']);
});
