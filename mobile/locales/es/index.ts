import { attendance } from './attendance';
import { bookings } from './bookings';
import { common } from './common';
import { earnings } from './earnings';
import { feed } from './feed';
import { notices } from './notices';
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
import { privacy } from './privacy';
import { profile } from './profile';
import { reputation } from './reputation';
import { reviews } from './reviews';
import { roles } from './roles';
import { shift } from './shift';
import { signIn } from './sign-in';

export const es = {
  common,
  signIn,
  profile,
  roles,
  feed,
  shift,
  bookings,
  notices,
  attendance,
  reputation,
  earnings,
  privacy,
  reviews,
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
