import { randomBytes } from 'node:crypto';
import { migrate } from '@relevo/server/db/migrate';
import { withDatabase } from '@relevo/server/db/one-off';
import { expect, onTestFinished, test } from 'vitest';
import { dropDatabase, getLocalDatabaseUrl, siblingUrl } from '../../dev/database';
import { MIGRATIONS } from '../../server/migrations';
import { holdLock } from '../faults/support/locks';
import { createApiClient } from '../support/api-client';
import { occupyPort } from '../support/ports';
import { startProcess } from '../support/run-script';
import { startServerProcess } from '../support/server-process';
import { withTestDatabase } from '../support/test-database';
import { TEST_SECRET } from '../support/world';

const runStatement = (url: string, statement: string) => withDatabase(url, (pool) => pool.query(statement));

test('two servers can migrate an empty database at the same time', () =>
  withTestDatabase(async (databaseUrl) => {
    // Holding the migration lock makes both processes start migrating at the same moment.
    const lock = await holdLock(databaseUrl, `select pg_advisory_lock(hashtext('relevo migrations'))`);
    const startingServers = Promise.all([startServerProcess(databaseUrl), startServerProcess(databaseUrl)]);
    await lock.waitForBlockedQueries(2);
    await lock.release();
    const servers = await startingServers;

    const responses = await Promise.all(servers.map(({ url }) => createApiClient(url).get('/health')));
    await Promise.all(servers.map((server) => server.stop()));

    const { rows } = await runStatement(databaseUrl, 'select name from kysely_migration order by name');
    expect(rows.map(({ name }) => name)).toEqual(Object.keys(MIGRATIONS));
    expect(responses).toMatchObject([{ status: 200 }, { status: 200 }]);
  }));

test('a database that is newer than the code is refused in one line', () =>
  withTestDatabase(async (databaseUrl) => {
    await migrate(databaseUrl);
    await runStatement(
      databaseUrl,
      `insert into kysely_migration values ('999-future', '2999-01-01T00:00:00Z')`,
    );
    const smtpListener = await occupyPort();
    onTestFinished(smtpListener.release);

    const server = startProcess(process.execPath, ['server/dist/main.js'], {
      DATABASE_URL: databaseUrl,
      SMTP_URL: `smtp://127.0.0.1:${smtpListener.port}`,
      MAIL_FROM: 'hello@example.com',
      APP_SECRET: TEST_SECRET,
      HOST: '127.0.0.1',
      PORT: '0',
    });

    expect(await server.result).toEqual({
      exitCode: 1,
      output: 'The database at DATABASE_URL is newer than this code. Run the newer release of Relevo.',
    });
  }));

test('a database that is not UTF-8 is refused', async () => {
  const name = `relevo_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = siblingUrl(getLocalDatabaseUrl(), name);
  const statement = `create database ${name} template template0 encoding 'SQL_ASCII' locale 'C'`;
  await runStatement(siblingUrl(databaseUrl, 'postgres'), statement);
  onTestFinished(() => dropDatabase(databaseUrl));

  await expect(migrate(databaseUrl)).rejects.toThrow('has the encoding SQL_ASCII');
});
