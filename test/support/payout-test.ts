import { installPayoutProvider, type FakePayoutProvider } from './payouts';
import type { Person } from './seed';
import { test as serverTest } from './server-test';

/** The server has a payout provider only in the tests that use the `provider` fixture. */
export const test = serverTest.extend<{ ops: Person; worker: Person; provider: FakePayoutProvider }>({
  ops: async ({ world }, provide) => provide(await world.addOps()),
  worker: async ({ world }, provide) => provide(await world.addWorker()),
  provider: ({ world }, provide) => provide(installPayoutProvider(world)),
});
