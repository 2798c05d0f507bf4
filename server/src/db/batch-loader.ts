import { setImmediate, setTimeout } from 'node:timers/promises';
import type { Pool } from 'pg';

/** Bounds how long a slow, blocked or hung query delays the next batch. */
const MAX_BATCH_DELAY_MS = 25;

interface BatchOptions<Key> {
  maxBatchSize?: number;
  /** The number of batches that run at once, not counting those that have exceeded MAX_BATCH_DELAY_MS. */
  concurrency?: number;
  /** Keys share a batch only if this returns the same id for them. */
  getQueueId?: (key: Key) => string;
}

interface PendingLoad<Key, Value> {
  key: Key;
  resolve: (value: Value) => void;
  reject: (error: unknown) => void;
}

interface LoadQueue<Key, Value> {
  loads: PendingLoad<Key, Value>[];
  consumerCount: number;
}

/**
 * Returns a loader that merges concurrent requests into one `loadValues` call per pool. `loadValues` returns a value
 * at each key's index. Keys queue only while earlier batches are running, so a lone request does not wait and
 * batches grow with the load. Nothing is cached: a key's query always starts after the key was requested.
 */
export function createBatchLoader<Key, Value>(
  loadValues: (pool: Pool, keys: Key[]) => Promise<Value[]>,
  { maxBatchSize = 100, concurrency = 1, getQueueId = () => '' }: BatchOptions<Key> = {},
): (pool: Pool, key: Key) => Promise<Value> {
  const queuesByPool = new WeakMap<Pool, Map<string, LoadQueue<Key, Value>>>();

  async function runBatch(pool: Pool, loads: PendingLoad<Key, Value>[]): Promise<void> {
    const keys = loads.map(({ key }) => key);
    try {
      const values = await loadValues(pool, keys);
      loads.forEach(({ resolve }, index) => resolve(values[index] as Value));
    } catch (error) {
      for (const { reject } of loads) reject(error);
    }
  }

  async function consumeQueue(pool: Pool, queueId: string, queue: LoadQueue<Key, Value>): Promise<void> {
    queue.consumerCount++;
    // Collects the keys of the other requests in this event loop iteration.
    await setImmediate();
    while (queue.loads.length > 0) {
      const batchRun = runBatch(pool, queue.loads.splice(0, maxBatchSize));
      await Promise.race([batchRun, setTimeout(MAX_BATCH_DELAY_MS)]);
    }
    queue.consumerCount--;
    if (queue.consumerCount === 0) queuesByPool.get(pool)?.delete(queueId);
  }

  return (pool, key) =>
    new Promise((resolve, reject) => {
      const queuesById = queuesByPool.get(pool) ?? new Map<string, LoadQueue<Key, Value>>();
      queuesByPool.set(pool, queuesById);
      const queueId = getQueueId(key);
      const queue = queuesById.get(queueId) ?? { loads: [], consumerCount: 0 };
      queuesById.set(queueId, queue);
      queue.loads.push({ key, resolve, reject });
      if (queue.consumerCount < concurrency) void consumeQueue(pool, queueId, queue);
    });
}
