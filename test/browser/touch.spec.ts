import { appLink } from '@relevo/domain/links';
import { getBookButton } from './support/booking';
import { getShiftRows, recordApiRequests } from './support/feed';
import { button, expect, shown, test } from './support/fixtures';
import { swipeFrom } from './support/touch';

test.use({ hasTouch: true });

test('pulling the feed down refreshes it', async ({ page, world, openAs }) => {
  await world.addShift();
  await openAs(await world.addWorker());
  await expect(getShiftRows(page)).toHaveCount(1);
  await world.addShift({ roleId: 'cleaner' });

  await swipeFrom(getShiftRows(page), { deltaY: 240 });

  await expect(getShiftRows(page)).toHaveCount(2);
});

test('a double tap on a feed row does not book the shift', async ({ page, world, openAs }) => {
  const shift = await world.addShift();
  await page.clock.install();
  await openAs(await world.addWorker());
  await expect(getShiftRows(page)).toHaveCount(1);
  const requestPaths = recordApiRequests(page);

  // With the clock paused, no time passes between the two taps.
  await page.clock.pauseAt(Date.now() + 10_000);
  await getShiftRows(page).tap();
  await getBookButton(page).tap({ force: true });
  await page.clock.resume();

  await getBookButton(page).hover();
  expect(requestPaths).not.toContain(`/shifts/${shift.id}/book`);
});

test('dragging a sheet down closes it', async ({ page, world, openAs }) => {
  await openAs(await world.addWorker());
  await button(page, 'Filters').tap();

  await swipeFrom(page.getByTestId('sheet-drag-area'), { deltaY: 160 });

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a sheet does not stay above the screen that Back opens', async ({ page, world, openAs }) => {
  await openAs(await world.addWorker(), appLink('earnings'));
  await page.getByRole('tab', { name: 'Find shifts' }).tap();
  await button(page, 'Filters').tap();
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.goBack();

  await expect(shown(page, 'No payouts yet')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});
