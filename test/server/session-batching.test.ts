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

test('keys requested together are loaded by one call', async ({ world }) => {
  const { pool } = world.ctx;
  const loadValues = vi.fn().mockResolvedValue([]);
  const loadValue = createBatchLoader(loadValues);

  await Promise.all([loadValue(pool, 'a'), loadValue(pool, 'b')]);

  expect(loadValues).toHaveBeenCalledExactlyOnceWith(pool, ['a', 'b']);
});

test('a failed batch does not affect the next one', async ({ world }) => {
  const { pool } = world.ctx;
  const loadValues = vi.fn().mockRejectedValueOnce(new Error('Connection terminated')).mockResolvedValue([1]);
  const loadValue = createBatchLoader(loadValues);

  await expect(loadValue(pool, 'a')).rejects.toThrow('Connection terminated');

  expect(await loadValue(pool, 'a')).toBe(1);
});
