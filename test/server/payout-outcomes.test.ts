import { expect } from 'vitest';
import { test } from '../support/payout-test';
import { addQueuedPayout, postOutcome } from '../support/payouts';

test.for(['paid', 'failed'])(
  'recording %s twice notifies the worker once',
  async (status, { world, ops, worker }) => {
    const payoutId = await addQueuedPayout(world, ops, worker);
    await postOutcome(ops, payoutId, status);
    expect(await postOutcome(ops, payoutId, status)).toMatchObject({ status: 200, body: { status } });
    expect((await worker.get('/notices')).body.items).toMatchObject([{ kind: `payout_${status}` }]);
  },
);

test('the history names who recorded an outcome', async ({ world, ops, worker }) => {
  await postOutcome(ops, await addQueuedPayout(world, ops, worker), 'paid');
  expect(await world.db.selectFrom('history').selectAll().execute()).toMatchObject([
    { actorId: ops.id, workerId: worker.id, details: { status: 'paid', amountCents: 13500 } },
  ]);
});

test('the reference given when sent is kept when paid', async ({ world, ops, worker }) => {
  const payoutId = await addQueuedPayout(world, ops, worker);
  await postOutcome(ops, payoutId, 'sent', { providerRef: ' ACH-1042 ' });
  expect((await postOutcome(ops, payoutId, 'paid')).body.providerRef).toBe('ACH-1042');
});

test.for(['paid', 'failed'])(
  'recording paid while a colleague records %s has one winner',
  async (status, { world, ops, worker }) => {
    const colleague = await world.addOps();
    const payoutId = await addQueuedPayout(world, ops, worker);
    const responses = await Promise.all([
      postOutcome(ops, payoutId, 'paid'),
      postOutcome(colleague, payoutId, status),
    ]);
    responses.sort((first, second) => first.status - second.status);
    expect(responses).toMatchObject([{ status: 200 }, { status: 409, body: { code: 'already_recorded' } }]);
  },
);

test('an outcome is rejected if the payout was exported since it was read', async ({
  world,
  ops,
  worker,
}) => {
  const payoutId = await addQueuedPayout(world, ops, worker);
  await ops.post('/ops/payout-batches');
  const response = await postOutcome(ops, payoutId, 'paid', { expectedAttemptId: null });
  expect(response).toMatchObject({ status: 409, body: { code: 'payout_changed' } });
});

test('a retry requeues a failed payout and keeps its attempt', async ({ world, ops, worker }) => {
  const payoutId = await addQueuedPayout(world, ops, worker);
  await postOutcome(ops, payoutId, 'failed', { failureReason: 'Account closed' });
  expect((await ops.post(`/ops/payouts/${payoutId}/retry`)).body).toMatchObject({
    status: 'queued',
    failureReason: null,
    attempts: [{ status: 'failed', failureReason: 'Account closed' }],
  });
});

test.for(['sent', 'paid'])('a %s payout cannot be retried', async (status, { world, ops, worker }) => {
  const payoutId = await addQueuedPayout(world, ops, worker);
  await postOutcome(ops, payoutId, status);
  expect((await ops.post(`/ops/payouts/${payoutId}/retry`)).status).toBe(409);
});

test("operations cannot redirect an active worker's payout", async ({ world, ops, worker }) => {
  const payoutId = await addQueuedPayout(world, ops, worker);
  await postOutcome(ops, payoutId, 'failed');
  const response = await ops.post(`/ops/payouts/${payoutId}/retry`, { payoutEmail: 'other@example.com' });
  expect(response).toMatchObject({ status: 403, body: { code: 'payee_not_editable' } });
});

test('a failure at an address that was since replaced is retried at once', async ({ world, ops, worker }) => {
  const payoutId = await addQueuedPayout(world, ops, worker);
  await postOutcome(ops, payoutId, 'sent');
  await worker.patch('/me', { payoutEmail: 'new@example.com' });
  const { body } = await postOutcome(ops, payoutId, 'failed');
  expect(body).toMatchObject({ status: 'queued', payoutEmail: 'new@example.com' });
});

test('the database rejects a change to a paid payout', async ({ world, ops, worker }) => {
  await postOutcome(ops, await addQueuedPayout(world, ops, worker), 'paid');
  await expect(world.db.updateTable('payouts').set({ amountCents: 1 }).execute()).rejects.toThrow(
    'immutable',
  );
});
