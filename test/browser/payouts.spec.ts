import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { createDayBooking, toShiftDayInstant } from '../support/attendance';
import {
  addQueuedPayout,
  installPayoutProvider,
  postOutcome,
  UNPAYABLE_EMAIL,
  UNPAYABLE_REASON,
} from '../support/payouts';
import { getEarningsTotal } from './support/earnings';
import { button, expect, field, shown, test } from './support/fixtures';

async function downloadFile(page: Page, buttonName: string) {
  const downloadEvent = page.waitForEvent('download');
  await button(page, buttonName).click();
  return readFile(await (await downloadEvent).path(), 'utf8');
}

test('acceptance 9: 450 minutes at 20.00/h is 150.00 approved, then 150.00 paid', async ({
  page,
  world,
  openAs,
  newDevice,
}) => {
  world.clock.jumpTo(toShiftDayInstant('17:00'));
  const { worker } = await createDayBooking(world, {
    shift: { rateCents: 2000 },
    booking: { status: 'checked_in' },
  });
  await openAs(worker, '/app/my-shifts');
  await button(page, /^Check out/).click();
  await button(page, 'Yes, check out').click();
  await expect(shown(page, 'Your hours are in')).toBeVisible();
  await page.goto('/app/earnings');
  await expect(getEarningsTotal(page, 'Pending')).toContainText('$150.00');

  const opsPage = await openAs(await world.addOps(), '/app/ops/timesheets', await newDevice());
  await button(opsPage, 'Ana Rivera').click();
  await field(opsPage, 'Hours to pay').fill('450 min');
  await opsPage.getByRole('radio', { name: '5 stars' }).click();
  await button(opsPage, 'Approve · $150.00').click();
  await expect(getEarningsTotal(page, 'Approved')).toContainText('$150.00');
  await expect(getEarningsTotal(page, 'Paid')).toContainText('$0.00');

  await opsPage.goto('/app/ops/payouts');
  await button(opsPage, 'Queue payouts · $150.00').click();
  await button(opsPage, 'Ana Rivera').click();
  await button(opsPage, 'Record outcome').click();
  await button(opsPage, 'Mark as paid').click();
  await expect(getEarningsTotal(page, 'Paid')).toContainText('$150.00');
  await expect(getEarningsTotal(page, 'Approved')).toContainText('$0.00');
});

test('fixing the payout e-mail retries a failed payout', async ({ page, world, openAs }) => {
  const provider = installPayoutProvider(world);
  const worker = await world.addWorker({ payoutEmail: UNPAYABLE_EMAIL });
  await addQueuedPayout(world, await world.addOps(), worker);
  await world.sweep('send-payouts');
  await openAs(worker, '/app/earnings');
  await expect(shown(page, UNPAYABLE_REASON.en)).toBeVisible();

  await button(page, 'Fix e-mail').click();
  await field(page, 'Payout e-mail').fill('ana.new@example.com');
  await button(page, 'Save').click();
  await expect(button(page, /Paid\s*\$135\.00/)).toBeVisible();
  expect([...provider.transfersByKey.values()]).toMatchObject([{ email: 'ana.new@example.com' }]);
});

test('operations export a batch and record it as paid', async ({ page, world, openAs }) => {
  const ops = await world.addOps();
  await addQueuedPayout(world, ops, await world.addWorker());
  await addQueuedPayout(world, ops, await world.addWorker({ name: 'Wei Chen' }));
  await openAs(ops, '/app/ops/payouts');
  await button(page, 'Export 2 payouts').click();
  expect(await downloadFile(page, 'Export CSV')).toContain('Ana Rivera,ana@example.com,135.00,USD');

  await button(page, 'Record batch outcome').click();
  await button(page, 'Mark as paid').click();
  await expect(shown(page, '2 paid')).toBeVisible();
  await expect(button(page, 'Download again')).toBeHidden();
});

test('queueing continues until a request is not full, and reports the total', async ({
  page,
  world,
  openAs,
}) => {
  await page.route(`${world.url}/ops/payouts/overview`, (route) =>
    route.fulfill({ json: { queueable: { payoutCount: 10_000, amountCents: 1_000_000 } } }),
  );
  let remainingCount = 10_000;
  await page.route(`${world.url}/ops/payouts`, (route) => {
    const payoutCount = Math.min(remainingCount, route.request().postDataJSON().maxPayoutCount);
    remainingCount -= payoutCount;
    return route.fulfill({ json: { payoutCount, amountCents: payoutCount * 100 } });
  });
  await openAs(await world.addOps(), '/app/ops/timesheets');
  await button(page, 'Queue payouts').click();
  await expect(shown(page, '10000 payouts queued · $10,000.00')).toBeVisible();
});

test('a failed download is repeated from its batch', async ({ page, world, openAs }) => {
  const ops = await world.addOps();
  const payoutId = await addQueuedPayout(world, ops, await world.addWorker());
  await openAs(ops, '/app/ops/payouts');
  await page.route('**/csv', (route) => route.abort(), { times: 1 });
  await button(page, 'Export 1 payout').click();
  await button(page, 'Export CSV').click();
  await expect(shown(page, "The batch was created, but its file didn't download.")).toBeVisible();

  await button(page, 'Download again').click();
  expect(await downloadFile(page, 'Download copy')).toContain(payoutId);
});

test("an open outcome form reports a colleague's earlier outcome", async ({ page, world, openAs }) => {
  const ops = await world.addOps();
  const payoutId = await addQueuedPayout(world, ops, await world.addWorker());
  await openAs(ops, `/app/ops/payout/${payoutId}`);
  await button(page, 'Record outcome').click();
  await postOutcome(await world.addOps(), payoutId, 'paid');
  await button(page, 'Mark as paid').click();
  await expect(shown(page, 'This payout is already marked as paid.')).toBeVisible();
});

test('a status chip filters the payouts, and All clears it', async ({ page, world, openAs }) => {
  const ops = await world.addOps();
  await addQueuedPayout(world, ops, await world.addWorker());
  await postOutcome(
    ops,
    await addQueuedPayout(world, ops, await world.addWorker({ name: 'Wei Chen' })),
    'failed',
  );
  await openAs(ops, '/app/ops/payouts');
  const rows = button(page, /Ana Rivera|Wei Chen/);

  await page.getByRole('checkbox', { name: 'Failed' }).click();
  await expect(rows).toHaveText([/Wei Chen/]);
  await page.getByRole('checkbox', { name: 'All' }).click();
  await expect(rows).toHaveCount(2);
});
