import { button, expect, field, shown } from '../browser/support/fixtures';
import { createTimesheet, toShiftDayInstant } from '../support/attendance';
import { chicago } from '../support/seed';
import { scene } from './scene';

scene('operations timesheet list', async ({ page, world, openAs, t, capture }) => {
  await openAs(await world.addOps({ name: 'Dana Cole' }), '/app/ops/timesheets');
  await expect(shown(page, t('opsTimesheets.empty.waiting.title'))).toBeVisible();
  await capture('ops-timesheets-empty');

  await createTimesheet(world, {
    worker: { name: 'Guadalupe Hernández-Villaseñor' },
    shift: { roleId: 'bartender', rateCents: 2600, startAt: chicago('2027-01-05 18:00') },
    booking: { autoSubmitted: true, checkInAt: chicago('2027-01-05 18:14') },
  });
  await createTimesheet(world, { booking: { checkInAt: toShiftDayInstant('08:56') } });
  await createTimesheet(world, { worker: { name: 'Marcus Bell' }, shift: { roleId: 'cleaner' } });
  await createTimesheet(world, { worker: { name: 'Mei Chen' }, booking: { status: 'approved' } });
  await page.reload();
  await page.setViewportSize({ width: 1280, height: 844 });
  await expect(shown(page, t('opsTimesheets.noSelection.title'))).toBeVisible();
  await button(page, /Guadalupe/).click();
  await expect(field(page, t('opsTimesheets.approval.hours'))).toBeVisible();
  await capture('ops-timesheets');

  await button(page, t('opsTimesheets.bulk.action', { count: 2 })).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('radio', { name: t('attendance.stars', { count: 4 }) }).click();
  await capture('ops-timesheets-bulk');
});

scene('operations timesheet detail', async ({ page, world, openAs, t, capture }) => {
  const { ops, booking, path } = await createTimesheet(world, {
    booking: { checkInAt: toShiftDayInstant('09:12'), checkOutAt: toShiftDayInstant('17:25') },
  });
  await openAs(ops, `/app/ops/timesheet/${booking.id}`);
  await page.getByRole('radio', { name: t('attendance.stars', { count: 5 }) }).click();
  await capture('ops-timesheet');

  await field(page, t('opsTimesheets.approval.hours')).fill('6,5');
  await button(page, t('opsTimesheets.approval.actionWithAmount', { amount: '$117.00' })).click();
  await button(page, t('opsTimesheets.noShow.action')).scrollIntoViewIfNeeded();
  await capture('ops-timesheet-reason-required');

  await ops.post(`${path}/approve`, { minutes: 463, rating: 5 });
  await expect(shown(page, t('attendance.timeline.step.approval'))).toBeVisible();
  await capture('ops-timesheet-approved');

  const unattended = await createTimesheet(world, {
    worker: { name: 'Marcus Bell' },
    booking: { status: 'booked' },
  });
  await page.goto(`/app/ops/timesheet/${unattended.booking.id}`);
  await expect(button(page, t('opsTimesheets.record.action'))).toBeVisible();
  await capture('ops-timesheet-no-check-in');

  await button(page, t('opsTimesheets.record.action')).click();
  await capture('ops-timesheet-record-dialog');
  await button(page, t('common.close')).click();
  await button(page, t('opsTimesheets.noShow.action')).click();
  await capture('ops-timesheet-no-show-dialog');
});
