import type { Sweep } from '../jobs/sweep';
import { deliverNotices } from './deliver';
import { createReminders } from './reminders';

export const noticeSweeps: Sweep[] = [
  { name: 'deliver-notices', every: 'minute', run: deliverNotices },
  { name: 'remind', every: 'minute', run: createReminders },
];
