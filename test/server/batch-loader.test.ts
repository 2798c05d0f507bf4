import { setImmediate } from 'node:timers/promises';
import { createBatchLoader } from '@relevo/server/db/batch-loader';
import { Pool } from 'pg';
import { expect, test, vi } from 'vitest';

// The loader only passes the pool on, so it never connects.
const pool = new Pool();

function createUpperCaseMock() {
  return vi.fn(async (_pool: Pool, keys: string[]) => keys.map((key) => key.toUpperCase()));
}

test('keys requested together are loaded by one call', async () => {
  const loadValues = createUpperCaseMock();
  const loadValue = createBatchLoader(loadValues);

  await Promise.all([loadValue(pool, 'a'), loadValue(pool, 'b')]);

  expect(loadValues).toHaveBeenCalledExactlyOnceWith(pool, ['a', 'b']);
});

test('each key resolves to the value at its index', async () => {
  const loadValue = createBatchLoader(createUpperCaseMock());

  expect(await Promise.all([loadValue(pool, 'a'), loadValue(pool, 'b')])).toEqual(['A', 'B']);
});

test('keys beyond maxBatchSize are loaded by the next call', async () => {
  const loadValues = createUpperCaseMock();
  const loadValue = createBatchLoader(loadValues, { maxBatchSize: 2 });

  await Promise.all(['a', 'b', 'c'].map((key) => loadValue(pool, key)));

  expect(loadValues.mock.calls.map(([, keys]) => keys)).toEqual([['a', 'b'], ['c']]);
});

test('keys of different pools never share a call', async () => {
  const loadValues = createUpperCaseMock();
  const loadValue = createBatchLoader(loadValues);

  await Promise.all([loadValue(pool, 'a'), loadValue(new Pool(), 'b')]);

  expect(loadValues.mock.calls.map(([, keys]) => keys)).toEqual([['a'], ['b']]);
});

test('a failed batch does not affect the next one', async () => {
  const loadValues = createUpperCaseMock().mockRejectedValueOnce(new Error('Connection terminated'));
  const loadValue = createBatchLoader(loadValues);

  await expect(loadValue(pool, 'a')).rejects.toThrow('Connection terminated');

  expect(await loadValue(pool, 'a')).toBe('A');
});

test('a batch that never settles does not block the next one', async () => {
  const loadValues = createUpperCaseMock().mockReturnValueOnce(new Promise(() => {}));
  const loadValue = createBatchLoader(loadValues);
  void loadValue(pool, 'a');
  await setImmediate();

  expect(await loadValue(pool, 'b')).toBe('B');
});
