import type { Route } from '@playwright/test';
import { button, expect, shown } from '../browser/support/fixtures';
import { openTab } from '../browser/support/navigation';
import { WIDE_VIEWPORT } from '../browser/support/ops-actions';
import { captureLoadingAndErrorStates, captureOfflineStates } from './request-states';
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

const DETAIL_SCREENS = [
  { name: 'ops-shift', path: 'ops/shift/1', endpoint: '/ops/shifts/1' },
  { name: 'ops-site', path: 'ops/site/1', endpoint: '/ops/sites/1' },
  { name: 'ops-verification', path: 'ops/verification/1', endpoint: '/ops/verifications/1' },
  { name: 'ops-timesheet', path: 'ops/timesheet/1', endpoint: '/ops/timesheets/1' },
  { name: 'ops-payout', path: 'ops/payout/1', endpoint: '/ops/payouts/1' },
  { name: 'ops-payout-batch', path: 'ops/batch/1', endpoint: '/ops/payout-batches/1' },
  { name: 'ops-review', path: 'ops/review/1', endpoint: '/ops/reviews/1' },
  { name: 'ops-worker', path: 'ops/worker/1', endpoint: '/ops/workers/1' },
];

scene('loading, error and offline states of operations detail screens', async (stage) => {
  const { page, world, openAs, t } = stage;
  await openAs(await world.addOps());
  await expect(page.getByRole('tab', { name: t('common.tabs.OpsToday') })).toBeVisible();
  await captureLoadingAndErrorStates(stage, DETAIL_SCREENS);
  await captureOfflineStates(stage, DETAIL_SCREENS);
});
