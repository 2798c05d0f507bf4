import type { Route } from '@playwright/test';
import { button, expect, shown } from '../browser/support/fixtures';
import { openTab } from '../browser/support/navigation';
import { WIDE_VIEWPORT } from '../browser/support/ops-actions';
import { scene } from './scene';

const TABS = [
  { tab: 'OpsToday', name: 'ops-today' },
  { tab: 'OpsShifts', name: 'ops-shifts' },
  { tab: 'OpsVerify', name: 'ops-verify' },
  { tab: 'OpsTimesheets', name: 'ops-timesheets' },
  { tab: 'OpsPayouts', name: 'ops-payouts' },
  { tab: 'OpsReviews', name: 'ops-reviews' },
  { tab: 'OpsWorkers', name: 'ops-workers' },
  { tab: 'OpsSites', name: 'ops-sites' },
] as const;

scene('operations loading, error and offline states', async ({ page, world, openAs, t, capture }) => {
  const errorResponse = { status: 500, json: { code: 'internal', message: t('common.error.unexpected') } };
  const skeleton = page.getByRole('progressbar', { name: t('common.loading') });
  const errorTitle = shown(page, t('common.error.title'));
  const pendingRoutes: Route[] = [];
  let isStalled = true;

  async function openRailTab(tab: (typeof TABS)[number]['tab']) {
    await page.setViewportSize(WIDE_VIEWPORT);
    await openTab(page, t(`common.tabs.${tab}`));
  }

  await page.route(`${world.url}/ops/**`, async (route) => {
    if (isStalled) pendingRoutes.push(route);
    else await route.fulfill(errorResponse);
  });
  await openAs(await world.addOps());

  for (const { tab, name } of TABS) {
    isStalled = true;
    await openRailTab(tab);
    await expect(skeleton).toBeVisible();
    await capture(`${name}-loading`);

    isStalled = false;
    for (const route of pendingRoutes.splice(0)) await route.fulfill(errorResponse);
    await expect(errorTitle).toBeVisible();
    await capture(`${name}-error`);
  }

  await page.unrouteAll();
  await page.context().setOffline(true);
  for (const { tab, name } of TABS) {
    await openRailTab(tab);
    await button(page, t('common.retry')).click();
    await expect(shown(page, t('common.error.unreachable'))).toBeVisible();
    await capture(`${name}-offline`);
  }
});
