import '@/locales/register-ops';
// Loaded only for operations accounts, as one chunk of its own.
import { OpsAttendanceScreen } from '@/app/ops/attendance';
import { OpsMoreScreen } from '@/app/ops/more';
import { OpsPayoutScreen } from '@/app/ops/payout';
import { OpsPayoutBatchScreen } from '@/app/ops/payout-batch';
import { OpsPayoutsScreen } from '@/app/ops/payouts';
import { OpsPostShiftScreen } from '@/app/ops/post-shift';
import { OpsReviewScreen } from '@/app/ops/review';
import { OpsReviewsScreen } from '@/app/ops/reviews';
import { OpsShiftScreen } from '@/app/ops/shift';
import { OpsShiftsScreen } from '@/app/ops/shifts';
import { OpsSiteScreen } from '@/app/ops/site';
import { OpsSitesScreen } from '@/app/ops/sites';
import { OpsTimesheetScreen } from '@/app/ops/timesheet';
import { OpsTimesheetsScreen } from '@/app/ops/timesheets';
import { OpsTodayScreen } from '@/app/ops/today';
import { OpsVerificationScreen } from '@/app/ops/verification';
import { OpsVerifyScreen } from '@/app/ops/verify';
import { OpsWorkerScreen } from '@/app/ops/worker';
import { OpsWorkersScreen } from '@/app/ops/workers';

export const DESK_TABS = {
  OpsToday: OpsTodayScreen,
  OpsShifts: OpsShiftsScreen,
  OpsVerify: OpsVerifyScreen,
  OpsTimesheets: OpsTimesheetsScreen,
  OpsPayouts: OpsPayoutsScreen,
  OpsReviews: OpsReviewsScreen,
  OpsWorkers: OpsWorkersScreen,
  OpsSites: OpsSitesScreen,
  OpsMore: OpsMoreScreen,
};

export const DESK_SCREENS = {
  OpsShift: OpsShiftScreen,
  OpsPostShift: OpsPostShiftScreen,
  OpsSite: OpsSiteScreen,
  OpsVerification: OpsVerificationScreen,
  OpsTimesheet: OpsTimesheetScreen,
  OpsAttendance: OpsAttendanceScreen,
  OpsPayout: OpsPayoutScreen,
  OpsPayoutBatch: OpsPayoutBatchScreen,
  OpsReview: OpsReviewScreen,
  OpsWorker: OpsWorkerScreen,
};
