import { findViewer } from '@relevo/server/auth/sessions';
import { createBatchLoader } from '@relevo/server/db/batch-loader';
import { expect, vi } from 'vitest';
import { test } from '../support/server-test';

test('each token in one batch resolves to its own user', async ({ world }) => {
  const worker = await world.addWorker();
  const ops = await world.addOps();
  const tokens = [ops.token, 'unknown', worker.token, ops.token];

  const viewers = await Promise.all(tokens.map((token) => findViewer(world.ctx, token)));

  expect(viewers.map((viewer) => viewer?.user)).toEqual([ops.user, undefined, worker.user, ops.user]);
});

test('keys requested together are loaded by one call', async () => {
  const loadValues = vi.fn().mockResolvedValue(new Map());
  const loadValue = createBatchLoader(loadValues);

  await Promise.all([loadValue('a'), loadValue('b')]);

  expect(loadValues).toHaveBeenCalledExactlyOnceWith(['a', 'b']);
});

test('a failed batch does not affect the next one', async () => {
  const loadValues = vi
    .fn()
    .mockRejectedValueOnce(new Error('Connection terminated'))
    .mockResolvedValue(new Map([['a', 1]]));
  const loadValue = createBatchLoader(loadValues);

  await expect(loadValue('a')).rejects.toThrow('Connection terminated');

  expect(await loadValue('a')).toBe(1);
});
