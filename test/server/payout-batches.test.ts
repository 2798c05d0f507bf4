import { expect } from 'vitest';
import { test } from '../support/payout-test';
import { addQueuedPayout, postOutcome } from '../support/payouts';
import type { Person } from '../support/seed';

async function exportBatch(ops: Person) {
  return (await ops.post('/ops/payout-batches')).body;
}

async function downloadCsv(ops: Person, batchId: string): Promise<string> {
  const response = await ops.get(`/ops/payout-batches/${batchId}/csv`);
  expect(response.status).toBe(200);
  return response.body.toString();
}

test('the CSV has a header and one row per payout', async ({ world, ops }) => {
  const payoutId = await addQueuedPayout(world, ops, await world.addWorker({ name: 'José Núñez' }));
  const batch = await exportBatch(ops);
  const { attemptId } = (await ops.get(`/ops/payouts/${payoutId}`)).body;
  expect(await downloadCsv(ops, batch.id)).toBe(
    '\ufeffbatch,payment_key,payout_id,name,email,amount,currency\r\n' +
      `${batch.batchNumber},${attemptId},${payoutId},José Núñez,ana@example.com,135.00,USD\r\n`,
  );
});

test.for([
  { name: '=1+1', expectedCell: "'=1+1" },
  { name: 'Ana;=1+1', expectedCell: '"Ana;=1+1"' },
  { name: 'Rivera, "Ana"\n=1', expectedCell: '"Rivera, ""Ana""\n=1"' },
])('the name $name stays one text cell', async ({ name, expectedCell }, { world, ops }) => {
  await addQueuedPayout(world, ops, await world.addWorker({ name }));
  const batch = await exportBatch(ops);
  expect(await downloadCsv(ops, batch.id)).toContain(`,${expectedCell},`);
});

test('concurrent exports create one batch', async ({ world, ops, worker }) => {
  await addQueuedPayout(world, ops, worker);
  const responses = await Promise.all([ops.post('/ops/payout-batches'), ops.post('/ops/payout-batches')]);
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await ops.get('/ops/payout-batches')).body.items).toMatchObject([{ payoutCount: 1 }]);
});

test('a later export omits the payouts of an earlier one', async ({ world, ops, worker }) => {
  await addQueuedPayout(world, ops, worker, 2);
  await exportBatch(ops);
  const payoutId = await addQueuedPayout(world, ops, worker, 1);
  const batch = await exportBatch(ops);
  expect((await ops.get(`/ops/payout-batches/${batch.id}/attempts`)).body.items).toMatchObject([
    { payoutId },
  ]);
});

test('a second download is identical, even after the payout e-mail changed', async ({
  world,
  ops,
  worker,
}) => {
  await addQueuedPayout(world, ops, worker);
  const batch = await exportBatch(ops);
  const firstCsv = await downloadCsv(ops, batch.id);
  expect((await worker.patch('/me', { payoutEmail: 'new@example.com' })).status).toBe(200);
  expect(await downloadCsv(ops, batch.id)).toBe(firstCsv);
});

test('a download omits a payout that has an outcome', async ({ world, ops, worker }) => {
  const sentId = await addQueuedPayout(world, ops, worker, 2);
  const queuedId = await addQueuedPayout(world, ops, worker, 1);
  const batch = await exportBatch(ops);
  await postOutcome(ops, sentId, 'sent');
  const csv = await downloadCsv(ops, batch.id);
  expect(csv).toContain(queuedId);
  expect(csv).not.toContain(sentId);
});

test('a paid batch cannot be downloaded', async ({ world, ops, worker }) => {
  await addQueuedPayout(world, ops, worker);
  const batch = await exportBatch(ops);
  await ops.post(`/ops/payout-batches/${batch.id}/outcome`, { status: 'paid' });
  expect((await ops.get(`/ops/payout-batches/${batch.id}/csv`)).status).toBe(409);
});

test('a batch outcome skips a payout that failed and was retried', async ({ world, ops, worker }) => {
  const retriedId = await addQueuedPayout(world, ops, worker, 2);
  const otherId = await addQueuedPayout(world, ops, worker, 1);
  const batch = await exportBatch(ops);
  await postOutcome(ops, retriedId, 'failed');
  await ops.post(`/ops/payouts/${retriedId}/retry`);
  await ops.post(`/ops/payout-batches/${batch.id}/outcome`, { status: 'paid' });
  expect((await ops.get('/ops/payouts')).body.items).toMatchObject([
    { id: otherId, status: 'paid' },
    { id: retriedId, status: 'queued' },
  ]);
});

test('a repeated batch outcome notifies each worker once', async ({ world, ops, worker }) => {
  await addQueuedPayout(world, ops, worker);
  const path = `/ops/payout-batches/${(await exportBatch(ops)).id}/outcome`;
  await ops.post(path, { status: 'paid' });
  expect((await ops.post(path, { status: 'paid' })).status).toBe(200);
  expect((await worker.get('/notices')).body.items).toHaveLength(1);
});

test('a colleague is told that the batch already has an outcome', async ({ world, ops, worker }) => {
  const colleague = await world.addOps();
  await addQueuedPayout(world, ops, worker);
  const path = `/ops/payout-batches/${(await exportBatch(ops)).id}/outcome`;
  await ops.post(path, { status: 'paid' });
  expect(await colleague.post(path, { status: 'paid' })).toMatchObject({
    status: 409,
    body: { code: 'already_recorded' },
  });
});
