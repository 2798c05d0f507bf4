import type { Sweep } from '../jobs/sweep';
import { createShiftAlerts } from './alerts';
import { deliverNotices } from './deliver';
import { createReminders } from './reminders';

export const noticeSweeps: Sweep[] = [
  { name: 'deliver-notices', every: 'minute', run: deliverNotices },
  { name: 'remind', every: 'minute', run: createReminders },
  { name: 'alert-new-shifts', every: 'minute', run: createShiftAlerts },
];
