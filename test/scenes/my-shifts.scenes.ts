import type { Route } from '@playwright/test';
import { appLink } from '@relevo/domain/links';
import { button, expect, shown } from '../browser/support/fixtures';
import { blockApi } from '../browser/support/network';
import { scene } from './scene';

scene('My shifts with bookings', async ({ page, world, openAs, t, capture }) => {
  const worker = await world.addWorker({ tier: 'trusted' });
  const site = await world.addSite({ name: 'Harbor Hall', lat: 41.93, lng: -87.63 });
  await world.addBooking(worker, await world.addShift({ inHours: -3 }), { status: 'checked_in' });
  await world.addBooking(
    worker,
    await world.addShift({ site, roleId: 'server', inHours: 22, hours: 6, rateCents: 2200 }),
  );
  await world.addBooking(worker, await world.addShift({ inHours: 120 }), { freeCancel: true });
  await world.addBooking(worker, await world.addShift({ inHours: -48 }), { status: 'approved' });
  await world.addBooking(worker, await world.addShift({ site, roleId: 'server', inHours: -72 }), {
    status: 'cancelled',
  });
  const fullShift = await world.addShift({
    site,
    roleId: 'bartender',
    inHours: 57,
    headcount: 1,
    rateCents: 2600,
  });
  await world.addBooking(await world.addWorker(), fullShift);
  const reopenedShift = await world.addShift({ site, roleId: 'event_staff', inHours: 32, hours: 5 });
  for (const { id: shiftId } of [fullShift, reopenedShift]) {
    await world.db
      .insertInto('waitlistEntries')
      .values({ shiftId, userId: worker.id, joinedAt: world.clock.now() })
      .execute();
  }
  await openAs(worker, appLink('myShifts'));
  const waitlistPosition = shown(page, t('bookings.waitlist.position', { position: 1 }));
  await expect(waitlistPosition).toBeVisible();
  await capture('my-shifts');

  await button(page, t('common.cancel')).first().click();
  await expect(shown(page, t('bookings.cancel.late'))).toBeVisible();
  await capture('cancel-late');
  await button(page, t('bookings.cancel.keep')).click();

  await button(page, t('common.cancel')).last().click();
  await expect(shown(page, t('bookings.cancel.title'))).toBeVisible();
  await capture('cancel-free');
  await button(page, t('bookings.cancel.keep')).click();

  await waitlistPosition.scrollIntoViewIfNeeded();
  await capture('my-shifts-waitlist');

  await page.getByRole('tab', { name: t('bookings.list.past') }).click();
  await expect(button(page, /Harbor Hall/)).toBeVisible();
  await capture('my-shifts-past');

  await blockApi(page);
  await page.reload();
  await expect(shown(page, t('common.offlineSaved'))).toBeVisible();
  await capture('my-shifts-offline');
});

scene('My shifts without bookings', async ({ page, world, openAs, t, capture }) => {
  const interceptedRoutes: Route[] = [];
  await page.route('**/bookings?*', (route) => void interceptedRoutes.push(route));
  await openAs(await world.addWorker(), appLink('myShifts'));
  await expect.poll(() => interceptedRoutes.length).toBe(1);
  await capture('my-shifts-loading');

  await interceptedRoutes[0].fulfill({
    status: 500,
    json: { code: 'internal', message: t('common.error.unexpected') },
  });
  await expect(shown(page, t('common.error.title'))).toBeVisible();
  await capture('my-shifts-error');

  await page.unrouteAll();
  await button(page, t('common.retry')).click();
  await expect(shown(page, t('bookings.list.upcomingEmptyTitle'))).toBeVisible();
  await capture('my-shifts-empty');

  await page.getByRole('tab', { name: t('bookings.list.past') }).click();
  await expect(shown(page, t('bookings.list.pastEmptyTitle'))).toBeVisible();
  await capture('my-shifts-past-empty');
});
