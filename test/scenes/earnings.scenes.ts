import { DAY_MS, shifted } from '@relevo/domain/time';
import { button, expect, shown } from '../browser/support/fixtures';
import { TEST_START } from '../support/clock';
import { addApprovedBooking, addCorrection, postOutcome, UNPAYABLE_REASON } from '../support/payouts';
import type { Person } from '../support/seed';
import type { World } from '../support/world';
import { scene } from './scene';

async function settleApprovedPay(world: World, ops: Person, status: string, fields: object) {
  await world.sweep('batch-payouts');
  const { body } = await ops.get('/ops/payouts?status=queued');
  for (const { id } of body.items) await postOutcome(ops, id, status, fields);
}

async function addPaidWeeks(world: World, ops: Person, worker: Person) {
  const shiftCounts = [1, 2, 4, 2, 3];
  for (const [index, shiftCount] of shiftCounts.entries()) {
    world.clock.jumpTo(shifted(TEST_START, ((index - shiftCounts.length) * 7 + 1) * DAY_MS));
    for (let daysAgo = 1; daysAgo <= shiftCount; daysAgo++) await addApprovedBooking(world, worker, daysAgo);
    await settleApprovedPay(world, ops, 'paid', { providerRef: `ACH-204${index}` });
  }
  world.clock.jumpTo(TEST_START);
}

scene('earnings and payouts', async ({ page, world, openAs, t, locale, capture }) => {
  const worker = await world.addWorker();
  const ops = await world.addOps();
  await addPaidWeeks(world, ops, worker);
  await addCorrection(world, await addApprovedBooking(world, worker, 2, { roleId: 'event_staff' }), 50);
  await settleApprovedPay(world, ops, 'failed', { failureReason: UNPAYABLE_REASON[locale] });
  await world.addBooking(worker, await world.addShift({ inHours: -24 }), { status: 'submitted' });

  await openAs(worker, '/app/earnings');
  await expect(shown(page, t('earnings.byWeek'))).toBeVisible();
  await capture('earnings');

  await button(page, t('earnings.status.failed')).first().click();
  await expect(shown(page, t('earnings.payout.statusHint.failed'))).toBeVisible();
  await capture('payout-failed');

  await button(page, t('common.back')).click();
  await button(page, t('earnings.status.paid')).first().click();
  await expect(shown(page, t('earnings.payout.statusHint.paid'))).toBeVisible();
  await capture('payout-paid');

  await button(page, t('common.back')).click();
  await page.context().setOffline(true);
  await expect(shown(page, t('common.offline'))).toBeVisible();
  await capture('earnings-offline');
});

scene('earnings without data', async ({ page, world, openAs, t, capture }) => {
  await page.route(`${world.url}/earnings`, () => undefined);
  const request = page.waitForRequest(`${world.url}/earnings`);
  await openAs(await world.addWorker(), '/app/earnings');
  await request;
  await capture('earnings-loading');

  await page.route(`${world.url}/earnings`, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal', message: t('common.error.unexpected') } }),
  );
  await page.reload();
  await expect(shown(page, t('common.error.title'))).toBeVisible();
  await capture('earnings-error');

  await page.unrouteAll();
  await button(page, t('common.retry')).click();
  await expect(shown(page, t('earnings.empty.title'))).toBeVisible();
  await capture('earnings-empty');
});
