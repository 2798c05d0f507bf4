/** The app's own addresses sit under this path, clear of the API's routes at the root. */
export const APP_PATH = 'app';

/** The screens that mail, notices and shared links open. */
export const LINK_PATTERNS = {
  feed: 'shifts',
  myShifts: 'my-shifts',
  earnings: 'earnings',
  profile: 'profile',
  settings: 'settings',
  roles: 'roles',
  shift: 'shift/:id',
  booking: 'booking/:id',
  payout: 'payout/:id',
} as const;

export const appLink = (screen: keyof typeof LINK_PATTERNS, id = ''): string =>
  `/${APP_PATH}/${LINK_PATTERNS[screen].replace(':id', id)}`;
