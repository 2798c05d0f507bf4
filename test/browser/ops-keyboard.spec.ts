import type { Locator } from '@playwright/test';
import { createTimesheet } from '../support/attendance';
import { button, expect, field, shown, test } from './support/fixtures';
import { WIDE_VIEWPORT } from './support/ops-actions';

const MAX_TAB_PRESSES = 20;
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

async function activateByKeyboard(target: Locator) {
  await pressTabUntilFocused(target);
  await target.page().keyboard.press('Enter');
}

async function typeByKeyboard(target: Locator, text: string) {
  await pressTabUntilFocused(target);
  await target.page().keyboard.type(text);
}

test('the first site and shift can be entered by keyboard', async ({ page, world, openAs }) => {
  await openAs(await world.addOps());
  await activateByKeyboard(button(page, 'Add your first site'));
  await typeByKeyboard(field(page, 'Site name'), 'Harbor Hall');
  await typeByKeyboard(field(page, 'Street address'), '600 E Grand Ave');
  await typeByKeyboard(field(page, 'Area'), 'Streeterville');
  await typeByKeyboard(field(page, 'Location'), '41.89, -87.61');
  await activateByKeyboard(button(page, 'Save site'));

  await activateByKeyboard(button(page, /^Post shift$/).first());
  await activateByKeyboard(field(page, 'Site'));
  await activateByKeyboard(page.getByRole('radio', { name: 'Harbor Hall' }));
  await activateByKeyboard(field(page, 'Role'));
  await activateByKeyboard(page.getByRole('radio', { name: 'Bartender' }));
  await typeByKeyboard(field(page, 'Date'), '01112027');
  await typeByKeyboard(field(page, 'Hourly rate'), '20');
  await activateByKeyboard(button(page, 'Post shift'));
  await expect(shown(page, '$150.00 per worker')).toBeVisible();
});

test('a timesheet can be rated and approved by keyboard', async ({ page, world, openAs }) => {
  const { ops, path } = await createTimesheet(world);
  await openAs(ops, '/app/ops/timesheets');
  await activateByKeyboard(button(page, /Ana Rivera/));
  await pressTabUntilFocused(page.getByRole('radio', { name: '4 stars' }));
  await page.keyboard.press('Space');
  await activateByKeyboard(button(page, 'Approve · $135.00'));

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
  const row = button(page, /Ana Rivera.*Reliability/);
  await row.press('Enter');
  await pressTabUntilFocused(button(page, 'Revoke'));
  await page.keyboard.press('Escape');
  await expect(row).toBeFocused();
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
