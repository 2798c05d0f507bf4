import { button, expect, shown } from '../browser/support/fixtures';
import { captureLoadingAndErrorStates, captureOfflineStates } from './request-states';
import { scene } from './scene';

// The scene answers each `endpoint` itself, so the ids match no rows.
const FETCHING_SCREENS = [
  { name: 'shift', path: 'shift/1', endpoint: '/shifts/1' },
  { name: 'booking', path: 'booking/2', endpoint: '/bookings/2' },
  { name: 'active-shift', path: 'booking/3/check-in', endpoint: '/bookings/3' },
  { name: 'timesheet', path: 'booking/4/timesheet', endpoint: '/bookings/4' },
  { name: 'review-request', path: 'booking/5/review', endpoint: '/bookings/5/reviews' },
  { name: 'payout', path: 'payout/6', endpoint: '/payouts/6' },
  { name: 'ledger', path: 'reliability', endpoint: '/me/ledger' },
];

const OFFLINE_SCREENS = [
  ...FETCHING_SCREENS,
  { name: 'notices', path: 'notifications' },
  { name: 'roles', path: 'roles' },
  { name: 'my-week', path: 'my-week' },
  { name: 'settings', path: 'settings' },
  { name: 'profile', path: 'profile' },
];

scene('loading, error and offline states', async (stage) => {
  const { page, world, openAs, t } = stage;
  await openAs(await world.addWorker(), '/app/my-shifts');
  await expect(shown(page, t('bookings.list.upcomingEmptyTitle'))).toBeVisible();
  await captureLoadingAndErrorStates(stage, FETCHING_SCREENS);
  await captureOfflineStates(stage, OFFLINE_SCREENS);
});

scene('recovering from a crash', async ({ page, world, openAs, faults, t, capture }) => {
  const malformedPage = { items: [null], nextCursor: null };
  await page.route(`${world.url}/me/ledger`, (route) => route.fulfill({ json: malformedPage }));
  await openAs(await world.addWorker(), '/app/reliability');
  await expect(shown(page, t('common.crash.body'))).toBeVisible();
  await capture('crash');

  await page.unrouteAll();
  await button(page, t('common.crash.action')).click();
  await expect(button(page, t('common.back'))).toBeVisible();
  expect(faults.splice(0)).toContainEqual(expect.stringContaining('TypeError'));
});
