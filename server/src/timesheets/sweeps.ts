import type { Sweep } from '../jobs/sweep';
import { autoSubmitDueBookings } from './auto-submit';
import { completeShifts } from './complete-shifts';

export const timesheetSweeps: Sweep[] = [
  { name: 'auto-submit', every: 'minute', run: autoSubmitDueBookings },
  { name: 'complete-shifts', every: 'minute', run: completeShifts },
];
