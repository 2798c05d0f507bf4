import { test as baseTest } from 'vitest';
import { withTestDatabase } from './test-database';
import { startWorld, type World, type WorldOptions } from './world';

const databaseTest = baseTest.extend<{ databaseUrl: string }>({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
  databaseUrl: [({}, provide) => withTestDatabase(provide), { scope: 'file' }],
});

/** Returns a `test` whose `world` fixture is a new server, started with `options`, on empty tables. */
export const createServerTest = (options: WorldOptions) =>
  databaseTest.extend<{ world: World }>({
    async world({ databaseUrl }, provide) {
      const world = await startWorld(databaseUrl, options);
      await provide(world);
      await world.close();
    },
  });

export const test = createServerTest({});
