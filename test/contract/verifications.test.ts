import { pageOf } from '@relevo/domain/api/common';
import {
  queuedVerificationSchema,
  roleSchema,
  verificationDetailSchema,
  verificationSchema,
} from '@relevo/domain/api/verification';
import { expect } from 'vitest';
import type { ApiClient } from '../support/api-client';
import type { Scenario } from '../support/scenario';
import { createPdf } from '../support/verification-fixtures';
import { createVerificationForm } from '../support/verification-form';
import { testContract } from './contract-test';

function submitBartenderRequest(worker: ApiClient, fileNames = ['certificate.pdf']) {
  const files = fileNames.map((name) => new File([createPdf()], name, { type: 'application/pdf' }));
  return worker.post('/verifications', createVerificationForm('bartender', files));
}

async function addPendingRequest({ addWorker }: Scenario) {
  const worker = await addWorker({ isVerified: false });
  const { body } = await submitBartenderRequest(worker);
  return { worker, verificationId: body.id };
}

async function getBartenderRole(worker: ApiClient) {
  const { items } = pageOf(roleSchema).parse((await worker.get('/roles')).body);
  return items.find((role) => role.id === 'bartender');
}

testContract('a request with two PDFs is pending', async ({ addWorker }) => {
  const { body } = await submitBartenderRequest(await addWorker(), ['front.pdf', 'back.pdf']);
  expect(verificationSchema.parse(body)).toMatchObject({
    status: 'pending',
    documents: [{ fileName: 'front.pdf' }, { fileName: 'back.pdf' }],
  });
});

testContract('a request with four documents is rejected', async ({ addWorker }) => {
  const { body } = await submitBartenderRequest(await addWorker(), ['1.pdf', '2.pdf', '3.pdf', '4.pdf']);
  expect(body.fields).toEqual({ documents: 'A request can have up to 3 documents.' });
});

testContract('a pending request cannot be replaced', async (scenario) => {
  const { worker } = await addPendingRequest(scenario);
  const response = await submitBartenderRequest(worker);
  expect(response).toMatchObject({ status: 409, body: { code: 'already_pending' } });
});

testContract('a pending request is in the operations queue', async (scenario) => {
  const { verificationId } = await addPendingRequest(scenario);
  const { body } = await scenario.ops.get('/ops/verifications');
  expect(pageOf(queuedVerificationSchema).parse(body).items).toMatchObject([{ id: verificationId }]);
  expect((await scenario.ops.get('/ops/waiting-count?queue=verifications')).body).toEqual({
    waitingCount: 1,
  });
});

testContract("a request's detail names the worker", async (scenario) => {
  const { verificationId } = await addPendingRequest(scenario);
  const { body } = await scenario.ops.get(`/ops/verifications/${verificationId}`);
  expect(verificationDetailSchema.parse(body).worker.name).toBe('Ana Rivera');
});

testContract('an approval verifies the role', async (scenario) => {
  const { worker, verificationId } = await addPendingRequest(scenario);
  await scenario.ops.post(`/ops/verifications/${verificationId}/decision`, { decision: 'approved' });
  expect(await getBartenderRole(worker)).toMatchObject({ status: 'approved' });
});

testContract('a rejection gives the worker its reason', async (scenario) => {
  const { worker, verificationId } = await addPendingRequest(scenario);
  const decision = { decision: 'rejected', reason: 'Expired' };
  await scenario.ops.post(`/ops/verifications/${verificationId}/decision`, decision);
  expect(await getBartenderRole(worker)).toMatchObject({
    status: 'rejected',
    verification: { reason: 'Expired' },
  });
});
