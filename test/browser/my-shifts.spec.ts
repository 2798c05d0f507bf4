import { readFile } from 'node:fs/promises';
import { appLink } from '@relevo/domain/links';
import { readShift } from '@relevo/server/shifts/shift-view';
import { button, expect, shown, test } from './support/fixtures';
import { openTab } from './support/navigation';
import { blockApi } from './support/network';
import { swipeFrom } from './support/touch';

test('acceptance 7: cancelling 12 h ahead costs 10 reliability and reopens the shift', async ({
  page,
  world,
  openAs,
}) => {
  const worker = await world.addWorker();
  const shift = await world.addShift({ inHours: 12, headcount: 1 });
  await world.addBooking(worker, shift);
  await openAs(worker, appLink('myShifts'));

  await button(page, /^Cancel/).click();
  await expect(shown(page, 'Reliability 80 → 70')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel shift' }).click();

  await expect(shown(page, 'No upcoming shifts')).toBeVisible();
  expect((await worker.get('/me')).body.reliability).toBe(70);
  expect((await readShift(world.db, shift.id)).status).toBe('open');
});

test('a swipe opens the cancellation preview with the tier that would be lost', async ({
  page,
  world,
  openAs,
}) => {
  const worker = await world.addWorker({ tier: 'trusted' });
  await world.addBooking(worker, await world.addShift({ inHours: 20 }));
  await openAs(worker, appLink('myShifts'));

  await swipeFrom(button(page, /Canal Street Depot/), { deltaX: -160 });

  await expect(page.getByRole('dialog')).toContainText("You'll drop from Trusted to New");
});

test('a mouse swipe does not also open the booking', async ({ page, world, openAs }) => {
  const worker = await world.addWorker();
  await world.addBooking(worker, await world.addShift());
  await openAs(worker, appLink('myShifts'));

  await button(page, /Canal Street Depot/).hover();
  const box = (await button(page, /Canal Street Depot/).boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(box.x + 30, box.y + box.height / 2, { steps: 12 });
  await page.mouse.up();
  await button(page, 'Keep shift').click();

  await expect(page).toHaveURL(appLink('myShifts'));
});

test('My shifts opens offline after a restart, with Cancel disabled', async ({ page, world, openAs }) => {
  const worker = await world.addWorker();
  await world.addBooking(worker, await world.addShift());
  await openAs(worker, appLink('myShifts'));
  await expect(button(page, 'Cancel')).toBeEnabled();

  await blockApi(page);
  await page.reload();

  await expect(shown(page, 'Offline — showing saved shifts')).toBeVisible();
  await expect(button(page, 'Cancel')).toBeDisabled();
});

test('a listed past booking opens offline', async ({ page, world, openAs }) => {
  const worker = await world.addWorker();
  await world.addBooking(worker, await world.addShift({ inHours: -48 }), { status: 'submitted' });
  await openAs(worker, appLink('myShifts'));
  await openTab(page, 'Past');
  await expect(button(page, /Canal Street Depot/)).toBeVisible();

  await blockApi(page);
  await button(page, /Canal Street Depot/).click();

  await expect(shown(page, 'Expected pay')).toBeVisible();
});

test('Add to calendar downloads the booking as an .ics file', async ({ page, world, openAs }) => {
  const worker = await world.addWorker();
  const booking = await world.addBooking(worker, await world.addShift());
  await openAs(worker, `${appLink('myShifts')}?bookedId=${booking.id}`);

  const pendingDownload = page.waitForEvent('download');
  await button(page, 'Add to calendar').click();

  const download = await pendingDownload;
  expect(download.suggestedFilename()).toBe('relevo-2027-01-11.ics');
  expect(await readFile(await download.path(), 'utf8')).toContain(`UID:${booking.id}@relevo`);
});

test('a cancellation in one browser books the waitlisted worker in another', async ({
  page,
  world,
  openAs,
  newDevice,
}) => {
  const holder = await world.addWorker();
  const shift = await world.addShift({ headcount: 1 });
  await world.addBooking(holder, shift);
  await openAs(await world.addWorker(), appLink('shift', shift.id));
  await button(page, 'Join the waitlist').click();
  await expect(page.getByRole('dialog')).toContainText("You're #1 in line");

  const holderPage = await openAs(holder, appLink('myShifts'), await newDevice());
  await button(holderPage, 'Cancel').click();
  await button(holderPage, 'Cancel shift').click();

  await expect(button(page, 'View my booking')).toBeVisible();
});

test('the waitlist can be left from My shifts', async ({ page, world, openAs }) => {
  const worker = await world.addWorker();
  const shift = await world.addShift({ headcount: 1 });
  await world.addBooking(await world.addWorker(), shift);
  await worker.post(`/shifts/${shift.id}/waitlist`);
  await openAs(worker, appLink('myShifts'));
  await expect(shown(page, "You're #1 in line")).toBeVisible();

  await button(page, 'Leave').click();
  await button(page, 'Leave the waitlist').click();

  await expect(shown(page, 'No upcoming shifts')).toBeVisible();
  expect((await worker.get('/waitlist')).body.items).toEqual([]);
});
