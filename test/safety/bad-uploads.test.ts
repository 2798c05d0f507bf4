import { once } from 'node:events';
import { request } from 'node:http';
import fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '../support/server-test';
import { createImage, createPdf, requestVerification } from '../support/verification-fixtures';
import { createVerificationForm } from '../support/verification-form';
import type { World } from '../support/world';
import { SEED } from './bad-values';

const UPLOAD_COUNT = 50;

async function encodeUpload() {
  const photo = await createImage(24, 16).jpeg().toBuffer();
  const documents = [new File([createPdf()], 'card.pdf'), new File([photo], 'card.jpg')];
  const encodedForm = new Response(createVerificationForm('cleaner', documents));
  return {
    contentType: encodedForm.headers.get('content-type')!,
    body: Buffer.from(await encodedForm.arrayBuffer()),
  };
}

/** Uploads each of `bodies` as the worker's first request, and returns the distinct statuses. */
async function collectStatuses(world: World, contentType: string, bodies: Buffer[]) {
  const { token } = await world.addWorker({ roles: [] });
  const headers = { authorization: `Bearer ${token}`, 'content-type': contentType };
  const statuses = new Set<number>();
  for (const body of bodies) {
    const response = await fetch(`${world.url}/verifications`, { method: 'POST', headers, body });
    statuses.add(response.status);
    await response.text();
    if (response.ok) await world.db.deleteFrom('verifications').execute();
  }
  return statuses;
}

test('an upload that is cut off at any offset is a 400', async ({ world }) => {
  const { contentType, body } = await encodeUpload();
  // The final line break is optional, so a form without it is still complete.
  const lengthArbitrary = fc.nat(body.length - '\r\n'.length - 1);
  const lengths = fc.sample(lengthArbitrary, { seed: SEED, numRuns: UPLOAD_COUNT });
  const bodies = lengths.map((length) => body.subarray(0, length));
  expect(await collectStatuses(world, contentType, bodies)).toEqual(new Set([400]));
});

test('an upload with corrupted bytes is a 200 or a 400', async ({ world }) => {
  const { contentType, body } = await encodeUpload();
  const editArbitrary = fc.record({ offset: fc.nat(body.length - 1), byte: fc.nat(255) });
  const bodyArbitrary = fc.array(editArbitrary, { minLength: 1, maxLength: 4 }).map((edits) => {
    const corruptedBody = Buffer.from(body);
    for (const { offset, byte } of edits) corruptedBody[offset] = byte;
    return corruptedBody;
  });
  const bodies = fc.sample(bodyArbitrary, { seed: SEED, numRuns: UPLOAD_COUNT, unbiased: true });
  expect(await collectStatuses(world, contentType, bodies)).toEqual(new Set([200, 400]));
});

test('an upload can be sent again after its connection dropped', async ({ world }) => {
  const worker = await world.addWorker({ roles: [] });
  const { contentType, body } = await encodeUpload();
  const upload = request(`${world.url}/verifications`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${worker.token}`,
      'content-type': contentType,
      'content-length': body.length,
    },
  });
  await new Promise((resolve) => upload.write(body.subarray(0, -200), resolve));
  // This round trip lets the server start reading the upload.
  await worker.get('/me');

  await once(upload.destroy(), 'error');

  expect((await requestVerification(worker, 'cleaner')).status).toBe(200);
});

test('a photo 30,000 pixels wide and 1 high is accepted', async ({ world }) => {
  const worker = await world.addWorker({ roles: [] });
  const photo = await createImage(30_000, 1).jpeg().toBuffer();
  expect((await requestVerification(worker, 'cleaner', [new File([photo], 'strip.jpg')])).status).toBe(200);
});
