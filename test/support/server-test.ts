import { test as baseTest } from 'vitest';
import { withTestDatabase } from './test-database';
import { startWorld, type World, type WorldOptions } from './world';

const databaseTest = baseTest.extend<{ databaseUrl: string }>({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
  databaseUrl: [({}, provide) => withTestDatabase(provide), { scope: 'file' }],
});

function extendWithWorld(options: WorldOptions, scope: 'test' | 'file') {
  return databaseTest.extend<{ world: World }>({
    world: [
      async ({ databaseUrl }, provide) => {
        const world = await startWorld(databaseUrl, options);
        await provide(world);
        await world.close();
      },
      { scope },
    ],
  });
}

/** Returns a `test` whose `world` fixture is a new server, started with `options`, on empty tables. */
export const createServerTest = (options: WorldOptions) => extendWithWorld(options, 'test');

/** Like `createServerTest`, but the tests of a file share one server and its rows. */
export const createSharedServerTest = (options: WorldOptions) => extendWithWorld(options, 'file');

export const test = createServerTest({});
