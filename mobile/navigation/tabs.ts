import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Banknote from 'lucide-react-native/icons/banknote';
import Building from 'lucide-react-native/icons/building';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Scale from 'lucide-react-native/icons/scale';
import Search from 'lucide-react-native/icons/search';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';

export const TAB_ICONS = {
  Feed: Search,
  MyShifts: CalendarCheck,
  Earnings: Wallet,
  Profile: User,
  OpsToday: LayoutDashboard,
  OpsShifts: CalendarDays,
  OpsVerify: BadgeCheck,
  OpsTimesheets: ClipboardCheck,
  OpsPayouts: Banknote,
  OpsReviews: Scale,
  OpsWorkers: Users,
  OpsSites: Building,
  OpsMore: Ellipsis,
};

export type TabName = keyof typeof TAB_ICONS;

/** The side rail has room for these. A phone reaches them through More. */
export const UNDER_MORE: TabName[] = ['OpsPayouts', 'OpsReviews', 'OpsWorkers', 'OpsSites'];

export const isUnderMore = (name: string): boolean => UNDER_MORE.some((tab) => tab === name);
