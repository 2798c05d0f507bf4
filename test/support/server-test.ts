import { test as baseTest, inject } from 'vitest';
import { withTestDatabase } from './test-database';
import { startWorld, type World, type WorldOptions } from './world';

const databaseTest = baseTest.extend<{ databaseUrl: string }>({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
  databaseUrl: [({}, provide) => withTestDatabase(provide, inject('templateName')), { scope: 'file' }],
});

async function provideWorld(
  databaseUrl: string,
  options: WorldOptions,
  provide: (world: World) => Promise<void>,
) {
  const world = await startWorld(databaseUrl, options);
  await provide(world);
  await world.close();
}

function extendWithWorld(options: WorldOptions, scope: 'test' | 'file') {
  return databaseTest.extend<{ world: World }>({
    world: [({ databaseUrl }, provide) => provideWorld(databaseUrl, options, provide), { scope }],
  });
}

/** Returns a `test` whose `world` fixture is a new server, started with `options`, on empty tables. */
export const createServerTest = (options: WorldOptions) => extendWithWorld(options, 'test');

/** Like `createServerTest`, but the tests of a file share one server and its rows. */
export const createSharedServerTest = (options: WorldOptions) => extendWithWorld(options, 'file');

/**
 * Its `world` fixture is the file's one server, reset after each test. Buffered signals, rate limits and the job
 * queue survive a reset, so a test that depends on them uses `createServerTest`.
 */
export const test = databaseTest.extend<{ fileWorld: World; world: World }>({
  fileWorld: [({ databaseUrl }, provide) => provideWorld(databaseUrl, {}, provide), { scope: 'file' }],
  async world({ fileWorld }, provide) {
    await provide(fileWorld);
    await fileWorld.reset();
  },
});
