import { createTimesheet } from '../support/attendance';
import { seedBookedShift } from '../support/booked-shift';
import { button, expect, field, test } from './support/fixtures';
import { openTab } from './support/navigation';
import { WIDE_VIEWPORT } from './support/ops-actions';

const ROW_SWITCH_CASES = [
  { answer: 'Keep editing', expectedHours: '8:15' },
  { answer: 'Leave', expectedHours: '7:30' },
];

for (const { answer, expectedHours } of ROW_SWITCH_CASES) {
  test(`"${answer}" after choosing another timesheet shows ${expectedHours} hours`, async ({
    page,
    world,
    openAs,
  }) => {
    const { ops } = await createTimesheet(world);
    await createTimesheet(world, { worker: { name: 'Marcus Bell' } });
    await page.setViewportSize(WIDE_VIEWPORT);
    await openAs(ops, '/app/ops/timesheets');
    await button(page, /Ana Rivera/).click();
    await field(page, 'Hours to pay').fill('8:15');
    await button(page, /Marcus Bell/).click();
    await button(page, answer).click();
    await expect(field(page, 'Hours to pay')).toHaveValue(expectedHours);
  });
}

test('Escape does not discard a typed message', async ({ page, world, openAs }) => {
  const { ops, shift } = await seedBookedShift(world);
  await openAs(ops, `/app/ops/shift/${shift.id}`);
  await button(page, 'Message everyone').click();
  await field(page, 'Message').fill('Use the north gate.');
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Message')).toHaveValue('Use the north gate.');
});

test('a sheet with a typed reason closes after confirmation', async ({ page, world, openAs }) => {
  const { ops, booking } = await createTimesheet(world, { booking: { status: 'booked' } });
  await openAs(ops, `/app/ops/timesheet/${booking.id}`);
  await button(page, 'Record attendance').click();
  await field(page, 'Reason').fill('Phone died');
  await button(page, 'Close').click();
  await button(page, 'Leave').click();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the side rail leaves a started posting form after confirmation', async ({ page, world, openAs }) => {
  await page.setViewportSize(WIDE_VIEWPORT);
  await openAs(await world.addOps(), '/app/ops/post');
  await field(page, 'Hourly rate').fill('18');
  await openTab(page, 'Timesheets');
  await button(page, 'Leave').click();
  await expect(page.getByRole('heading', { name: 'Timesheets' })).toBeVisible();
});
