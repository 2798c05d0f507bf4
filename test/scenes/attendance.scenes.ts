import { button, expect, shown } from '../browser/support/fixtures';
import { denyLocation, grantLocation, stallNextLocationRequest } from '../browser/support/geolocation';
import { createDayBooking, createTimesheet, offsetNorth, toShiftDayInstant } from '../support/attendance';
import { chicago } from '../support/seed';
import { scene } from './scene';

scene('check-in and check-out', async ({ page, world, openAs, t, capture }) => {
  world.clock.jumpTo(toShiftDayInstant('08:20'));
  const { worker, shift, booking } = await createDayBooking(world);
  const checkInButton = page.getByRole('button', { name: t('attendance.checkIn.action'), exact: true });
  await page.clock.install();
  await openAs(worker, `/app/booking/${booking.id}/check-in`);
  await expect(checkInButton).toBeEnabled();
  await capture('active-shift');

  await page.context().setOffline(true);
  await expect(shown(page, t('attendance.checkIn.offline'))).toBeVisible();
  await capture('active-shift-offline');
  await page.context().setOffline(false);
  await expect(checkInButton).toBeEnabled();

  await denyLocation(page);
  await expect(checkInButton).toBeDisabled();
  await capture('active-shift-denied');

  await grantLocation(page, offsetNorth(shift.site, 2000), 1400);
  await stallNextLocationRequest(page);
  await checkInButton.click();
  await expect(shown(page, t('attendance.location.pending.title'))).toBeVisible();
  await page.clock.fastForward(15_000);
  await expect(shown(page, t('attendance.location.timeout.title'))).toBeVisible();
  await capture('active-shift-timeout');

  await checkInButton.click();
  await expect(shown(page, t('attendance.location.poorAccuracy'))).toBeVisible();
  await capture('active-shift-too-far');

  await grantLocation(page, offsetNorth(shift.site, 42));
  await checkInButton.click();
  await expect(shown(page, t('attendance.location.inRange'))).toBeVisible();
  await capture('active-shift-too-early');

  world.clock.jumpTo(toShiftDayInstant('08:56'));
  await checkInButton.click();
  await expect(shown(page, t('attendance.checkIn.success'))).toBeVisible();
  await capture('active-shift-checked-in');

  world.clock.jumpTo(toShiftDayInstant('12:20'));
  await page.goto('/app/my-shifts');
  await expect(page.getByRole('timer')).toHaveText(/^03:2/);
  await capture('current-shift-card');
  await button(page, t('attendance.checkOut.action')).click();
  await capture('check-out-dialog');

  await page.route('**/checkout', (route) => route.abort(), { times: 1 });
  await button(page, t('attendance.checkOut.confirm')).click();
  await expect(shown(page, t('common.error.unreachable'))).toBeVisible();
  await capture('check-out-error');

  world.clock.jumpTo(toShiftDayInstant('17:25'));
  await button(page, t('common.retry')).click();
  await expect(shown(page, t('attendance.timesheet.submittedTitle'))).toBeVisible();
  await capture('timesheet-summary');
});

scene('booking detail', async ({ page, world, openAs, t, capture }) => {
  const { worker, ops, booking, path } = await createTimesheet(world);
  await ops.post(`${path}/approve`, {
    minutes: 420,
    rating: 4,
    reason: 'The line stopped for a second break.',
  });
  const [payout] = (await ops.post('/ops/payouts')).body.items;
  await ops.post(`/ops/payouts/${payout.id}/outcome`, { status: 'paid' });
  await openAs(worker, `/app/booking/${booking.id}`);
  await expect(shown(page, t('attendance.pay.paid'))).toBeVisible();
  await expect(shown(page, t('shift.facts.checkInOpens', { time: '' }))).toBeHidden();
  await capture('booking-paid');

  const variants = [
    { name: 'upcoming', date: '2027-01-11', status: 'booked', text: t('shift.pay.title') },
    { name: 'missed', date: '2027-01-06', status: 'booked', text: t('attendance.notice.missed') },
    { name: 'no-show', date: '2027-01-05', status: 'no_show', text: t('attendance.notice.noShow') },
    { name: 'cancelled', date: '2027-01-12', status: 'cancelled', text: t('attendance.cancelCause.worker') },
  ] as const;
  for (const { name, date, status, text } of variants) {
    const shift = await world.addShift({ startAt: chicago(`${date} 09:00`) });
    const { id } = await world.addBooking(worker, shift, { status });
    await page.goto(`/app/booking/${id}`);
    await expect(shown(page, text)).toBeVisible();
    await capture(`booking-${name}`);
  }

  await world.addBooking(worker, await world.addShift({ roleId: 'server', inHours: 1, hours: 4 }));
  await page.goto('/app/my-shifts');
  await expect(button(page, t('attendance.checkIn.action'))).toBeVisible();
  await capture('check-in-card');
  await page.getByRole('tab', { name: t('bookings.list.past') }).click();
  await expect(shown(page, t('attendance.status.paid'))).toBeVisible();
  await capture('past-booking-cards');

  await page.goto('/app/booking/unknown');
  await expect(shown(page, t('common.error.notFound'))).toBeVisible();
  await capture('booking-not-found');
});
