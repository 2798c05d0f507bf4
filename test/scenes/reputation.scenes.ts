import type { Route } from '@playwright/test';
import { labelOf } from '@relevo/domain/shift-label';
import { button, expect, field, shown } from '../browser/support/fixtures';
import { createNotices } from '../support/notices';
import { createApprovedBooking, createNoShow } from '../support/reviews';
import { chicago } from '../support/seed';
import { scene } from './scene';

scene('the profile and notices', async ({ page, world, openAs, t, capture }) => {
  const worker = await world.addWorker({
    tier: 'trusted',
    completedCount: 12,
    ratingSum: 24,
    reliability: 94,
  });
  const shift = await world.addShift({ minTier: 'top', rateCents: 3100 });
  await openAs(worker, '/app/profile');
  await expect(shown(page, '$31/h')).toBeVisible();
  await capture('profile');
  await button(page, t('signIn.signOut.action')).scrollIntoViewIfNeeded();
  await capture('profile-account');

  const pendingRoutes: Route[] = [];
  await page.route('**/notices?*', (route) => void pendingRoutes.push(route));
  await button(page, t('common.notices')).click();
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await capture('notices-loading');
  const message = t('common.error.unexpected');
  await pendingRoutes[0].fulfill({ status: 500, json: { code: 'internal', message } });
  await page.unroute('**/notices?*');
  await expect(shown(page, message)).toBeVisible();
  await capture('notices-error');

  await button(page, t('common.retry')).click();
  await expect(shown(page, t('notices.empty.title'))).toBeVisible();
  await capture('notices-empty');

  const booking = await createApprovedBooking(world, await world.addOps(), worker);
  await worker.post('/notices/read');
  const values = { bookingId: booking.id, shift: labelOf(shift), before: labelOf(booking.shift) };
  await createNotices(world, worker, [
    { kind: 'shift_changed', values: { ...values, changes: ['time'], freeCancel: true } },
    { kind: 'new_shifts', values: { count: 3, first: labelOf(shift) } },
  ]);
  await expect(shown(page, `${t('notices.unread')} (2)`)).toBeVisible();
  await capture('notices');
});

scene('the ledger and a review request', async ({ page, world, openAs, t, capture }) => {
  const ops = await world.addOps();
  const worker = await world.addWorker();
  await openAs(worker, '/app/profile');
  await expect(shown(page, t('reputation.noRating')).first()).toBeVisible();
  await capture('profile-new-worker');
  await button(page, t('reputation.ledger.title')).click();
  await expect(shown(page, t('reputation.ledger.emptyTitle'))).toBeVisible();
  await capture('ledger-empty');

  await createApprovedBooking(world, ops, worker, { startAt: chicago('2027-01-05 09:00') });
  await createNoShow(world, ops, worker);
  await expect(shown(page, '82 → 62')).toBeVisible();
  await capture('ledger');

  await shown(page, '82 → 62').click();
  await button(page, t('reviews.request.title')).click();
  await button(page, t('reviews.request.submit')).click();
  await expect(field(page, t('reviews.request.messageLabel'))).toBeFocused();
  await capture('review-request');

  await field(page, t('reviews.request.messageLabel')).fill('I was there all day. My phone had no signal.');
  await button(page, t('reviews.request.submit')).click();
  await shown(page, t('reviews.pendingHint')).scrollIntoViewIfNeeded();
  await capture('review-pending');
});

scene('the top tier at the maximum reliability', async ({ page, world, openAs, t, capture }) => {
  const worker = await world.addWorker({ tier: 'top', reliability: 100 });
  await createApprovedBooking(world, await world.addOps(), worker);
  await openAs(worker, '/app/profile');
  await expect(shown(page, t('reputation.topTier.title'))).toBeVisible();
  await capture('profile-top-tier');

  await button(page, t('reputation.ledger.title')).click();
  await expect(shown(page, t('reputation.ledger.unchanged'))).toBeVisible();
  await capture('ledger-maximum');
});
