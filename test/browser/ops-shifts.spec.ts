import { seedBookedShift } from '../support/booked-shift';
import { chicago } from '../support/seed';
import { button, expect, field, shown, test } from './support/fixtures';
import { goBack, openTab } from './support/navigation';

test('Today counts a late worker as missing when time passes', async ({ page, world, openAs }) => {
  const { ops } = await seedBookedShift(world, { startAt: chicago('2027-01-07 08:55') });
  await openAs(ops);
  await expect(button(page, '1 Late')).toBeVisible();
  world.clock.freezeAt(chicago('2027-01-07 09:26'));
  // Repeats the sweep as its schedule does, in case the socket was still connecting.
  await expect(async () => {
    await world.sweep('signal-transitions');
    await expect(button(page, '1 Missing')).toBeVisible();
  }).toPass();
});

test('the late list updates when the worker checks in', async ({ page, world, openAs }) => {
  const { ops, worker, shift, booking } = await seedBookedShift(world, {
    startAt: chicago('2027-01-07 08:55'),
  });
  await openAs(ops);
  await button(page, '1 Late').click();
  await expect(shown(page, 'Ana Rivera')).toBeVisible();
  await worker.post(`/bookings/${booking.id}/checkin`, { lat: shift.site.lat, lng: shift.site.lng });
  await expect(shown(page, 'Nobody is late')).toBeVisible();
});

test('Back returns to Today from a list that Today opened', async ({ page, world, openAs }) => {
  await openAs(await world.addOps());
  await button(page, 'Failed payouts').click();
  await goBack(page);
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('attendance can be recorded from the roster', async ({ page, world, openAs }) => {
  const { ops, shift } = await seedBookedShift(world, { startAt: chicago('2027-01-07 08:00') });
  await openAs(ops, `/app/ops/shift/${shift.id}`);
  await button(page, 'Record attendance').click();
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('textbox', { name: /reason|why/i }).fill('Her phone has no battery.');
  await dialog.getByRole('button', { name: /attendance/ }).click();
  await expect(shown(page, /^Checked in$/)).toBeVisible();
});

test("an edit does not overwrite a colleague's concurrent edit", async ({ page, world, openAs }) => {
  const { ops, shift, shiftPath } = await seedBookedShift(world);
  await openAs(await world.addOps(), `/app/ops/shift/${shift.id}`);
  await button(page, 'Edit').click();
  await field(page, 'Hourly rate').fill('20');
  await ops.patch(shiftPath, { headcount: 9 });
  await button(page, 'Save changes').click();
  await expect(shown(page, 'A colleague changed this shift')).toBeVisible();

  await button(page, 'Start over from their version').click();
  await expect(field(page, 'Workers needed')).toHaveValue('9');
  await field(page, 'Hourly rate').fill('20');
  await button(page, 'Save changes').click();
  await expect(shown(page, '$150.00 per worker')).toBeVisible();
});

test('a shift can be opened and cancelled by keyboard on a wide screen', async ({ page, world, openAs }) => {
  const { ops } = await seedBookedShift(world);
  await page.setViewportSize({ width: 1280, height: 844 });
  await openAs(ops, '/app/ops/shifts');
  await button(page, /Canal Street Depot/).press('Enter');
  await button(page, 'Cancel shift').press('Enter');
  await field(page, 'Reason').fill('The dock is flooded.');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(shown(page, 'Why it was cancelled')).toBeVisible();
  await expect(shown(page, 'No shifts coming up')).toBeVisible();
});

test('an operations account with a profile can switch to the worker view and back', async ({
  page,
  world,
  openAs,
}) => {
  await openAs(await world.addWorker({ isOps: true }), '/app/ops/more');
  await button(page, 'Switch to worker view').click();
  await openTab(page, 'Profile');
  await button(page, 'Back to operations').click();
  await expect(page.getByRole('tab', { name: 'Timesheets' })).toBeVisible();
});
