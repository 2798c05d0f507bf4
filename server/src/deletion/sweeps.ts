import type { Sweep } from '../jobs/sweep';

export const deletionSweeps: Sweep[] = [];
