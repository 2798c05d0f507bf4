import type { Sweep } from '../jobs/sweep';

export const noticeSweeps: Sweep[] = [];
