import { button, expect, field, shown } from '../browser/support/fixtures';
import { createApprovedBooking, createNoShow, requestReview } from '../support/reviews';
import { chicago } from '../support/seed';
import { scene } from './scene';

scene('worker search and detail', async ({ page, world, openAs, t, capture }) => {
  const ops = await world.addOps({ authId: 'dana@example.com' });
  const worker = await world.addWorker({
    name: 'José Núñez de la Fuente',
    authId: '+13125550142',
    tier: 'top',
    reliability: 100,
    roles: ['picker_packer', 'bartender'],
  });
  await world.addWorker({ name: 'Keisha Thompson', authId: 'keisha.thompson.chicago@example.com' });
  await createApprovedBooking(world, ops, worker, { startAt: chicago('2027-01-05 09:00') });
  await createNoShow(world, ops, worker);

  await openAs(ops, '/app/ops/workers');
  await page.setViewportSize({ width: 1280, height: 844 });
  await button(page, 'Keisha Thompson').click();
  await expect(shown(page, t('opsWorkers.payoutEmail'))).toBeVisible();
  await capture('ops-workers');
  await field(page, t('opsWorkers.searchLabel')).fill('zzz');
  await expect(shown(page, t('opsWorkers.noMatches.title'))).toBeVisible();
  await capture('ops-workers-no-matches');

  await page.goto(`/app/ops/worker/${worker.id}`);
  await expect(shown(page, '(312) 555-0142')).toBeVisible();
  await capture('ops-worker');
  await button(page, t('opsWorkers.revoke.action')).first().click();
  await capture('ops-worker-revoke');
  await button(page, t('common.cancel')).click();

  for (const section of ['bookings', 'history', 'ledger'] as const) {
    await page.getByRole('checkbox', { name: t(`opsWorkers.section.${section}`) }).click();
    await shown(page, 'Canal Street Depot').last().scrollIntoViewIfNeeded();
    await capture(`ops-worker-${section}`);
  }
});

scene('answering a review', async ({ page, world, openAs, t, capture }) => {
  const ops = await world.addOps({ authId: 'dana@example.com' });
  await openAs(ops, '/app/ops/reviews');
  await expect(shown(page, t('opsReviews.empty.pending.title'))).toBeVisible();
  await capture('ops-reviews-empty');

  const absentWorker = await world.addWorker({ name: 'Luz Vega' });
  const underpaidWorker = await world.addWorker({ name: 'Keisha Thompson' });
  await requestReview(absentWorker, await createNoShow(world, ops, absentWorker), 'check_in');
  const approvedBooking = await createApprovedBooking(world, ops, underpaidWorker);
  await requestReview(underpaidWorker, approvedBooking, 'hours', 'I stayed until 5 to close the dock.');
  await expect(shown(page, 'Keisha Thompson')).toBeVisible();
  await capture('ops-reviews');

  await shown(page, 'Luz Vega').click();
  await expect(shown(page, t('opsHistory.action.no_show_marked'))).toBeVisible();
  await capture('ops-review');
  await button(page, t('opsReviews.decline.action')).click();
  await field(page, t('opsReviews.answerLabel')).fill('The gate log has no entry for you.');
  await capture('ops-review-decline');
  await button(page, t('common.cancel')).click();
  await capture('ops-review-discard');
  await button(page, t('common.discard.confirm')).click();
  await button(page, t('opsReviews.uphold.action')).click();
  await page.getByRole('radio', { name: t('attendance.stars', { count: 5 }) }).click();
  await field(page, t('opsReviews.answerLabel')).fill('Marcus confirmed it. Sorry about that.');
  await capture('ops-review-uphold');
  await button(page, t('opsReviews.uphold.confirm')).click();
  await expect(shown(page, t('reviews.answerTitle'))).toBeVisible();
  await capture('ops-review-answered');
});
