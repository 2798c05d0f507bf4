import type { NavigatorScreenParams } from '@react-navigation/native';
import type { DESK_SCREENS, DESK_TABS } from './desk-screens';
import type { WORKER_SCREENS, WORKER_TABS } from './worker-screens';

/** Each screen declares its own parameters, in its props. */
type ParamsOf<Screens extends Record<string, (...args: never[]) => unknown>> = {
  [Name in keyof Screens]: Parameters<Screens[Name]> extends [{ route: { params: infer Params } }]
    ? Params
    : undefined;
};

type RootParams = ParamsOf<typeof WORKER_SCREENS & typeof DESK_SCREENS> & {
  Welcome: undefined;
  Code: undefined;
  DataUse: undefined;
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<ParamsOf<typeof WORKER_TABS>>;
  Desk: NavigatorScreenParams<ParamsOf<typeof DESK_TABS>>;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams {}
  }
}
