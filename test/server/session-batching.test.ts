import { findViewer } from '@relevo/server/auth/sessions';
import { expect } from 'vitest';
import { test } from '../support/server-test';

test('each token in one batch resolves to its own user', async ({ world }) => {
  const worker = await world.addWorker();
  const ops = await world.addOps();
  const tokens = [ops.token, 'unknown', worker.token, ops.token];

  const viewers = await Promise.all(tokens.map((token) => findViewer(world.ctx, token)));

  expect(viewers.map((viewer) => viewer?.user)).toEqual([ops.user, undefined, worker.user, ops.user]);
});
