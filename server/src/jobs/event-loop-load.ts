import { performance } from 'node:perf_hooks';
import { setTimeout } from 'node:timers/promises';

const SAMPLE_DURATION_MS = 10;
const BUSY_UTILIZATION = 0.5;

/** Pauses the caller briefly and reports whether other work, such as requests, kept the thread busy meanwhile. */
export async function isEventLoopBusy(): Promise<boolean> {
  const sampleStart = performance.eventLoopUtilization();
  await setTimeout(SAMPLE_DURATION_MS);
  return performance.eventLoopUtilization(sampleStart).utilization > BUSY_UTILIZATION;
}
