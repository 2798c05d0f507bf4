import { button, expect, field, shown } from '../browser/support/fixtures';
import { addFeedShifts, getPointFromHome, postShift } from '../support/feed-data';
import { scene } from './scene';

scene('browsing the feed', async ({ page, world, openAs, t, capture }) => {
  const { depot, cleaner } = await addFeedShifts(world);
  const worker = await world.addWorker();
  await world.addBooking(worker, cleaner);
  await openAs(worker);
  await expect(shown(page, t('shift.availability.booked'))).toBeVisible();
  await capture('feed');

  await postShift(await world.addOps(), depot.id, {
    date: '2027-01-08',
    start: '11:00',
    roleId: 'general_labor',
  });
  const newShiftsButton = button(page, t('feed.newShifts', { count: 1 }));
  await expect(newShiftsButton).toBeVisible();
  await capture('feed-new-shifts');
  await newShiftsButton.click();
  await expect(newShiftsButton).toBeHidden();

  await button(page, t('feed.filters.title')).click();
  await field(page, t('feed.filters.from')).fill('2027-01-08');
  await page.getByRole('checkbox', { name: '$20+' }).click();
  await expect(button(page, t('feed.filters.applyWithCount', { count: 2 }))).toBeVisible();
  await capture('feed-filters');
  await button(page, t('common.close')).click();

  await page.context().setOffline(true);
  await expect(shown(page, t('common.offlineSaved'))).toBeVisible();
  await capture('feed-offline');
});

scene('feed without shifts', async ({ page, world, openAs, t, capture }) => {
  await world.addShift({ site: await world.addSite(getPointFromHome(27)) });
  await page.route(`${world.url}/shifts{,/day-counts}`, () => undefined);
  await openAs(await world.addWorker());
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('feed-loading');

  const error = { code: 'internal', message: t('common.error.unexpected') };
  await page.route(`${world.url}/shifts{,/day-counts}`, (route) =>
    route.fulfill({ status: 500, json: error }),
  );
  await page.reload();
  await expect(shown(page, t('common.error.title'))).toBeVisible();
  await capture('feed-error');

  await page.unrouteAll();
  await button(page, t('common.retry')).click();
  await expect(shown(page, t('feed.empty.moreWithin', { count: 1, radiusKm: 30 }))).toBeVisible();
  await capture('feed-empty');

  await button(page, t('feed.empty.widenRadius', { radiusKm: 30 })).click();
  await expect(shown(page, 'Canal Street Depot')).toBeVisible();
  await page.getByRole('checkbox', { name: t('common.industry.facilities') }).click();
  await expect(shown(page, t('feed.noMatch.body', { count: 1 }))).toBeVisible();
  await capture('feed-no-match');
});

scene('feed before verification', async ({ page, world, openAs, t, capture }) => {
  await addFeedShifts(world);
  const worker = await world.addWorker({ roles: [] });
  await openAs(worker);
  await expect(shown(page, t('feed.verification.suggestions'))).toBeVisible();
  await capture('feed-unverified');

  await world.db
    .insertInto('verifications')
    .values({ userId: worker.id, roleId: 'cleaner', status: 'pending', updatedAt: world.clock.now() })
    .execute();
  await page.reload();
  await expect(shown(page, t('feed.verification.pending.title'))).toBeVisible();
  await capture('feed-pending');

  await world.db.updateTable('verifications').set({ status: 'rejected', reason: 'Unreadable ID' }).execute();
  await page.reload();
  await expect(shown(page, t('feed.verification.rejected.title'))).toBeVisible();
  await capture('feed-rejected');
});

scene('my week', async ({ page, world, openAs, t, capture }) => {
  await openAs(await world.addWorker());
  await page.getByRole('checkbox', { name: t('feed.fitsWeek') }).click();
  await button(page, t('feed.myWeek.part.morning')).click();
  await button(page, /^(Sat|Sáb)/).click();
  await capture('my-week');
});

scene('shift detail', async ({ page, world, openAs, t, capture }) => {
  const { depot, picker } = await addFeedShifts(world);
  const lockedShift = await world.addShift({ site: depot, minTier: 'trusted', rateCents: 2450, breakMin: 0 });
  await openAs(await world.addWorker(), `/app/shift/${picker.id}`);
  await expect(shown(page, t('shift.otherDays'))).toBeVisible();
  await capture('shift');

  await button(page, '$142.50').scrollIntoViewIfNeeded();
  await capture('shift-other-days');

  await page.goto(`/app/shift/${lockedShift.id}`);
  await expect(shown(page, t('shift.pay.title'))).toBeVisible();
  await capture('shift-tier-locked');

  await page.goto('/app/shift/unknown');
  await expect(shown(page, t('shift.notFound.title'))).toBeVisible();
  await capture('shift-not-found');
});
