import type { Context } from '../context';
import type { SweepName } from './names';

/**
 * Timed work is a sweep over whatever is due by the clock, never one job per deadline. A sweep may run late,
 * twice, or in two processes at once, and must be right each time.
 */
export interface Sweep {
  name: SweepName;
  every: 'minute' | 'hour';
  run(ctx: Context): Promise<void>;
}
