import { DELETION_GRACE_MS } from '@relevo/domain/deletion';
import { button, expect, shown } from '../browser/support/fixtures';
import { addApprovedBooking, addQueuedPayout, postOutcome, UNPAYABLE_REASON } from '../support/payouts';
import { scene } from './scene';

scene('operations payouts', async ({ page, world, openAs, t, locale, capture }) => {
  const ops = await world.addOps({ name: 'Dana Whitfield' });
  await openAs(ops, '/app/ops/payouts');
  await expect(shown(page, t('opsPayouts.empty.body'))).toBeVisible();
  await capture('ops-payouts-empty');

  await postOutcome(
    ops,
    await addQueuedPayout(world, ops, await world.addWorker({ name: 'Marcus Bell' })),
    'paid',
  );
  const longNameWorker = await world.addWorker({
    name: 'María Guadalupe Hernández de la Cruz',
    payoutEmail: 'maria.guadalupe.hernandez.delacruz@example.com',
  });
  const failedId = await addQueuedPayout(world, ops, longNameWorker);
  await postOutcome(ops, failedId, 'failed', { failureReason: UNPAYABLE_REASON[locale] });
  await addQueuedPayout(world, ops, await world.addWorker());
  await addApprovedBooking(world, await world.addWorker({ name: 'Wei Chen' }));
  await page.reload();
  await expect(shown(page, 'Ana Rivera')).toBeVisible();
  await capture('ops-payouts');

  await button(page, 'María Guadalupe').click();
  await expect(button(page, t('opsPayouts.retry.button'))).toBeVisible();
  await capture('ops-payout-failed');

  await button(page, t('opsPayouts.retry.button')).click();
  await expect(shown(page, t('opsPayouts.retry.title'))).toBeVisible();
  await capture('ops-payout-retry');

  await button(page, t('opsPayouts.retry.confirm')).click();
  await shown(page, t('opsPayouts.channel.manual')).scrollIntoViewIfNeeded();
  await capture('ops-payout-attempts');

  await button(page, t('opsPayouts.outcome.title')).click();
  await page.getByRole('radio', { name: t('earnings.status.failed') }).click();
  await button(page, t('opsPayouts.outcome.submit.failed')).click();
  await capture('ops-payout-outcome');

  const deletedWorker = await world.addWorker();
  const owedId = await addQueuedPayout(world, ops, deletedWorker);
  await postOutcome(ops, owedId, 'failed');
  await deletedWorker.post('/me/deletion');
  await page.goto('/health');
  world.clock.advance(DELETION_GRACE_MS);
  await world.renewSessions();
  await world.sweep('anonymise');
  await page.goto(`/app/ops/payout/${owedId}`);
  await button(page, t('opsPayouts.retry.button')).click();
  await expect(shown(page, t('opsPayouts.retry.emailHint'))).toBeVisible();
  await capture('ops-payout-retry-deleted');
});

scene('operations payout batches', async ({ page, world, openAs, t, capture }) => {
  const ops = await world.addOps({ name: 'Dana Whitfield' });
  for (const name of ['Ana Rivera', 'Marcus Bell', 'Wei Chen']) {
    const payoutEmail = `${name.toLowerCase().replace(' ', '.')}@example.com`;
    await addQueuedPayout(world, ops, await world.addWorker({ name, payoutEmail }));
  }
  await openAs(ops, '/app/ops/payouts');
  await button(page, t('opsPayouts.export.button', { count: 3 })).click();
  await expect(shown(page, t('opsPayouts.export.title'))).toBeVisible();
  await capture('ops-payouts-export');

  await button(page, t('opsPayouts.export.confirm')).click();
  await expect(shown(page, 'ana.rivera@example.com')).toBeVisible();
  await capture('ops-payout-batch');

  await button(page, t('opsPayouts.download.button')).click();
  await expect(button(page, t('opsPayouts.download.confirm'))).toBeVisible();
  await capture('ops-payout-batch-download');

  await button(page, t('common.cancel')).click();
  await button(page, t('opsPayouts.batch.recordOutcome')).click();
  await expect(button(page, t('opsPayouts.outcome.submit.paid'))).toBeVisible();
  await capture('ops-payout-batch-outcome');

  await page.setViewportSize({ width: 1280, height: 844 });
  await page.goto('/app/ops/payouts?tab=batches');
  await button(page, '$405.00').click();
  await expect(shown(page, 'ana.rivera@example.com')).toBeVisible();
  await capture('ops-payout-batches');

  await button(page, '$405.00').click();
  await button(page, 'Ana Rivera').click();
  await expect(button(page, t('opsPayouts.batch.open'))).toBeVisible();
  await capture('ops-payout-exported');
});
