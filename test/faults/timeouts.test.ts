import { isDatabaseUnavailableError } from '@relevo/server/db/connection-errors';
import { withDatabase } from '@relevo/server/db/one-off';
import { openServerPools } from '@relevo/server/db/server-pools';
import { describe, vi } from 'vitest';
import { test } from '../support/server-test';
import { startDeployment } from './support/deployment';
import { APP_TIMEOUT_MS } from './support/deployment-test';

// Each test waits for a real timeout of about 10 s, so they run concurrently.
describe.concurrent('timeouts', () => {
  test('sign-in reports a hanging SMTP server before the app gives up', async ({
    databaseUrl,
    expect,
    onTestFinished,
  }) => {
    const deployment = await startDeployment(databaseUrl);
    onTestFinished(deployment.close);
    deployment.smtpProxy.startOutage('hanging');

    const response = await fetch(`${deployment.url}/auth/otp/request`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ contact: 'ana@example.com' }),
      signal: AbortSignal.timeout(APP_TIMEOUT_MS),
    });

    expect(await response.json()).toMatchObject({ code: 'delivery_failed' });
  });

  test('a slow statement is cancelled and reported as unavailability', async ({
    databaseUrl,
    expect,
    onTestFinished,
  }) => {
    const pools = openServerPools(databaseUrl, vi.fn());
    onTestFinished(pools.close);

    const query = pools.queryPool.query('select pg_sleep(30)');

    await expect(query).rejects.toThrow('statement timeout');
    await expect(query).rejects.toSatisfy(isDatabaseUnavailableError);
  });

  test('a connection that stops responding is closed while the others work', async ({
    databaseUrl,
    expect,
    onTestFinished,
  }) => {
    const pools = openServerPools(databaseUrl, vi.fn());
    onTestFinished(pools.close);

    const query = pools.queryPool.query('set statement_timeout = 0; select pg_sleep(30)');

    await expect(query).rejects.toThrow('PostgreSQL did not respond within 12000 ms');
  });

  test('an abandoned transaction loses its locks', async ({ databaseUrl, expect, onTestFinished }) => {
    const pools = openServerPools(databaseUrl, vi.fn());
    onTestFinished(pools.close);
    const client = await pools.jobQueuePool.connect();
    onTestFinished(() => client.release());

    await client.query('begin; select pg_advisory_xact_lock(1)');

    const competingQuery = withDatabase(databaseUrl, (pool) => pool.query('select pg_advisory_xact_lock(1)'));
    await expect(competingQuery).resolves.toMatchObject({ rowCount: 1 });
  });
});
