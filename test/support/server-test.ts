import { test as base } from 'vitest';
import { startWorld, type World, type WorldOptions } from './world';

/** A `test` that hands each test a fresh world. */
export const testWith = (options: WorldOptions) =>
  base.extend<{ options: WorldOptions; world: World }>({
    options,
    async world({ options: given }, provide) {
      const world = await startWorld(given);
      await provide(world);
      await world.close();
    },
  });

export const test = testWith({});
