import { createTimesheet, toShiftDayInstant } from '../support/attendance';
import { button, expect, field, shown, test } from './support/fixtures';

const LIST_PATH = '/app/ops/timesheets';

test('one tap adds the time past the end to the approved hours', async ({ page, world, openAs }) => {
  const { ops, path } = await createTimesheet(world, { booking: { checkOutAt: toShiftDayInstant('17:20') } });
  await openAs(ops, LIST_PATH);
  await button(page, /Ana Rivera/).click();
  await page.getByRole('checkbox', { name: /Add 20\smin past the end/ }).click();
  await page.getByRole('radio', { name: '5 stars' }).click();
  await button(page, 'Approve · $141.00').click();

  await expect(shown(page, 'All caught up')).toBeVisible();
  expect((await ops.get(path)).body).toMatchObject({ approvedMinutes: 470, rating: 5 });
});

test('hours typed with a decimal comma are approved with their reason', async ({ page, world, openAs }) => {
  const { ops, path } = await createTimesheet(world);
  await openAs(ops, LIST_PATH);
  await button(page, /Ana Rivera/).click();
  await field(page, 'Hours to pay').fill('6,5');
  await field(page, 'Reason').fill('Left early');
  await page.getByRole('radio', { name: '3 stars' }).click();
  await button(page, 'Approve · $117.00').click();

  await expect(shown(page, 'All caught up')).toBeVisible();
  expect((await ops.get(path)).body).toMatchObject({ approvedMinutes: 390, approvalReason: 'Left early' });
});

test('bulk approval leaves flagged and deselected timesheets waiting', async ({ page, world, openAs }) => {
  const { ops, booking } = await createTimesheet(world);
  await createTimesheet(world, { worker: { name: 'Marcus Bell' } });
  await createTimesheet(world, { worker: { name: 'Mei Chen' }, booking: { autoSubmitted: true } });
  await openAs(ops, LIST_PATH);
  await button(page, 'Approve 2 with no flags').click();
  await page.getByRole('checkbox', { name: /Marcus Bell/ }).click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await button(page, 'Approve 1 timesheet').click();

  await expect(shown(page, '1 timesheet approved.')).toBeVisible();
  expect((await ops.get('/ops/timesheets?tab=settled')).body.items).toMatchObject([
    { id: booking.id, rating: 4 },
  ]);
});

test('recorded attendance makes a missed check-in approvable in the detail pane', async ({
  page,
  world,
  openAs,
}) => {
  const { ops } = await createTimesheet(world, { booking: { status: 'booked' } });
  await page.setViewportSize({ width: 1280, height: 844 });
  await openAs(ops, LIST_PATH);
  await button(page, /Never checked in/).click();
  await button(page, 'Record attendance').click();
  await field(page, 'Check-in time').fill('10:00');
  await field(page, 'Reason').fill('Phone died');
  await button(page, 'Save attendance').click();

  await expect(button(page, 'Approve · $117.00')).toBeVisible();
});

test("a no-show reaches the worker's open booking screen", async ({ page, world, openAs, newDevice }) => {
  const { ops, worker, booking } = await createTimesheet(world, { booking: { status: 'booked' } });
  const workerPage = await openAs(worker, `/app/booking/${booking.id}`, await newDevice());
  await expect(shown(workerPage, 'This shift ended without a check-in.')).toBeVisible();
  await openAs(ops, `/app/ops/timesheet/${booking.id}`);
  await button(page, 'Mark no-show').click();
  await button(page, 'Yes, mark no-show').click();

  await expect(shown(workerPage, 'Our team marked you as absent from this shift.')).toBeVisible();
});
