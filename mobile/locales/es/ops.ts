import { opsHistory } from './ops-history';
import { opsMore } from './ops-more';
import { opsPayouts } from './ops-payouts';
import { opsReviews } from './ops-reviews';
import { opsShifts } from './ops-shifts';
import { opsSites } from './ops-sites';
import { opsTimesheets } from './ops-timesheets';
import { opsToday } from './ops-today';
import { opsVerify } from './ops-verify';
import { opsWorkers } from './ops-workers';

export const esOps = {
  opsToday,
  opsShifts,
  opsSites,
  opsVerify,
  opsTimesheets,
  opsPayouts,
  opsWorkers,
  opsReviews,
  opsHistory,
  opsMore,
};
