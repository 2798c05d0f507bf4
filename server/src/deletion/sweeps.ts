import type { Sweep } from '../jobs/sweep';
import { anonymiseDueAccounts } from './anonymise';

export const deletionSweeps: Sweep[] = [{ name: 'anonymise', every: 'hour', run: anonymiseDueAccounts }];
