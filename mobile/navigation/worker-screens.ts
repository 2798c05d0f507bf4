import { ActiveShiftScreen } from '@/app/active-shift';
import { BookingScreen } from '@/app/booking';
import { DeletionScreen } from '@/app/deletion';
import { LedgerScreen } from '@/app/ledger';
import { MyWeekScreen } from '@/app/my-week';
import { NoticesScreen } from '@/app/notices';
import { PayoutScreen } from '@/app/payout';
import { ReviewRequestScreen } from '@/app/review-request';
import { RolesScreen } from '@/app/roles';
import { SettingsScreen } from '@/app/settings';
import { ShiftScreen } from '@/app/shift';
import { EarningsScreen } from '@/app/tabs/earnings';
import { FeedScreen } from '@/app/tabs/feed';
import { MyShiftsScreen } from '@/app/tabs/my-shifts';
import { ProfileScreen } from '@/app/tabs/profile';
import { TimesheetScreen } from '@/app/timesheet';
import { VerificationScreen } from '@/app/verification';

export const WORKER_TABS = {
  Feed: FeedScreen,
  MyShifts: MyShiftsScreen,
  Earnings: EarningsScreen,
  Profile: ProfileScreen,
};

export const WORKER_SCREENS = {
  Roles: RolesScreen,
  Verification: VerificationScreen,
  Shift: ShiftScreen,
  Booking: BookingScreen,
  ActiveShift: ActiveShiftScreen,
  Timesheet: TimesheetScreen,
  ReviewRequest: ReviewRequestScreen,
  Payout: PayoutScreen,
  Notices: NoticesScreen,
  MyWeek: MyWeekScreen,
  Settings: SettingsScreen,
  Ledger: LedgerScreen,
  Deletion: DeletionScreen,
};
