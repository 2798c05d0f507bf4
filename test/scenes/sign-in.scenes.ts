import { button, expect, field, shown } from '../browser/support/fixtures';
import { otherCodeThan } from '../support/outbox';
import { scene } from './scene';

scene('signing in', async ({ page, world, t, capture }) => {
  await page.goto('/');
  await page.getByRole('radio', { name: t('signIn.phone') }).click();
  await field(page, t('signIn.phoneLabel')).fill('(312) 555-0142');
  await capture('welcome');

  await page.route('**/auth/otp/request', (route) => route.abort(), { times: 1 });
  await button(page, t('common.continue')).click();
  await expect(shown(page, t('common.error.unreachable'))).toBeVisible();
  await capture('welcome-unreachable');

  await button(page, t('common.retry')).click();
  await field(page, t('signIn.codeLabel')).fill('481');
  await capture('code');

  const wrongCode = otherCodeThan(world.outbox.codeFor('+13125550142'));
  for (let failure = 1; failure <= 5; failure++) {
    await field(page, t('signIn.codeLabel')).fill(wrongCode);
    await expect(field(page, t('signIn.codeLabel'))).toHaveValue('');
  }
  await expect(shown(page, /1[45]:\d\d/)).toBeVisible();
  await capture('code-locked');
});
