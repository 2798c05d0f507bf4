import { setImmediate } from 'node:timers/promises';

export type BatchLoader<Value> = (key: string) => Promise<Value | undefined>;

interface Batch<Value> {
  keys: Set<string>;
  values: Promise<Map<string, Value>>;
}

/**
 * Returns a loader that merges the keys requested in one event loop iteration into one `loadValues` call.
 * Nothing is cached: a key is always read by a query that starts after it was requested.
 */
export function createBatchLoader<Value>(
  loadValues: (keys: string[]) => Promise<Map<string, Value>>,
): BatchLoader<Value> {
  let openBatch: Batch<Value> | undefined;

  async function runBatch(keys: Set<string>): Promise<Map<string, Value>> {
    await setImmediate();
    openBatch = undefined;
    return loadValues([...keys]);
  }

  return async (key) => {
    if (!openBatch) {
      const keys = new Set<string>();
      openBatch = { keys, values: runBatch(keys) };
    }
    openBatch.keys.add(key);
    const values = await openBatch.values;
    return values.get(key);
  };
}
