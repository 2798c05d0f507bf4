import { createDayBooking, createTimesheet, offsetNorth, toShiftDayInstant } from '../support/attendance';
import { button, expect, shown, test } from './support/fixtures';
import { denyLocation, grantLocation, stallNextLocationRequest } from './support/geolocation';
import { blockApi } from './support/network';

const MY_SHIFTS_PATH = '/app/my-shifts';

test('acceptance 8: a worker 2 km from the site is told to move closer', async ({ page, world, openAs }) => {
  const { worker, shift, booking } = await createDayBooking(world);
  await grantLocation(page, offsetNorth(shift.site, 2000));
  await openAs(worker, MY_SHIFTS_PATH);
  await button(page, /^Check in$/).click();

  await expect(shown(page, 'Move closer to the site to check in.')).toBeVisible();
  await expect(shown(page, '2.0 km')).toBeVisible();
  expect((await worker.get(`/bookings/${booking.id}`)).body.status).toBe('booked');
});

test('denied location permission disables Check in until it is granted', async ({ page, world, openAs }) => {
  const { worker, shift, booking } = await createDayBooking(world);
  await denyLocation(page);
  await openAs(worker, `/app/booking/${booking.id}/check-in`);
  await expect(shown(page, 'Location is off for Relevo')).toBeVisible();
  await expect(button(page, 'Open settings')).toBeVisible();
  await expect(button(page, /^Check in$/)).toBeDisabled();

  await grantLocation(page, shift.site);
  await button(page, /^Check in$/).click();
  await expect(shown(page, "You're checked in")).toBeVisible();
});

test('a position request that never completes offers a retry after 15 s', async ({ page, world, openAs }) => {
  const { worker, shift } = await createDayBooking(world);
  await page.clock.install();
  await grantLocation(page, shift.site);
  await openAs(worker, MY_SHIFTS_PATH);
  await stallNextLocationRequest(page);
  await button(page, /^Check in$/).click();
  await expect(shown(page, 'Checking your location')).toBeVisible();

  await page.clock.fastForward(15_000);
  await button(page, 'Try again').click();
  await expect(shown(page, "You're checked in")).toBeVisible();
});

test('offline, a saved booking opens after a restart with Check in disabled', async ({
  page,
  world,
  openAs,
}) => {
  const { worker, booking } = await createDayBooking(world);
  await openAs(worker, MY_SHIFTS_PATH);
  await expect(button(page, /^Check in$/)).toBeEnabled();

  await blockApi(page);
  await page.goto(`/app/booking/${booking.id}`);
  await expect(shown(page, 'Loading dock B, on the river side')).toBeVisible();
  await button(page, 'Go to check-in').click();
  await expect(button(page, /^Check in$/)).toBeDisabled();
});

test('check-out leads to the timesheet summary with the expected pay', async ({ page, world, openAs }) => {
  world.clock.freezeAt(toShiftDayInstant('16:00'));
  const { worker } = await createDayBooking(world, { booking: { status: 'checked_in' } });
  await openAs(worker, MY_SHIFTS_PATH);
  await button(page, /^Check out$/).click();
  await button(page, 'Yes, check out').click();

  await expect(shown(page, 'Your hours are in')).toBeVisible();
  await expect(shown(page, '$117.00')).toBeVisible();
});

test('a failed check-out leaves the worker on shift', async ({ page, world, openAs }) => {
  const { worker, booking } = await createDayBooking(world, { booking: { status: 'checked_in' } });
  await page.route('**/checkout', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal', message: 'Server error.' } }),
  );
  await openAs(worker, `/app/booking/${booking.id}/check-in`);
  await button(page, /^Check out$/).click();
  await button(page, 'Yes, check out').click();
  await expect(shown(page, "Your check-out wasn't confirmed. Server error.")).toBeVisible();

  await button(page, 'Keep working').click();
  await expect(page.getByRole('timer')).toBeVisible();
});

test('a past booking shows changed hours with the reason', async ({ page, world, openAs }) => {
  const { worker, ops, path } = await createTimesheet(world);
  await ops.post(`${path}/approve`, { minutes: 420, rating: 4, reason: 'Second break' });
  await openAs(worker, MY_SHIFTS_PATH);
  await page.getByRole('tab', { name: 'Past' }).click();
  await button(page, /Hours changed to 7\sh/).click();

  await expect(shown(page, 'Changed from the 7 h 30 min clocked')).toBeVisible();
  await expect(shown(page, 'Reason: Second break')).toBeVisible();
});
