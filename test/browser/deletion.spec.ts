import { button, expect, field, shown, test } from './support/fixtures';
import { enterSignInCode, requestSignInCode } from './support/profile-actions';

test('requesting deletion signs out every device', async ({ page, world, openAs, newDevice }) => {
  const worker = await world.addWorker();
  const { token } = await world.addSession(worker);
  const otherDevice = await openAs({ ...worker, token }, '/app/earnings', await newDevice());
  await expect(shown(otherDevice, 'No payouts yet')).toBeVisible();

  await openAs(worker, '/app/profile');
  await button(page, 'Request data deletion').click();
  await expect(shown(page, 'On February 6, 2027')).toBeVisible();
  await button(page, /^Request data deletion$/).click();
  await button(page, 'Delete my data').click();
  await expect(shown(page, 'Deletion requested.')).toBeVisible();
  await expect(field(page, 'E-mail address')).toBeVisible();
  await expect(field(otherDevice, 'E-mail address')).toBeVisible();
});

test('signing in again offers to withdraw the request', async ({ page, world }) => {
  const worker = await world.addWorker({ authId: 'ana@example.com' });
  await worker.post('/me/deletion');
  await world.addShift();
  await requestSignInCode(page, 'ana@example.com');
  await enterSignInCode(page, world, 'ana@example.com');
  await expect(shown(page, 'Your data will be erased on February 6, 2027.')).toBeVisible();

  await expect(shown(page, 'Deletion pending')).toBeVisible();
  await button(page, 'Withdraw request').click();
  await expect(shown(page, 'Deletion pending')).toBeHidden();
  await button(page, 'Canal Street Depot').click();
  await expect(button(page, /^Book/)).toBeEnabled();
});
