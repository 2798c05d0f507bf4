// Writes this release's fixture: a plain-SQL dump, and API responses recorded from the same rows. Needs pg_dump.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { version } from '../../package.json';
import { createApiClient } from '../support/api-client';
import { withTestDatabase } from '../support/test-database';
import { startWorld, type World } from '../support/world';
import { readTables } from './database-snapshot';
import { FIXTURE_DIRECTORY, type RecordedRead } from './fixture-files';
import { populateDatabase } from './populate-database';

/** A later release may reword these. */
const TRANSLATED_FIELDS = ['title', 'body', 'message'];

async function assertNoEmptyTable(databaseUrl: string) {
  for (const [tableName, rows] of await readTables(databaseUrl)) {
    if (rows.length === 0) throw new Error(`Table ${tableName} is empty. Add a row in populate-database.ts.`);
  }
}

async function recordRead(world: World, token: string, path: string): Promise<RecordedRead> {
  const { status, body } = await createApiClient(world.url, token).get(path);
  if (status !== 200) throw new Error(`GET ${path} returned ${status}`);
  return { token, path, response: body };
}

function dumpDatabase(databaseUrl: string) {
  const options = ['--column-inserts', '--no-owner', '--no-privileges', '--no-comments', '--no-tablespaces'];
  const dump = execFileSync('pg_dump', [...options, '--encoding=UTF8', databaseUrl], { encoding: 'utf8' });
  // Removes version headers, psql commands, and a setting that PostgreSQL before 17 rejects.
  return dump
    .replace(/^(--( .*)?|\\(un)?restrict .*|SET transaction_timeout .*)\n/gm, '')
    .replace(/\n{3,}/g, '\n\n')
    .trimStart();
}

await withTestDatabase(async (databaseUrl) => {
  const world = await startWorld(databaseUrl);
  try {
    const pathsByToken = await populateDatabase(world);
    await assertNoEmptyTable(databaseUrl);
    const reads: RecordedRead[] = [];
    for (const [token, paths] of pathsByToken) {
      for (const path of paths) reads.push(await recordRead(world, token, path));
    }
    const omitTranslations = (key: string, value: unknown) =>
      TRANSLATED_FIELDS.includes(key) ? undefined : value;
    const recording = JSON.stringify({ recordedAt: world.clock.now(), reads }, omitTranslations);
    writeFileSync(`${FIXTURE_DIRECTORY}/${version}.json`, `${recording}\n`);
    writeFileSync(`${FIXTURE_DIRECTORY}/${version}.sql`, dumpDatabase(databaseUrl));
    console.log(`Wrote ${FIXTURE_DIRECTORY}/${version}.sql and ${version}.json`);
  } finally {
    await world.close();
  }
});
