import { getTimesheetFlags } from '@relevo/domain/timesheet';
import { test as baseTest } from 'vitest';
import { claimDatabase } from '../../dev/claim-database';
import { loadSampleData } from '../../dev/sample-data';
import { findUserId } from '../../dev/sample-data/accounts';
import { registerPostcodeHook } from '../../dev/sample-data/open-shifts';
import { TEST_LOGINS } from '../../dev/test-logins';
import { withTestDatabase } from '../support/test-database';
import { startWorld, type World } from '../support/world';

/** Returns a `test` whose `world`, shared by the file, holds the sample data of a first start at `startedAt`. */
export const createSampleDataTest = (startedAt: Date) =>
  baseTest.extend<{ world: World }>({
    world: [
      // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
      ({}, provide) =>
        withTestDatabase(async (databaseUrl) => {
          await claimDatabase(databaseUrl);
          const world = await startWorld(databaseUrl, { extraRoutes: [registerPostcodeHook] });
          world.clock.freezeAt(startedAt);
          await loadSampleData(world.ctx);
          await provide(world);
          await world.close();
        }),
      { scope: 'file' },
    ],
  });

export async function signIn(world: World, login: keyof typeof TEST_LOGINS) {
  const userId = await findUserId(world.db, TEST_LOGINS[login].contact);
  return world.addSession({ id: userId });
}

/** Returns the first column of every row. */
export async function queryValues(world: World, text: string) {
  const { rows } = await world.ctx.pool.query({ text, rowMode: 'array' });
  return rows.map((row) => row[0]);
}

export async function listTimesheetFlags(world: World) {
  const ops = await signIn(world, 'ops');
  const { body } = await ops.get('/ops/timesheets?limit=100');
  return new Set(body.items.flatMap((timesheet: any) => getTimesheetFlags(timesheet, world.clock.now())));
}
