import { FAILURES_BEFORE_LOCK } from '@relevo/domain/sign-in';
import { otherCodeThan } from '../support/outbox';
import { button, expect, field, shown, test } from './support/fixtures';
import { enterSignInCode, requestSignInCode } from './support/profile-actions';

const EMAIL = 'ana@example.com';

test('a slow request shows a spinner, times out after 15 s and can be retried', async ({ page }) => {
  await page.clock.install();
  await page.route('**/auth/otp/request', () => undefined, { times: 1 });
  await requestSignInCode(page, EMAIL);
  await expect(button(page, 'Continue')).toHaveAttribute('aria-busy', 'true');

  await page.clock.fastForward(15_000);
  await expect(shown(page, 'This is taking too long')).toBeVisible();
  await button(page, 'Try again').click();
  await expect(shown(page, 'Check your e-mail')).toBeVisible();
});

test('an unreachable server shows an inline error and keeps the address', async ({ page }) => {
  await page.route('**/auth/otp/request', (route) => route.abort());
  await requestSignInCode(page, EMAIL);
  await expect(shown(page, "We can't reach Relevo")).toBeVisible();
  await expect(field(page, 'E-mail address')).toHaveValue(EMAIL);
});

test('each wrong code is cleared, and the fifth shows the wait time', async ({ page, world }) => {
  await requestSignInCode(page, EMAIL);
  const codeInput = field(page, '6-digit code');
  for (let attempt = 1; attempt <= FAILURES_BEFORE_LOCK; attempt++) {
    await expect(codeInput).toBeFocused();
    await page.keyboard.type(otherCodeThan(world.outbox.codeFor(EMAIL)));
    await expect(codeInput).toHaveValue('');
    await expect(shown(page, 'Code not valid')).toBeVisible();
  }
  await expect(shown(page, /Try again in 1[45]:\d\d/)).toBeVisible();
});

test('a pasted code with a space submits itself and opens the feed', async ({ page, world }) => {
  await world.addWorker({ authId: EMAIL });
  await requestSignInCode(page, EMAIL);
  await expect(field(page, '6-digit code')).toBeFocused();
  const code = world.outbox.codeFor(EMAIL);
  await page.keyboard.insertText(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page.getByRole('tab', { name: 'Find shifts', selected: true })).toBeVisible();
});

test("a new device adopts the account's language", async ({ page, world }) => {
  await world.addWorker({ authId: EMAIL, locale: 'es' });
  await requestSignInCode(page, EMAIL);
  await enterSignInCode(page, world, EMAIL);
  await expect(page.getByRole('tab', { name: 'Mis turnos' })).toBeVisible();
});

test('sign-out revokes the token and removes personal data from the device', async ({
  page,
  world,
  openAs,
}) => {
  const account = await world.addAccount({ authId: EMAIL });
  await openAs(account);
  await field(page, 'Legal name').fill('Ana Rivera');
  await button(page, 'Back').click();
  await button(page, 'Sign out').click();

  await expect(field(page, 'E-mail address')).toBeVisible();
  expect((await account.get('/me')).status).toBe(401);
  const storedData = await page.evaluate(() => JSON.stringify(localStorage));
  for (const personalValue of [account.token, EMAIL, 'Ana Rivera'])
    expect(storedData).not.toContain(personalValue);
});

test('switching from e-mail to phone clears the field and its error', async ({ page }) => {
  await page.goto('/');
  await field(page, 'E-mail address').fill('ana@example');
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toBeVisible();

  await page.getByRole('radio', { name: 'Phone' }).click();

  await expect(field(page, 'Mobile number')).toBeEmpty();
  await expect(page.getByRole('alert')).toBeHidden();
});
