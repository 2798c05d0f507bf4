import type { Locator } from '@playwright/test';
import { createTimesheet } from '../support/attendance';
import { button, expect, shown, test } from './support/fixtures';
import { WIDE_VIEWPORT } from './support/ops-actions';

const MAX_TAB_PRESSES = 15;
const WORKER_COUNT = 30;

test.use({ viewport: WIDE_VIEWPORT });

async function pressTabUntilFocused(target: Locator) {
  await expect(target).toBeVisible();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    await target.page().keyboard.press('Tab');
    if (await target.evaluate((element) => element === document.activeElement)) break;
  }
  await expect(target).toBeFocused();
}

test('a timesheet can be rated and approved by keyboard', async ({ page, world, openAs }) => {
  const { ops, path } = await createTimesheet(world);
  await openAs(ops, '/app/ops/timesheets');
  await pressTabUntilFocused(button(page, /Ana Rivera/));
  await page.keyboard.press('Enter');
  await pressTabUntilFocused(page.getByRole('radio', { name: '4 stars' }));
  await page.keyboard.press('Space');
  await pressTabUntilFocused(button(page, 'Approve · $135.00'));
  await page.keyboard.press('Enter');

  await expect(shown(page, 'All caught up')).toBeVisible();
  expect((await ops.get(path)).body).toMatchObject({ status: 'approved', rating: 4 });
});

test('opening a row moves the focus past the rest of its list', async ({ page, world, openAs }) => {
  for (let index = 0; index < WORKER_COUNT; index++) await world.addWorker({ roles: ['cleaner'] });
  await openAs(await world.addOps(), '/app/ops/workers');
  await button(page, 'Ana Rivera').first().press('Enter');
  await pressTabUntilFocused(button(page, 'Revoke'));
});

test('Escape returns the focus from the detail pane to its row', async ({ page, world, openAs }) => {
  await world.addWorker({ roles: ['cleaner'] });
  await openAs(await world.addOps(), '/app/ops/workers');
  await button(page, 'Ana Rivera').press('Enter');
  await pressTabUntilFocused(button(page, 'Revoke'));
  await page.keyboard.press('Escape');
  await expect(button(page, 'Ana Rivera')).toBeFocused();
});

test('Tab visits recycled rows in list order', async ({ page, world, openAs }) => {
  const names = Array.from({ length: WORKER_COUNT }, (_, index) => `Worker ${100 + index}`);
  for (const name of names) await world.addWorker({ name, roles: [] });
  await openAs(await world.addOps(), '/app/ops/workers');
  await button(page, names[0]).focus();
  for (const name of names.slice(1)) {
    await expect(button(page, name)).toBeAttached();
    await page.keyboard.press('Tab');
    await expect(button(page, name)).toBeFocused();
  }
});
