import { MINUTE_MS } from '@relevo/domain/time';
import { button, expect, field, shown, test } from './support/fixtures';
import { enterSignInCode, requestSignInCode } from './support/profile-actions';

test('acceptance 1: Profile setup with an empty name shows an error and stays open', async ({
  page,
  world,
}) => {
  await requestSignInCode(page, 'new@example.com');
  await enterSignInCode(page, world, 'new@example.com');
  await field(page, 'Date of birth').fill('2000-05-10');
  await field(page, 'Home ZIP code').fill('60601');
  await button(page, 'Continue').click();

  await expect(page.getByRole('alert')).toHaveText('Enter your legal name.');
  await expect(field(page, 'Legal name')).toBeFocused();
  await expect(shown(page, 'Step 1 of 2')).toBeVisible();
});

test('Profile setup can be completed with the keyboard and leads to the Role picker', async ({
  page,
  world,
  openAs,
}) => {
  const account = await world.addAccount({ authId: 'jose@example.com' });
  await openAs(account);
  await field(page, 'Legal name').focus();
  await page.keyboard.type('José Núñez\n05102000\n60601\n\n');

  await expect(shown(page, 'Step 2 of 2')).toBeVisible();
  expect((await account.get('/me')).body).toMatchObject({
    name: 'José Núñez',
    dob: '2000-05-10',
    town: 'Chicago, IL',
    payoutEmail: 'jose@example.com',
  });
  await button(page, 'Browse shifts').click();
  await expect(page.getByRole('tab', { name: 'Find shifts', selected: true })).toBeVisible();
});

test('the radius shows the count and pay range of the shifts that it covers', async ({
  page,
  world,
  openAs,
}) => {
  await world.addShift({ rateCents: 1650 });
  await world.addShift({ rateCents: 2800, site: await world.addSite({ lat: 42.2, lng: -87.8 }) });
  await openAs(await world.addAccount());
  await field(page, 'Home ZIP code').fill('60601');
  await expect(shown(page, '1 open shift in range, $16.50/h')).toBeVisible();

  await page.getByRole('slider').press('End');
  await expect(shown(page, '2 open shifts in range, $16.50–$28/h')).toBeVisible();
});

test('an unfinished profile is restored after a restart', async ({ page, world, openAs }) => {
  await openAs(await world.addAccount());
  await field(page, 'Legal name').fill('Ana Riv');
  await field(page, 'Home ZIP code').fill('06902');
  await page.reload();

  await expect(field(page, 'Legal name')).toHaveValue('Ana Riv');
  await expect(shown(page, 'Stamford, CT')).toBeVisible();
});

test('changing the payout e-mail asks for a code in place and replaces the session', async ({
  page,
  world,
  openAs,
}) => {
  const worker = await world.addWorker();
  world.clock.advance(11 * MINUTE_MS);
  await openAs(worker, '/app/settings?focus=payoutEmail');
  await expect(field(page, 'Payout e-mail')).toBeFocused();
  await field(page, 'Payout e-mail').fill('new@example.com');
  await button(page, 'Save').click();
  await expect(field(page, '6-digit code')).toBeFocused();
  await page.keyboard.type(world.outbox.codeFor(worker.user.authId));

  await expect(shown(page, "Saved. We'll send your payout again.")).toBeVisible();
  await expect.poll(async () => (await worker.get('/me')).status).toBe(401);
  await page.goto('/app/settings');
  await expect(field(page, 'Payout e-mail')).toHaveValue('new@example.com');
});

test('a language chosen offline is saved to the account after reconnecting', async ({
  page,
  world,
  openAs,
}) => {
  const worker = await world.addWorker();
  await openAs(worker, '/app/settings');
  await field(page, 'Legal name').waitFor();
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(field(page, 'Nombre legal')).toBeVisible();

  await page.context().setOffline(false);
  await expect.poll(async () => (await worker.get('/me')).body.locale).toBe('es');
});
