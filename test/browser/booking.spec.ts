import type { Route } from '@playwright/test';
import { appLink } from '@relevo/domain/links';
import { findBookedUserIds } from '../support/booking-assertions';
import { chicago } from '../support/seed';
import { dropBookingResponse, getBookButton } from './support/booking';
import { button, expect, shown, test } from './support/fixtures';
import { blockApi } from './support/network';

const CONFIRMATION = "You're booked!";

test('a booking takes two taps from the feed', async ({ page, world, openAs }) => {
  const worker = await world.addWorker();
  const shift = await world.addShift();
  await openAs(worker);

  await button(page, /Canal Street Depot/).click();
  await getBookButton(page).click();

  await expect(shown(page, CONFIRMATION)).toBeVisible();
  await expect(shown(page, '1 booked · $135.00 estimated')).toBeVisible();
  expect(await findBookedUserIds(world.db, shift.id)).toEqual([worker.id]);
});

test('acceptance 5: of two workers booking the last spot, exactly one succeeds', async ({
  page,
  world,
  openAs,
  newDevice,
}) => {
  const shift = await world.addShift({ headcount: 1 });
  const pages = [page, await newDevice()];
  const interceptedRoutes: Route[] = [];
  for (const workerPage of pages) {
    await workerPage.route('**/shifts/*/book', (route) => void interceptedRoutes.push(route));
    await openAs(await world.addWorker(), appLink('shift', shift.id), workerPage);
    await getBookButton(workerPage).click();
  }

  await expect.poll(() => interceptedRoutes.length).toBe(2);
  await Promise.all(interceptedRoutes.map((route) => route.continue()));

  const outcomes = await Promise.all(
    pages.map((workerPage) =>
      shown(workerPage, CONFIRMATION)
        .or(workerPage.getByRole('dialog').getByRole('heading').first())
        .textContent(),
    ),
  );
  expect(outcomes.sort()).toEqual(['This shift was just filled', CONFIRMATION]);
  expect(await findBookedUserIds(world.db, shift.id)).toHaveLength(1);
});

test('acceptance 6: an overlapping shift cannot be booked', async ({ page, world, openAs }) => {
  const worker = await world.addWorker();
  const site = await world.addSite({ name: 'Harbor Hall' });
  await world.addBooking(
    worker,
    await world.addShift({ site, startAt: chicago('2027-01-11 10:00'), hours: 4 }),
  );
  const shift = await world.addShift({ startAt: chicago('2027-01-11 13:00'), hours: 5 });

  await openAs(worker, appLink('shift', shift.id));

  await expect(shown(page, /This overlaps your shift at Harbor Hall/)).toBeVisible();
  await expect(getBookButton(page)).toBeDisabled();
});

test('a shift that fills while open offers a similar shift that can be booked', async ({
  page,
  world,
  openAs,
}) => {
  const worker = await world.addWorker();
  const otherWorker = await world.addWorker();
  const shift = await world.addShift({ headcount: 1 });
  const similarShift = await world.addShift({ site: await world.addSite({ name: 'Ashland Freight' }) });
  await openAs(worker, appLink('shift', shift.id));
  await expect(getBookButton(page)).toBeEnabled();

  await otherWorker.post(`/shifts/${shift.id}/book`);
  const sheet = page.getByRole('dialog', { name: 'This shift was just filled' });
  await sheet.getByRole('button', { name: /Ashland Freight/ }).click();
  await getBookButton(page).click();

  await expect(shown(page, CONFIRMATION)).toBeVisible();
  expect(await findBookedUserIds(world.db, similarShift.id)).toEqual([worker.id]);
});

test('a short travel gap warns without blocking', async ({ page, world, openAs }) => {
  const worker = await world.addWorker();
  const site = await world.addSite({ name: 'Airport Cargo', lat: 41.98, lng: -87.9 });
  await world.addBooking(
    worker,
    await world.addShift({ site, startAt: chicago('2027-01-11 06:00'), hours: 4 }),
  );
  const shift = await world.addShift({ startAt: chicago('2027-01-11 10:30') });

  await openAs(worker, appLink('shift', shift.id));

  await expect(shown(page, /Airport Cargo, .* away, ends only 30\smin before/)).toBeVisible();
  await expect(getBookButton(page)).toBeEnabled();
});

test('a dropped response for the last spot still ends in a confirmation', async ({ page, world, openAs }) => {
  const worker = await world.addWorker();
  const shift = await world.addShift({ headcount: 1 });
  await openAs(worker, appLink('shift', shift.id));
  await dropBookingResponse(page);

  await getBookButton(page).click();

  await expect(shown(page, /your booking at Canal Street Depot went through/)).toBeVisible();
  await expect(shown(page, CONFIRMATION)).toBeVisible();
  expect(await findBookedUserIds(world.db, shift.id)).toEqual([worker.id]);
});

test('a booking left unconfirmed by an outage is confirmed after a restart', async ({
  page,
  world,
  openAs,
}) => {
  const shift = await world.addShift({ headcount: 1 });
  await openAs(await world.addWorker(), appLink('shift', shift.id));
  await expect(getBookButton(page)).toBeEnabled();
  await page.waitForLoadState('networkidle');
  await blockApi(page);
  await dropBookingResponse(page);
  await getBookButton(page).click();
  await expect(shown(page, 'Checking your booking')).toBeVisible();

  await page.reload();
  await expect(shown(page, 'Checking your booking')).toBeVisible();
  await page.unrouteAll();

  await expect(shown(page, CONFIRMATION)).toBeVisible();
});

test('a request that never reached the server is reported as not booked', async ({ page, world, openAs }) => {
  const shift = await world.addShift();
  await openAs(await world.addWorker(), appLink('shift', shift.id));
  await page.route('**/shifts/*/book', (route) => route.abort());

  await getBookButton(page).click();

  await expect(shown(page, /your booking at Canal Street Depot didn't go through/)).toBeVisible();
  await expect(getBookButton(page)).toBeEnabled();
});
