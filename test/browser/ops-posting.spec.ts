import { button, expect, field, shown, test } from './support/fixtures';
import { fillRequiredShiftFields } from './support/ops-actions';

test("acceptance 4: a shift posted through the form shows 135.00 on the worker's detail", async ({
  page,
  world,
  openAs,
  newDevice,
}) => {
  await world.addSite();
  await openAs(await world.addOps());
  await button(page, 'Post shift').first().click();
  await fillRequiredShiftFields(page);
  await field(page, 'Start').fill('09:00');
  await field(page, 'End').fill('17:00');
  await field(page, 'Break (min)').fill('30');
  await button(page, 'Post shift').click();
  await expect(shown(page, 'Nobody has booked this shift.')).toBeVisible();

  const workerPage = await openAs(await world.addWorker(), '/', await newDevice());
  await button(workerPage, /Canal Street Depot/).click();
  await expect(shown(workerPage, 'Estimated earnings')).toBeVisible();
  await expect(shown(workerPage, /^\$135\.00$/)).toBeVisible();
});

test('retrying a series after a lost response posts it once', async ({ page, world, openAs }) => {
  await world.addSite();
  await openAs(await world.addOps(), '/app/ops/post');
  await fillRequiredShiftFields(page);
  await page.getByRole('switch', { name: 'Repeat' }).click();
  await page.getByRole('checkbox', { name: 'Sun' }).click();
  await field(page, 'Until').fill('2027-01-24');
  await page.route(
    '**/ops/shifts',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await button(page, 'Post 12 shifts').click();
  await expect(shown(page, "We can't reach Relevo")).toBeVisible();

  await button(page, 'Post 12 shifts').click();
  await expect(shown(page, 'Monday, January 11')).toBeVisible();
  expect(await world.db.selectFrom('shifts').select('id').execute()).toHaveLength(12);
});

test('a site added from the posting form is selected without losing the draft', async ({
  page,
  world,
  openAs,
}) => {
  await openAs(await world.addOps(), '/app/ops/post');
  await field(page, 'Hourly rate').fill('18,50');
  await field(page, 'Site').click();
  await button(page, 'Add site').click();
  await field(page, 'Site name').fill('Harbor Hall');
  await field(page, 'Street address').fill('600 E Grand Ave');
  await field(page, 'Area').fill('Streeterville');
  await field(page, 'Location').fill('60611');
  await button(page, 'Save site').click();
  await expect(field(page, 'Site, Harbor Hall')).toBeVisible();
  await expect(field(page, 'Hourly rate')).toHaveValue('18,50');
});

test('a duplicate needs only a date', async ({ page, world, openAs }) => {
  const shift = await world.addShift({ rateCents: 2150 });
  await openAs(await world.addOps(), `/app/ops/shift/${shift.id}`);
  await button(page, 'Duplicate').click();
  await field(page, 'Date').fill('2027-01-20');
  await button(page, 'Post shift').click();
  await expect(shown(page, '$161.25 per worker')).toBeVisible();
  await expect(shown(page, 'Wed, Jan 20')).toBeVisible();
});

test('"Use my location" moves a site to the position of the device', async ({
  page,
  context,
  world,
  openAs,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 41.9, longitude: -87.65 });
  const site = await world.addSite();
  await openAs(await world.addOps(), `/app/ops/site/${site.id}`);
  await button(page, 'Edit').click();
  await button(page, 'Use my location').click();
  await expect(field(page, 'Location')).toHaveValue('41.90000, -87.65000');
  await button(page, 'Save site').click();
  await expect(shown(page, '41.90000, -87.65000')).toBeVisible();
});
