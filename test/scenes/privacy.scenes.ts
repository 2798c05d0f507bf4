import { button, expect, shown } from '../browser/support/fixtures';
import { scene } from './scene';

scene('data use and deletion', async ({ page, world, openAs, t, capture }) => {
  await page.goto('/');
  await button(page, t('signIn.dataUse')).click();
  await expect(shown(page, t('privacy.summary.title'))).toBeVisible();
  await capture('data-use');

  await openAs(await world.addWorker(), '/app/delete-my-data');
  await expect(button(page, t('privacy.deletion.request'))).toBeVisible();
  await capture('deletion');

  await button(page, t('privacy.deletion.request')).click();
  await expect(shown(page, t('privacy.deletion.confirmTitle'))).toBeVisible();
  await capture('deletion-confirm');

  await openAs(await world.addWorker({ deletionRequestedAt: world.clock.now() }), '/app/delete-my-data');
  await expect(button(page, t('privacy.pending.withdraw'))).toBeVisible();
  await capture('deletion-pending');
});
