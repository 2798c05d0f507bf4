import { button, expect, field, test } from './support/fixtures';
test('link survives', async ({ page, world }) => {
  const w = await world.addWorker();
  const s = await world.addShift();
  await world.addBooking(w, s, { status: 'approved' });
  await page.goto('/app/shift/' + s.id);
  await field(page, 'E-mail address').fill(w.user.authId);
  await button(page, 'Continue').click();
  await expect(field(page, '6-digit code')).toBeVisible();
  await field(page, '6-digit code').fill(world.outbox.codeFor(w.user.authId).replace(/^(...)/, '$1 '));
  await expect(page.getByRole('heading', { name: 'Shift' })).toBeVisible();
  console.log(page.url());
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Earnings' }).click();
  await page.waitForTimeout(300);
  console.log(page.url());
  await page.screenshot({ path: '/tmp/a.png' });
});
test('ops', async ({ page, world, openAs }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await openAs(await world.addOps(), '/app/ops/worker/1');
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Sites' }).click();
  await page.waitForTimeout(300);
  console.log(page.url());
  await page.screenshot({ path: '/tmp/b.png' });
});
