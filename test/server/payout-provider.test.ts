import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect } from 'vitest';
import { IN_SPANISH } from '../support/api-client';
import { test } from '../support/payout-test';
import {
  addQueuedPayout,
  installPayoutProvider,
  postOutcome,
  runNextSendSweep,
  UNPAYABLE_EMAIL,
  UNPAYABLE_REASON,
} from '../support/payouts';

test('without a provider a payout stays queued', async ({ world, ops, worker }) => {
  const payoutId = await addQueuedPayout(world, ops, worker);
  await runNextSendSweep(world);
  expect((await ops.get(`/ops/payouts/${payoutId}`)).body).toMatchObject({ status: 'queued', attempts: [] });
});

test('concurrent sweeps call the provider once', async ({ world, ops, worker, provider }) => {
  await addQueuedPayout(world, ops, worker);
  await Promise.all([world.sweep('send-payouts'), world.sweep('send-payouts'), world.sweep('send-payouts')]);
  expect(provider.calls).toMatchObject([{ email: 'ana@example.com', amountCents: 13500, currency: 'USD' }]);
});

test('a sent payout becomes paid only when the provider confirms it', async ({
  world,
  ops,
  worker,
  provider,
}) => {
  const payoutId = await addQueuedPayout(world, ops, worker);
  provider.reply = 'sent';
  await runNextSendSweep(world);
  expect((await worker.get(`/payouts/${payoutId}`)).body.status).toBe('sent');
  provider.reply = 'paid';
  await runNextSendSweep(world);
  expect((await worker.get(`/payouts/${payoutId}`)).body.status).toBe('paid');
});

test('a server killed after the provider accepts pays once', async ({ world, ops, worker, provider }) => {
  const payoutId = await addQueuedPayout(world, ops, worker);
  const args = ['--import', 'tsx', 'test/support/crashing-payout-server.ts', world.databaseUrl];
  const crash = await promisify(execFile)(process.execPath, args).catch((error) => error);
  expect(crash.signal).toBe('SIGKILL');
  const acceptedOrder = JSON.parse(crash.stdout);
  await provider.pay(acceptedOrder);

  await runNextSendSweep(world);
  expect([...provider.transfersByKey.values()]).toEqual([acceptedOrder]);
  expect((await worker.get(`/payouts/${payoutId}`)).body.status).toBe('paid');
});

test('an unknown outcome repeats the same order, even after an e-mail change', async ({
  world,
  ops,
  worker,
  provider,
}) => {
  await addQueuedPayout(world, ops, worker);
  provider.reply = 'error';
  await runNextSendSweep(world);
  expect((await worker.patch('/me', { payoutEmail: 'new@example.com' })).status).toBe(200);
  await runNextSendSweep(world);
  expect(provider.calls).toHaveLength(2);
  expect(provider.calls[1]).toEqual(provider.calls[0]);
});

test('operations cannot fail a payout whose outcome is unknown', async ({ world, ops, worker, provider }) => {
  const payoutId = await addQueuedPayout(world, ops, worker);
  provider.reply = 'error';
  await runNextSendSweep(world);
  expect(await postOutcome(ops, payoutId, 'failed')).toMatchObject({
    status: 409,
    body: { code: 'provider_pending' },
  });
});

test("a failure's reason is returned in the reader's language", async ({ world, ops }) => {
  installPayoutProvider(world);
  const worker = await world.addWorker({ payoutEmail: UNPAYABLE_EMAIL });
  const payoutId = await addQueuedPayout(world, ops, worker);
  await runNextSendSweep(world);
  const { body } = await worker.get(`/payouts/${payoutId}`, IN_SPANISH);
  expect(body).toMatchObject({ status: 'failed', failureReason: UNPAYABLE_REASON.es });
});

test('a failed payout is not sent again without a retry', async ({ world, ops, provider }) => {
  await addQueuedPayout(world, ops, await world.addWorker({ payoutEmail: UNPAYABLE_EMAIL }));
  await runNextSendSweep(world);
  await runNextSendSweep(world);
  expect(provider.calls).toHaveLength(1);
});

test('saving the payout e-mail retries a failed payout with a new key', async ({ world, ops, provider }) => {
  const worker = await world.addWorker({ payoutEmail: UNPAYABLE_EMAIL });
  const payoutId = await addQueuedPayout(world, ops, worker);
  await runNextSendSweep(world);
  await worker.patch('/me', { payoutEmail: 'new@example.com' });
  await runNextSendSweep(world);
  const { body } = await worker.get(`/payouts/${payoutId}`);
  expect(body).toMatchObject({ status: 'paid', failureReason: null, payoutEmail: 'new@example.com' });
  expect(provider.calls[1].key).not.toBe(provider.calls[0].key);
});

test('an exported payout is never sent to the provider', async ({ world, ops, worker, provider }) => {
  await addQueuedPayout(world, ops, worker);
  await ops.post('/ops/payout-batches');
  await runNextSendSweep(world);
  expect(provider.calls).toEqual([]);
});
