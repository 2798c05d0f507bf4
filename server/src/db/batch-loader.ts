import { setImmediate } from 'node:timers/promises';
import type { Pool } from 'pg';

interface Batch<Key, Value> {
  keys: Key[];
  values: Promise<Value[]>;
}

/**
 * Returns a loader that merges the keys requested in one event loop iteration into one `loadValues` call per pool.
 * `loadValues` returns a value at each key's index. Nothing is cached: a key is always read by a query that starts
 * after it was requested.
 */
export function createBatchLoader<Key, Value>(
  loadValues: (pool: Pool, keys: Key[]) => Promise<Value[]>,
): (pool: Pool, key: Key) => Promise<Value | undefined> {
  const openBatches = new Map<Pool, Batch<Key, Value>>();

  async function runBatch(pool: Pool, keys: Key[]): Promise<Value[]> {
    await setImmediate();
    openBatches.delete(pool);
    return loadValues(pool, keys);
  }

  return async (pool, key) => {
    let batch = openBatches.get(pool);
    if (!batch) {
      const keys: Key[] = [];
      batch = { keys, values: runBatch(pool, keys) };
      openBatches.set(pool, batch);
    }
    const keyIndex = batch.keys.length;
    batch.keys.push(key);
    const values = await batch.values;
    return values[keyIndex];
  };
}
