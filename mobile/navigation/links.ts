import {
  createNavigationContainerRef,
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
  type PathConfigMap,
} from '@react-navigation/native';
import { APP_PATH, LINK_PATTERNS } from '@relevo/domain/links';
import { createURL } from 'expo-linking';
import type { Stage } from '@/hooks/useStage';
import { apiUrl } from '@/services/client';

type Params = ReactNavigation.RootParamList;
type Config = NonNullable<LinkingOptions<Params>['config']>;

// The first screen stays beneath a linked one, so that Back always has somewhere to go.
const configOf = (initialRouteName: keyof Params, screens: PathConfigMap<Params>): Config => ({
  path: APP_PATH,
  initialRouteName,
  screens: { ...screens, DataUse: 'your-data', Deletion: 'delete-my-data' },
});

const CONFIGS: Record<Stage, Config> = {
  signedOut: configOf('Welcome', { Welcome: 'welcome', Code: 'code' }),
  setup: configOf('ProfileSetup', { ProfileSetup: 'setup' }),
  worker: configOf('Tabs', {
    Tabs: {
      screens: {
        Feed: LINK_PATTERNS.feed,
        MyShifts: LINK_PATTERNS.myShifts,
        Earnings: LINK_PATTERNS.earnings,
        Profile: LINK_PATTERNS.profile,
      },
    },
    Roles: LINK_PATTERNS.roles,
    Verification: `${LINK_PATTERNS.roles}/:roleId`,
    Shift: LINK_PATTERNS.shift,
    Booking: LINK_PATTERNS.booking,
    ActiveShift: `${LINK_PATTERNS.booking}/check-in`,
    Timesheet: `${LINK_PATTERNS.booking}/timesheet`,
    ReviewRequest: `${LINK_PATTERNS.booking}/review`,
    Payout: LINK_PATTERNS.payout,
    Settings: LINK_PATTERNS.settings,
    Notices: 'notifications',
    MyWeek: 'my-week',
    Ledger: 'reliability',
  }),
  desk: configOf('Desk', {
    Desk: {
      path: 'ops',
      screens: {
        OpsToday: 'today',
        OpsShifts: 'shifts',
        OpsVerify: 'verify',
        OpsTimesheets: 'timesheets',
        OpsPayouts: 'payouts',
        OpsReviews: 'reviews',
        OpsWorkers: 'workers',
        OpsSites: 'sites',
        OpsMore: 'more',
      },
    },
    OpsShift: 'ops/shift/:id',
    OpsPostShift: 'ops/post',
    OpsSite: 'ops/site/:id?',
    OpsVerification: 'ops/verification/:id',
    OpsTimesheet: 'ops/timesheet/:id',
    OpsAttendance: 'ops/attendance/:state',
    OpsPayout: 'ops/payout/:id',
    OpsPayoutBatch: 'ops/batch/:id',
    OpsReview: 'ops/review/:id',
    OpsWorker: 'ops/worker/:id',
  }),
};

export const navigationRef = createNavigationContainerRef();

export const linkingFor = (stage: Stage): LinkingOptions<Params> => ({
  prefixes: [createURL('/'), apiUrl()],
  config: CONFIGS[stage],
});

/** The app path inside an address, if it names one of a worker's screens. */
export function workerPathOf(url: string): string | undefined {
  const path = new RegExp(`/${APP_PATH}/.*`).exec(url)?.[0];
  return path && getStateFromPath(path, CONFIGS.worker) ? path : undefined;
}

/** Opens a worker's screen by its app path, on top of the current one. */
export function openLink(path: string): void {
  const config = { ...CONFIGS.worker, initialRouteName: undefined };
  const state = getStateFromPath(path, config);
  const action = state && getActionFromState(state, config);
  if (action) navigationRef.dispatch(action);
}
