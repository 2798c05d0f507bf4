import type { Sweep } from '../jobs/sweep';

export const payoutSweeps: Sweep[] = [];
