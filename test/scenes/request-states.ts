import type { Page, Route } from '@playwright/test';
import { expect, shown } from '../browser/support/fixtures';
import type { Stage } from './scene';

interface ScreenRoute {
  name: string;
  path: string;
}

/** Navigates through the History API, which avoids a page load. */
function navigateInApp(page: Page, path: string) {
  return page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/app/${path}`);
}

export async function captureLoadingAndErrorStates(
  { page, world, t, capture }: Stage,
  screens: (ScreenRoute & { endpoint: string })[],
) {
  const message = t('common.error.unexpected');
  for (const { name, path, endpoint } of screens) {
    const pendingRoutes: Route[] = [];
    await page.route(`${world.url}${endpoint}`, (route) => void pendingRoutes.push(route));
    await navigateInApp(page, path);
    await expect.poll(() => pendingRoutes.length).toBeGreaterThan(0);
    await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
    await capture(`${name}-loading`);

    for (const route of pendingRoutes) {
      await route.fulfill({ status: 500, json: { code: 'internal', message } });
    }
    await expect(shown(page, message)).toBeVisible();
    await capture(`${name}-error`);
  }
}

export async function captureOfflineStates({ page, t, capture }: Stage, screens: ScreenRoute[]) {
  await page.context().setOffline(true);
  await page.unrouteAll();
  for (const { name, path } of screens) {
    await navigateInApp(page, path);
    await expect(page.getByRole('status')).toHaveText(t('common.offline'));
    await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeHidden();
    await capture(`${name}-offline-uncached`);
  }
}
