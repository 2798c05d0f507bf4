import { migrate } from '@relevo/server/db/migrate';
import { withDatabase } from '@relevo/server/db/one-off';
import { expect, onTestFinished, test } from 'vitest';
import { claimDatabase } from '../../dev/claim-database';
import { createDatabaseIfMissing, dropDatabase, getLocalDatabaseUrl, siblingUrl } from '../../dev/database';
import { findFreePort, occupyPort } from '../support/ports';
import { runScript } from '../support/run-script';
import { createUniqueName } from '../support/test-database';

/** Returns the URL of a database that does not exist yet, and drops it when the test ends. */
function reserveDatabaseUrl() {
  const databaseUrl = siblingUrl(getLocalDatabaseUrl(), createUniqueName());
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

async function queryRows(databaseUrl: string, statement: string) {
  const { rows } = await withDatabase(databaseUrl, (pool) => pool.query(statement));
  return rows;
}

const overrideUrl = (url: string, parts: Partial<URL>) => Object.assign(new URL(url), parts).href;

test('a missing database is created', async () => {
  const databaseUrl = reserveDatabaseUrl();
  await claimDatabase(databaseUrl);
  expect(await queryRows(databaseUrl, 'select 1')).toHaveLength(1);
});

test('a database that dev created is accepted again once it has tables', async () => {
  const databaseUrl = reserveDatabaseUrl();
  await claimDatabase(databaseUrl);
  await migrate(databaseUrl);
  await expect(claimDatabase(databaseUrl)).resolves.toBeUndefined();
});

test('a production database is refused', async () => {
  const databaseUrl = reserveDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await migrate(databaseUrl);
  await expect(claimDatabase(databaseUrl)).rejects.toThrow('holds data that npm run dev did not create');
});

test("npm run dev leaves another application's database unchanged", async () => {
  const databaseUrl = reserveDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await queryRows(databaseUrl, 'create table invoices as select 1 as id');
  const listObjects = () =>
    queryRows(databaseUrl, 'select relname from pg_class union select nspname from pg_namespace order by 1');
  const expectedObjects = await listObjects();

  const result = await runScript('dev', { DATABASE_URL: databaseUrl });

  expect(result).toEqual({ exitCode: 1, output: expect.stringContaining('left unchanged') });
  expect(await listObjects()).toEqual(expectedObjects);
});

test('a DATABASE_URL without a database name is refused', async () => {
  await expect(claimDatabase(siblingUrl(getLocalDatabaseUrl(), ''))).rejects.toThrow('names no database');
});

test('a stopped PostgreSQL server is reported in two lines, with the fix', async () => {
  const port = await findFreePort();
  const { output } = await runScript('dev', {
    DATABASE_URL: `postgres://postgres@127.0.0.1:${port}/relevo_dev`,
  });
  expect(output.split('\n')).toEqual([
    `PostgreSQL does not answer at 127.0.0.1:${port}.`,
    expect.stringContaining('sudo service postgresql start'),
  ]);
});

test('a missing role is named in the fix', async () => {
  const username = createUniqueName();
  await expect(claimDatabase(overrideUrl(reserveDatabaseUrl(), { username }))).rejects.toThrow(
    `role ${username}`,
  );
});

test('a role that cannot create a database gets the statement that allows it', async () => {
  const username = createUniqueName();
  const maintenanceUrl = siblingUrl(getLocalDatabaseUrl(), 'postgres');
  await queryRows(maintenanceUrl, `create role ${username} login password '${username}'`);
  onTestFinished(async () => void (await queryRows(maintenanceUrl, `drop role ${username}`)));

  const databaseUrl = overrideUrl(reserveDatabaseUrl(), { username, password: username });

  await expect(claimDatabase(databaseUrl)).rejects.toThrow(`alter role ${username} createdb`);
});

test.each(['PORT', 'APP_PORT', 'INBOX_PORT'])(
  'a %s that is in use gets a command that avoids it',
  async (name) => {
    const { port, release } = await occupyPort();
    onTestFinished(release);

    const result = await runScript('dev', { DATABASE_URL: reserveDatabaseUrl(), [name]: String(port) });

    expect(result.exitCode).toBe(1);
    expect(result.output).toContain(`Port ${port} (${name}) is in use`);
    expect(result.output).toMatch(new RegExp(` ${name}=\\d+ .*npm run dev$`));
  },
);
