import { createNotices, VERIFIED_EVENT } from '../support/notices';
import { button, expect, shown, test } from './support/fixtures';

test('a new notice appears on the bell and opens its booking', async ({ page, world, openAs }) => {
  const worker = await world.addWorker();
  const shift = await world.addShift();
  await openAs(worker, '/app/profile');
  await expect(shown(page, 'No shifts near you are reserved')).toBeVisible();
  const { body: booking } = await worker.post(`/shifts/${shift.id}/book`);
  await button(page, 'Notifications, 1 unread').click();
  await button(page, "You're booked").click();
  await expect(page).toHaveURL(`/app/booking/${booking.id}`);
});

test('a notice that links to a tab closes the inbox and becomes read', async ({ page, world, openAs }) => {
  const worker = await world.addWorker();
  await createNotices(world, worker);
  await openAs(worker, '/app/profile');
  await button(page, 'Notifications, 1 unread').click();
  await button(page, "You're verified").click();
  await expect(page).toHaveURL('/app/shifts');
  await expect(page.getByText("You're verified: Cleaner")).toHaveCount(0);
  await expect(button(page, /^Notifications$/)).toBeVisible();
});

test('marking all as read empties the Unread filter', async ({ page, world, openAs }) => {
  const worker = await world.addWorker();
  await createNotices(world, worker, [VERIFIED_EVENT, VERIFIED_EVENT]);
  await openAs(worker, '/app/notifications');
  await page.getByRole('checkbox', { name: 'Unread (2)' }).click();
  await button(page, 'Mark all read').click();
  await expect(shown(page, "You're all caught up")).toBeVisible();
});

test('switching language in Profile translates notices that were already loaded', async ({
  page,
  world,
  openAs,
}) => {
  const worker = await world.addWorker();
  await createNotices(world, worker);
  await openAs(worker, '/app/profile');
  await button(page, 'Notifications').click();
  await expect(shown(page, "You're verified: Cleaner")).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await button(page, 'Notificaciones').click();
  await expect(shown(page, 'Verificación aprobada: Limpieza')).toBeVisible();
});
