import { addFeedShifts, getPointFromHome } from '../support/feed-data';
import { getDayTile, getShiftRows } from './support/feed';
import { button, expect, field, shown, test } from './support/fixtures';
import { blockApiAndSockets } from './support/network';
import { enterSignInCode } from './support/profile-actions';

test('acceptance 2: an unverified worker sees a prompt that opens the Role picker', async ({
  page,
  world,
  openAs,
}) => {
  await world.addShift();
  await openAs(await world.addWorker({ roles: [] }));

  await expect(shown(page, 'Get verified to see shifts')).toBeVisible();
  await button(page, 'Choose your roles').click();

  await expect(button(page, /Bartender/)).toBeVisible();
  await expect(page).toHaveURL(/\/app\/roles$/);
});

test('acceptance 10: Spanish chosen in Profile applies to the feed, its buttons and its empty state', async ({
  page,
  world,
  openAs,
}) => {
  await world.addShift({ site: await world.addSite(getPointFromHome(35)) });
  await openAs(await world.addWorker());
  await expect(shown(page, 'No shifts near you yet — new shifts are posted daily.')).toBeVisible();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await page.getByRole('tab', { name: 'Buscar' }).click();

  await expect(shown(page, 'Aún no hay turnos cerca de ti')).toBeVisible();
  await expect(shown(page, '1 más en un radio de 40 km')).toBeVisible();
  await button(page, 'Ampliar radio a 40 km').click();
  await expect(getShiftRows(page)).toHaveText([/Surtido y empaque.*5 lugares/]);
});

test('acceptance 11: after an offline restart the saved feed opens and Book is disabled', async ({
  page,
  world,
  openAs,
}) => {
  await world.addShift();
  await openAs(await world.addWorker());
  await expect(getShiftRows(page)).toHaveCount(1);

  await blockApiAndSockets(page, 'abort');
  await page.reload();

  await expect(shown(page, 'Offline — showing saved shifts')).toBeVisible();
  await getShiftRows(page).click();
  await expect(shown(page, 'Closed-toe shoes, long pants')).toBeVisible();
  await expect(button(page, /^Book/)).toBeDisabled();
});

test('acceptance 12: a trusted-only shift is not listed for a new worker', async ({
  page,
  world,
  openAs,
}) => {
  await world.addShift({ roleId: 'bartender', minTier: 'trusted' });
  await world.addShift({ roleId: 'cleaner' });
  await openAs(await world.addWorker({ tier: 'new' }));

  await expect(getShiftRows(page)).toHaveText([/Cleaner/]);
});

test('offline, selecting a day filters the saved rows', async ({ page, world, openAs }) => {
  await addFeedShifts(world);
  await openAs(await world.addWorker());
  await expect(getDayTile(page, 'Sat 9')).toContainText('1 shift');
  await expect(getShiftRows(page).first()).toBeVisible();

  await page.context().setOffline(true);
  await getDayTile(page, 'Sat 9').click();

  await expect(getShiftRows(page)).toHaveText([/Harbor Hall/]);
});

test('filters applied in the sheet persist across a restart', async ({ page, world, openAs }) => {
  await addFeedShifts(world);
  await openAs(await world.addWorker());

  await button(page, 'Filters').click();
  await field(page, 'Minimum hourly rate').fill('19,50');
  await field(page, 'From').fill('2027-01-09');
  await button(page, 'Show 1 shift').click();
  await page.reload();

  await expect(button(page, 'Filters · 2')).toBeVisible();
  await expect(getShiftRows(page)).toHaveText([/Harbor Hall/]);
});

test('Fits my week asks for the week first, and then filters by it', async ({ page, world, openAs }) => {
  await addFeedShifts(world);
  await openAs(await world.addWorker());

  await page.getByRole('checkbox', { name: 'Fits my week' }).click();
  await page.getByRole('checkbox', { name: 'Friday, Morning' }).click();
  await button(page, 'Save').click();

  await expect(getShiftRows(page)).toHaveText([/Lakefront Offices/]);
});

test('a shared link opens its shift after sign-in', async ({ page, world, openAs, newDevice }) => {
  await world.addShift();
  await world.addWorker({ authId: 'luis@example.com' });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openAs(await world.addWorker());
  await getShiftRows(page).click();
  await button(page, 'Share this shift').click();
  await expect(shown(page, 'Link copied')).toBeVisible();

  const recipientPage = await newDevice();
  await recipientPage.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await recipientPage.getByRole('radio', { name: 'E-mail' }).click();
  await field(recipientPage, 'E-mail address').fill('luis@example.com');
  await button(recipientPage, 'Continue').click();
  await enterSignInCode(recipientPage, world, 'luis@example.com');

  await expect(shown(recipientPage, '8 h − 30 min break = 7 h 30 min × $18.00/h')).toBeVisible();
});
