import { appLink } from '@relevo/domain/links';
import { dropBookingResponse, getBookButton } from '../browser/support/booking';
import { button, expect, shown } from '../browser/support/fixtures';
import { blockApi } from '../browser/support/network';
import { chicago } from '../support/seed';
import { scene } from './scene';

scene('booking a shift', async ({ page, world, openAs, t, capture }) => {
  const worker = await world.addWorker();
  const site = await world.addSite({ name: "O'Hare Cargo Center", lat: 41.98, lng: -87.9 });
  const earlierShift = await world.addShift({
    site,
    roleId: 'cleaner',
    startAt: chicago('2027-01-11 04:30'),
    hours: 4,
  });
  await world.addBooking(worker, earlierShift);
  const shift = await world.addShift({ startAt: chicago('2027-01-11 09:00') });
  await openAs(worker, appLink('shift', shift.id));
  await expect(shown(page, /O'Hare Cargo Center/)).toBeVisible();
  await capture('book-travel-warning');

  await blockApi(page);
  await dropBookingResponse(page);
  await getBookButton(page).click();
  await expect(shown(page, t('bookings.book.unconfirmedTitle'))).toBeVisible();
  await capture('book-unconfirmed');

  await page.unrouteAll();
  await expect(shown(page, t('bookings.confirmation.title'))).toBeVisible();
  await expect(shown(page, t('bookings.book.recovered', { site: shift.site.name }))).toBeHidden();
  await capture('book-confirmation');

  await page.goto(appLink('shift', shift.id));
  await expect(button(page, t('bookings.book.viewBooking'))).toBeVisible();
  await capture('book-held');
});

scene('a full shift and its waitlist', async ({ page, world, openAs, t, capture }) => {
  const shift = await world.addShift({ headcount: 1 });
  await world.addBooking(await world.addWorker(), shift);
  const coldStorage = await world.addSite({ name: 'Pilsen Cold Storage', lat: 41.85, lng: -87.66 });
  const freightYard = await world.addSite({ name: 'Ashland Freight', lat: 41.84, lng: -87.665 });
  await world.addShift({ site: coldStorage, inHours: 95, rateCents: 1900 });
  await world.addShift({ site: freightYard, inHours: 97, rateCents: 2100, roleId: 'material_handler' });
  await openAs(await world.addWorker(), appLink('shift', shift.id));
  await expect(shown(page, t('bookings.filled.sameDay'))).toBeVisible();
  await capture('just-filled');

  await button(page, t('common.close')).click();
  await capture('just-filled-footer');

  await button(page, t('bookings.filled.showOptions')).click();
  await button(page, t('bookings.waitlist.join')).click();
  await expect(page.getByRole('dialog')).toContainText(t('bookings.waitlist.position', { position: 1 }));
  await button(page, t('common.close')).click();
  await capture('waitlist-joined');

  await button(page, t('bookings.waitlist.leave')).click();
  await expect(shown(page, t('bookings.waitlist.leaveTitle'))).toBeVisible();
  await capture('waitlist-leave');
});
