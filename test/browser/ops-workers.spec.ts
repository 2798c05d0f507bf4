import { button, expect, field, shown, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 844 } });

test('typing an unaccented name filters the worker list', async ({ page, world, openAs }) => {
  await world.addWorker({ name: 'José Núñez' });
  await world.addWorker({ name: 'Keisha Thompson' });
  await openAs(await world.addOps(), '/app/ops/workers');
  await expect(shown(page, 'Keisha Thompson')).toBeVisible();
  await field(page, 'Name, e-mail or phone').pressSequentially('NUNEZ');
  await expect(shown(page, 'Keisha Thompson')).toHaveCount(0);
  await expect(shown(page, 'José Núñez')).toBeVisible();
});

test("a role revoked in the detail pane appears in the worker's history", async ({ page, world, openAs }) => {
  await world.addWorker({ name: 'José Núñez', roles: ['bartender'] });
  await openAs(await world.addOps(), '/app/ops/workers');
  await button(page, 'José Núñez').click();
  await button(page, 'Revoke').click();
  await field(page, 'Reason (the worker sees this)').fill('The permit expired.');
  await button(page, 'Revoke role').click();
  await page.getByRole('checkbox', { name: 'History' }).click();
  await expect(shown(page, 'Role revoked: Bartender')).toBeVisible();
});
