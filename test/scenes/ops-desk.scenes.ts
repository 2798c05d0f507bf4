import type { Page } from '@playwright/test';
import { button, expect, field, shown } from '../browser/support/fixtures';
import { seedOpsDay } from './ops-day-seed';
import { scene } from './scene';

const scrollToText = (page: Page, text: string) =>
  shown(page, text)
    .first()
    .evaluate((element) => element.scrollIntoView());

scene('Today, attendance and More', async ({ page, world, openAs, t, capture }) => {
  const { ops } = await seedOpsDay(world);
  await openAs(ops);
  await expect(shown(page, 'Canal Street Depot')).toBeVisible();
  await capture('ops-today');

  await button(page, t('opsToday.attendance.late.label')).click();
  await expect(shown(page, 'María Guadalupe Hernández')).toBeVisible();
  await capture('ops-attendance');

  await page.goto('/app/ops/more');
  await expect(shown(page, t('opsMore.OpsSites.status', { count: 3, formattedCount: 3 }))).toBeVisible();
  await capture('ops-more');
});

scene('the desk on an empty database', async ({ page, world, openAs, t, capture }) => {
  await openAs(await world.addOps());
  await expect(shown(page, t('opsShifts.list.emptyTitle'))).toBeVisible();
  await expect(shown(page, t('opsToday.firstSiteHint'))).toBeVisible();
  await capture('ops-today-empty');

  await button(page, t('opsToday.unfilledWindow', { hours: 48 })).click();
  await expect(shown(page, t('opsShifts.list.noMatchTitle'))).toBeVisible();
  await capture('ops-shifts-empty');

  await page.goto('/app/ops/sites');
  await expect(shown(page, t('opsSites.empty.noSites.title'))).toBeVisible();
  await capture('ops-sites-empty');
});

scene('shift list and roster', async ({ page, world, openAs, t, capture }) => {
  const { ops, runningShift, fullShift } = await seedOpsDay(world);
  await page.setViewportSize({ width: 1280, height: 844 });
  await openAs(ops, '/app/ops/shifts');
  await button(page, /Canal Street Depot/).click();
  await expect(shown(page, 'Luis Peña')).toBeVisible();
  await capture('ops-shifts');

  await button(page, t('opsShifts.list.allSites')).click();
  await expect(page.getByRole('radio', { name: 'Harbor Hall' })).toBeVisible();
  await capture('ops-site-sheet');

  await page.goto(`/app/ops/shift/${runningShift.id}`);
  await expect(shown(page, 'Luis Peña')).toBeVisible();
  await capture('ops-shift');

  await page.goto(`/app/ops/shift/${fullShift.id}`);
  await scrollToText(page, t('opsShifts.roster.waitlist', { count: 1 }));
  await capture('ops-shift-waitlist');

  await button(page, t('opsShifts.message.action')).click();
  await capture('ops-shift-message');
  await page.keyboard.press('Escape');
  await button(page, t('opsShifts.cancel.action')).click();
  await capture('ops-shift-cancel');
});

scene('posting and editing a shift', async ({ page, world, openAs, t, capture }) => {
  const { ops, fullShift } = await seedOpsDay(world);
  await openAs(ops, `/app/ops/post?copyId=${fullShift.id}`);
  await field(page, t('opsShifts.form.date')).fill('2027-01-11');
  await page.getByRole('switch').click();
  await capture('ops-post');

  await field(page, t('opsShifts.form.repeatUntil')).fill('2027-01-24');
  await scrollToText(page, t('opsShifts.preview.totalPay'));
  await capture('ops-post-preview');

  await page.goto(`/app/ops/post?editId=${fullShift.id}`);
  await field(page, t('opsShifts.form.rate')).fill('1,850');
  await field(page, t('opsShifts.form.headcount')).fill('51');
  await button(page, t('opsShifts.form.save')).click();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await capture('ops-post-errors');

  await button(page, t('opsShifts.form.role')).click();
  await capture('ops-post-role');
});

scene('sites', async ({ page, world, openAs, t, capture }) => {
  const { ops, runningShift } = await seedOpsDay(world);
  await page.setViewportSize({ width: 1280, height: 844 });
  await openAs(ops, '/app/ops/sites');
  await button(page, 'Canal Street Depot').click();
  await expect(button(page, t('opsSites.postHere'))).toBeVisible();
  await capture('ops-sites');

  await page.goto(`/app/ops/site/${runningShift.siteId}`);
  await button(page, t('opsSites.archive.action')).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('opsSites.archive.action') })
    .click();
  await expect(button(page, t('opsSites.restore'))).toBeVisible();
  await capture('ops-site-archived');

  await button(page, t('opsShifts.edit')).click();
  await field(page, t('opsSites.form.location')).fill('60607');
  await expect(shown(page, t('opsSites.form.postcodeWarning'))).toBeVisible();
  await capture('ops-site-form');
});
