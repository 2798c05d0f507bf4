import { migrate } from '@relevo/server/db/migrate';
import { test as baseTest, describe, expect } from 'vitest';
import { createApiClient } from '../support/api-client';
import { withTestDatabase } from '../support/test-database';
import { startWorld, type World } from '../support/world';
import { readSchema, readTables } from './database-snapshot';
import { listFixtureVersions, readRecording, restoreFixture } from './fixture-files';

describe.each(listFixtureVersions())('migrating the database of release %s', (version) => {
  const { recordedAt, reads } = readRecording(version);

  const test = baseTest.extend<{ databaseUrl: string; world: World }>({
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
    databaseUrl: ({}, provide) =>
      withTestDatabase(async (databaseUrl) => {
        await restoreFixture(version, databaseUrl);
        await provide(databaseUrl);
      }),
    async world({ databaseUrl }, provide) {
      const world = await startWorld(databaseUrl);
      world.clock.freezeAt(recordedAt);
      await provide(world);
      await world.close();
    },
  });

  test('keeps every row and value', async ({ databaseUrl }) => {
    const originalTables = await readTables(databaseUrl);

    await migrate(databaseUrl);

    const migratedTables = await readTables(databaseUrl);
    for (const [tableName, originalRows] of originalTables) {
      const migratedRows = migratedTables.get(tableName);
      expect(originalRows, tableName).not.toHaveLength(0);
      expect(migratedRows, tableName).toHaveLength(originalRows.length);
      for (const row of originalRows)
        expect(migratedRows, tableName).toContainEqual(expect.objectContaining(row));
    }
  });

  test('gives the schema of a new database', ({ databaseUrl }) =>
    withTestDatabase(async (newDatabaseUrl) => {
      await Promise.all([migrate(databaseUrl), migrate(newDatabaseUrl)]);

      const hint = `A migration of ${version} was edited. Before its release, run: npm run fixture:database`;
      expect(await readSchema(databaseUrl), hint).toEqual(await readSchema(newDatabaseUrl));
    }));

  test('keeps its tokens and API responses', async ({ world }) => {
    for (const { token, path, response } of reads) {
      const { body } = await createApiClient(world.url, token).get(path);
      expect(Buffer.isBuffer(body) ? body.toJSON() : body, path).toMatchObject(response);
    }
  });

  test('accepts a new booking', async ({ world }) => {
    const worker = await world.addWorker({ authId: 'after-upgrade@example.com' });
    const { body: feed } = await worker.get('/shifts');

    expect(await worker.post(`/shifts/${feed.items[0].id}/book`)).toMatchObject({ status: 200 });
  });
});
