import { MINUTE_MS } from '@relevo/domain/time';
import { button, expect, field, shown } from '../browser/support/fixtures';
import { scene } from './scene';

scene('creating a profile', async ({ page, world, openAs, t, capture }) => {
  await world.addShift({ rateCents: 1600 });
  await world.addShift({ rateCents: 1950 });
  await world.addShift({ roleId: 'material_handler', rateCents: 2275 });
  await world.addShift({ roleId: 'bartender', rateCents: 2800 });
  await openAs(await world.addAccount({ authId: '+13125550142' }));
  await field(page, t('profile.name')).waitFor();
  await capture('profile-setup-empty');

  await field(page, t('profile.dob')).fill('2012-05-10');
  await field(page, t('profile.postcode')).fill('00000');
  await button(page, t('common.continue')).click();
  await expect(page.getByRole('alert')).toHaveCount(4);
  await capture('profile-setup-errors');

  await field(page, t('profile.name')).fill('Ana Rivera');
  await field(page, t('profile.dob')).fill('2000-05-10');
  await field(page, t('profile.payoutEmail')).fill('ana@example.com');
  await field(page, t('profile.postcode')).fill('60601');
  await expect(shown(page, '$16–$28')).toBeVisible();
  await capture('profile-setup');

  await page.route('**/auth/sign-out', (route) => route.abort());
  await button(page, t('common.back')).click();
  await button(page, t('signIn.signOut.action')).click();
  await expect(button(page, t('signIn.signOut.localOnly'))).toBeVisible();
  await capture('sign-out-unreachable');
  await button(page, t('common.cancel')).click();

  await button(page, t('common.continue')).click();
  await expect(shown(page, t('roles.nearbyShiftCount', { count: 2 }))).toBeVisible();
  await capture('roles-setup');
});

scene('editing settings', async ({ page, world, openAs, t, capture }) => {
  await world.addShift();
  const worker = await world.addWorker({ authId: 'ana@example.com' });
  world.clock.advance(11 * MINUTE_MS);
  await openAs(worker, '/app/settings');
  await expect(shown(page, t('roles.openShiftCount', { count: 1 }))).toBeVisible();
  await page.getByRole('switch').click();
  await capture('settings');

  await field(page, t('profile.payoutEmail')).fill('ana.rivera@example.com');
  await field(page, t('profile.postcode')).fill('92688');
  await expect(shown(page, t('profile.radiusPreview.empty'))).toBeVisible();
  await capture('settings-no-shifts');

  await button(page, t('common.save')).click();
  await field(page, t('signIn.codeLabel')).fill('48');
  await capture('settings-code');
});
