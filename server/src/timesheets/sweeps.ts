import type { Sweep } from '../jobs/sweep';

export const timesheetSweeps: Sweep[] = [];
