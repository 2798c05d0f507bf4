import type { Sweep } from '../jobs/sweep';
import { autoSubmitDueBookings } from './auto-submit';
import { completeShifts } from './complete-shifts';
import { signalLateWorkers } from './signal-late-workers';

export const timesheetSweeps: Sweep[] = [
  { name: 'auto-submit', every: 'minute', run: autoSubmitDueBookings },
  { name: 'complete-shifts', every: 'minute', run: completeShifts },
  { name: 'signal-late-workers', every: 'minute', run: signalLateWorkers },
];
