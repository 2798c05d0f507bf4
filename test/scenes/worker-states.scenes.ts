import type { Page, Route } from '@playwright/test';
import { expect, shown } from '../browser/support/fixtures';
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

/** Navigates through the History API, which avoids a page load. */
function navigateInApp(page: Page, path: string) {
  return page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/app/${path}`);
}

scene('loading, error and offline states', async ({ page, world, openAs, t, capture }) => {
  await openAs(await world.addWorker(), '/app/my-shifts');
  await expect(shown(page, t('bookings.list.upcomingEmptyTitle'))).toBeVisible();
  const skeleton = page.getByRole('progressbar', { name: t('common.loading') });
  const message = t('common.error.unexpected');

  for (const { name, path, endpoint } of FETCHING_SCREENS) {
    const pendingRoutes: Route[] = [];
    await page.route(`${world.url}${endpoint}`, (route) => void pendingRoutes.push(route));
    await navigateInApp(page, path);
    await expect.poll(() => pendingRoutes.length).toBeGreaterThan(0);
    await expect(skeleton).toBeVisible();
    await capture(`${name}-loading`);

    for (const route of pendingRoutes) {
      await route.fulfill({ status: 500, json: { code: 'internal', message } });
    }
    await expect(shown(page, message)).toBeVisible();
    await capture(`${name}-error`);
  }

  await page.context().setOffline(true);
  await page.unrouteAll();
  for (const { name, path } of OFFLINE_SCREENS) {
    await navigateInApp(page, path);
    await expect(page.getByRole('status')).toHaveText(t('common.offline'));
    await expect(skeleton).toBeHidden();
    await capture(`${name}-offline-uncached`);
  }
});
