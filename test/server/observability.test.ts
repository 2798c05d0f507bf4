import type { Routes } from '@relevo/server/http/routes';
import { describe, expect } from 'vitest';
import { startDeployment, type Deployment } from '../faults/support/deployment';
import { createApiClient } from '../support/api-client';
import { createServerTest } from '../support/server-test';
import { connectSocket } from '../support/sockets';

const UUID_PATTERN = /^[0-9a-f-]{36}$/;

const registerThrowingRoute: Routes = (api) => {
  api.get('/throw', { config: { access: 'public' } }, () => {
    throw new Error('Injected handler error');
  });
};

const test = createServerTest({ realTime: true, extraRoutes: [registerThrowingRoute] }).extend<{
  deployment: Deployment;
}>({
  deployment: [
    async ({ databaseUrl }, provide) => {
      const deployment = await startDeployment(databaseUrl);
      await provide(deployment);
      await deployment.close();
    },
    { scope: 'file' },
  ],
});

test('the health check needs no token', async ({ world }) => {
  expect(await world.stranger.get('/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
});

test("a handler's exception is a 500 that hides its message", async ({ world }) => {
  const { status, body } = await world.stranger.get('/throw');
  expect(status).toBe(500);
  expect(body).toEqual({ code: 'internal', message: 'Something went wrong on our side. Try again.' });
});

describe('the request id', () => {
  test.for(['/health', '/me', '/unknown', '/shifts/%ff'])(
    'is in the response to %s',
    async (path, { world }) => {
      const { headers } = await world.stranger.get(path);
      expect(headers.get('x-request-id')).toMatch(UUID_PATTERN);
    },
  );

  test('cannot be chosen by the caller', async ({ world }) => {
    const { headers } = await world.stranger.get('/health', { 'x-request-id': 'chosen' });
    expect(headers.get('x-request-id')).toMatch(UUID_PATTERN);
  });

  test('identifies the log lines of a failed request', async ({ world }) => {
    const { headers } = await world.stranger.get('/throw');
    await world.stranger.get('/throw');

    const entries = world.logLines.map((line) => JSON.parse(line));
    expect(entries.filter(({ reqId }) => reqId === headers.get('x-request-id'))).toMatchObject([
      { err: { stack: expect.stringContaining('Injected handler error') } },
      { route: 'GET /throw', status: 500 },
    ]);
  });
});

describe('metrics', () => {
  test('are not served on the public port', async ({ deployment }) => {
    expect((await createApiClient(deployment.url).get('/metrics')).status).toBe(404);
  });

  test('are served on loopback by default', ({ deployment }) => {
    expect(new URL(deployment.metricsUrl).hostname).toBe('127.0.0.1');
  });

  test('count requests by route pattern and status', async ({ world, deployment }) => {
    const client = createApiClient(deployment.url, (await world.addWorker()).token);
    await client.get(`/shifts/${(await world.addShift()).id}`);
    await client.get(`/shifts/${(await world.addShift()).id}`);

    expect(await deployment.fetchMetrics()).toContain(
      'relevo_http_request_duration_seconds_count{method="GET",route="/shifts/:id",status="200"} 2\n',
    );
  });

  test('count the open sockets', async ({ world, deployment }) => {
    await connectSocket(deployment.url, await world.addWorker());
    expect(await deployment.fetchMetrics()).toContain('relevo_sockets 1\n');
  });

  test('count the runs of each sweep', async ({ deployment }) => {
    await expect
      .poll(deployment.fetchMetrics)
      .toContain('relevo_sweep_duration_seconds_count{sweep="auto-submit",outcome="success"}');
  });

  test('include the memory of the process', async ({ deployment }) => {
    expect(await deployment.fetchMetrics()).toMatch(/^process_resident_memory_bytes \d+$/m);
  });
});
