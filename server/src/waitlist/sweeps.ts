import type { Sweep } from '../jobs/sweep';

export const waitlistSweeps: Sweep[] = [];
