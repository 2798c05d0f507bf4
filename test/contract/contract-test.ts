import { describe, test as baseTest } from 'vitest';
import { createStandInBackend } from '../stand-in/backend';
import { StandInServer } from '../stand-in/server';
import { createApiClient } from '../support/api-client';
import { createScenario, type Backend, type Scenario } from '../support/scenario';
import { test as serverTest } from '../support/server-test';
import type { World } from '../support/world';

function createServerBackend(world: World): Backend {
  return {
    clock: world.clock,
    createClient: (token) => createApiClient(world.url, token),
    getSignInCode: (contact) => world.outbox.codeFor(contact),
    async grantOps(contact) {
      await world.db.updateTable('users').set({ isOps: true }).where('authId', '=', contact).execute();
    },
  };
}

/** Runs `runTest` twice: against the real server on PostgreSQL, and against the in-memory stand-in. */
export function testContract(name: string, runTest: (scenario: Scenario) => Promise<void>): void {
  describe(name, () => {
    serverTest('server', async ({ world }) => runTest(await createScenario(createServerBackend(world))));
    baseTest('stand-in', async () =>
      runTest(await createScenario(createStandInBackend(new StandInServer()))),
    );
  });
}
