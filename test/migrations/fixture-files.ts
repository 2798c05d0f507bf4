import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { withDatabase } from '@relevo/server/db/one-off';

export const FIXTURE_DIRECTORY = 'test/migrations/fixtures';

export interface RecordedRead {
  token: string;
  path: string;
  response: object;
}

export function listFixtureVersions() {
  const dumpNames = readdirSync(FIXTURE_DIRECTORY).filter((fileName) => fileName.endsWith('.sql'));
  return dumpNames.map((fileName) => basename(fileName, '.sql'));
}

export async function restoreFixture(version: string, databaseUrl: string) {
  const dump = readFileSync(`${FIXTURE_DIRECTORY}/${version}.sql`, 'utf8');
  await withDatabase(databaseUrl, (pool) => pool.query(dump));
}

export function readRecording(version: string): { recordedAt: string; reads: RecordedRead[] } {
  return JSON.parse(readFileSync(`${FIXTURE_DIRECTORY}/${version}.json`, 'utf8'));
}
