import { subscribe } from 'node:diagnostics_channel';
import type { FastifyInstance, RouteOptions } from 'fastify';
import { TEST_START } from '../support/clock';
import { test as serverTest } from '../support/server-test';
import { startWorld } from '../support/world';
import { createDatabaseSnapshot } from './database-snapshot';
import { createRouteRequests } from './route-requests';
import { seedRouteResources } from './route-resources';

/** Hooks the root instance, so that the result includes a route registered outside the access guard. */
function recordRegisteredRoutes() {
  const optionsByRoute = new Map<string, RouteOptions>();
  subscribe('fastify.initialization', (message) => {
    const { fastify } = message as { fastify: FastifyInstance };
    fastify.addHook('onRoute', (options) => {
      for (const method of [options.method].flat()) optionsByRoute.set(`${method} ${options.url}`, options);
    });
  });
  return optionsByRoute;
}

async function startRouteSuite(databaseUrl: string) {
  const optionsByRoute = recordRegisteredRoutes();
  const world = await startWorld(databaseUrl);
  world.clock.freezeAt(TEST_START);
  const resources = await seedRouteResources(world);
  const snapshot = await createDatabaseSnapshot(world.ctx.pool);
  return { world, optionsByRoute, snapshot, ...resources, requests: createRouteRequests(resources) };
}

export type RouteSuite = Awaited<ReturnType<typeof startRouteSuite>>;

/** The tests of a file share `suite`: one server, its routes, and a valid request for each. */
export const test = serverTest.extend<{ suite: RouteSuite }>({
  suite: [
    async ({ databaseUrl }, provide) => {
      const suite = await startRouteSuite(databaseUrl);
      await provide(suite);
      await suite.world.close();
    },
    { scope: 'file' },
  ],
});
