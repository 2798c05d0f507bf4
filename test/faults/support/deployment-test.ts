import { createServerTest } from '../../support/server-test';
import { startDeployment, type Deployment } from './deployment';

/** The app abandons a request after this time. */
export const APP_TIMEOUT_MS = 15_000;

/** Options for `expect.poll`. Recovery involves several retry delays. */
export const RECOVERY_POLL_OPTIONS = { timeout: 30_000 };

/** `world` seeds the database and is a second server on it, with no proxy and no job queue. */
export const test = createServerTest({ realTime: true }).extend<{ deployment: Deployment }>({
  async deployment({ world }, provide) {
    const deployment = await startDeployment(world.databaseUrl);
    await provide(deployment);
    await deployment.close();
  },
});
