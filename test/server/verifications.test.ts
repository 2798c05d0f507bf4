import { ROLE_IDS } from '@relevo/domain/roles';
import { MINUTE_MS } from '@relevo/domain/time';
import { describe, expect } from 'vitest';
import { IN_SPANISH } from '../support/api-client';
import type { Person } from '../support/seed';
import { test } from '../support/server-test';
import {
  approveVerification,
  createPdf,
  rejectVerification,
  requestVerification,
} from '../support/verification-fixtures';
import { createVerificationForm } from '../support/verification-form';
import type { World } from '../support/world';

async function seedPendingRequest(world: World) {
  const worker = await world.addWorker({ roles: [] });
  const ops = await world.addOps();
  const { body: verification } = await requestVerification(worker, 'bartender', [
    new File([createPdf()], 'card.pdf'),
  ]);
  return { worker, ops, verification };
}

async function fetchBartenderRole(worker: Person) {
  const { body } = await worker.get('/roles');
  return body.items.find((role: { id: string }) => role.id === 'bartender');
}

describe('GET /roles', () => {
  test('lists the ten roles as unverified for a new account', async ({ world }) => {
    const account = await world.addAccount();
    expect((await account.get('/roles')).body.items).toMatchObject(
      ROLE_IDS.map((id) => ({ id, status: 'none' })),
    );
  });

  test('localizes the questions', async ({ world }) => {
    const account = await world.addAccount();
    const { body } = await account.get('/roles', IN_SPANISH);
    expect(body.items[0].questions[0]).toEqual({
      id: 'warehouse_experience',
      text: '¿Has surtido o empacado pedidos antes?',
    });
  });
});

describe('POST /verifications', () => {
  test('sets the role to pending', async ({ world }) => {
    const { worker, verification } = await seedPendingRequest(world);
    expect(await fetchBartenderRole(worker)).toMatchObject({ status: 'pending', verification });
  });

  test('requires a document for bartender', async ({ world }) => {
    const worker = await world.addWorker({ roles: [] });
    expect((await requestVerification(worker, 'bartender')).body.fields.documents).toMatch(
      /needs your certificate/,
    );
  });

  test.for([
    { field: 'roleId', value: 'pilot' },
    { field: 'answers', value: '{}' },
    { field: 'answers', value: '{"truncated":' },
  ])('rejects $field = $value with a field error', async ({ field, value }, { world }) => {
    const worker = await world.addWorker({ roles: [] });
    const form = createVerificationForm('cleaner');
    form.set(field, value);
    expect(await worker.post('/verifications', form)).toMatchObject({
      status: 400,
      body: { fields: { [field]: expect.any(String) } },
    });
  });

  test('stores one request when two arrive at once', async ({ world }) => {
    const worker = await world.addWorker({ roles: [] });
    const responses = await Promise.all([
      requestVerification(worker, 'cleaner'),
      requestVerification(worker, 'cleaner'),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('does not modify a pending request', async ({ world }) => {
    const { worker, verification } = await seedPendingRequest(world);
    const { body } = await requestVerification(worker, 'bartender', [new File([createPdf()], 'other.pdf')]);
    expect(body.code).toBe('already_pending');
    expect((await fetchBartenderRole(worker)).verification).toEqual(verification);
  });

  test('refuses a role that is already verified', async ({ world }) => {
    const worker = await world.addWorker({ roles: ['cleaner'] });
    expect((await requestVerification(worker, 'cleaner')).body.code).toBe('already_verified');
  });

  test('replaces a rejected request and its documents', async ({ world }) => {
    const { worker, ops, verification } = await seedPendingRequest(world);
    await rejectVerification(ops, verification.id, 'Expired');
    const { body } = await requestVerification(worker, 'bartender', [new File([createPdf()], 'renewed.pdf')]);
    expect(body).toMatchObject({ status: 'pending', reason: null, documents: [{ fileName: 'renewed.pdf' }] });
    expect((await worker.get(verification.documentUrls[0])).status).toBe(404);
  });
});

describe('GET /ops/verifications', () => {
  test('pages pending requests, oldest first', async ({ world }) => {
    const worker = await world.addWorker({ roles: ['bartender'] });
    const ops = await world.addOps();
    for (const roleId of ['server', 'cleaner', 'event_staff'] as const) {
      await requestVerification(worker, roleId);
      world.clock.advance(MINUTE_MS);
    }
    const { body: firstPage } = await ops.get('/ops/verifications?limit=2');
    const { body: secondPage } = await ops.get(`/ops/verifications?limit=2&cursor=${firstPage.nextCursor}`);
    expect(firstPage.items).toMatchObject([{ roleId: 'server' }, { roleId: 'cleaner' }]);
    expect(secondPage).toMatchObject({ items: [{ roleId: 'event_staff' }], nextCursor: null });
  });
});

describe('POST /ops/verifications/:id/decision', () => {
  test('approval adds the role to the worker', async ({ world }) => {
    const { worker, ops, verification } = await seedPendingRequest(world);
    await approveVerification(ops, verification.id);
    expect((await worker.get('/me')).body.roleIds).toEqual(['bartender']);
  });

  test('rejection requires a reason', async ({ world }) => {
    const { ops, verification } = await seedPendingRequest(world);
    expect((await rejectVerification(ops, verification.id)).body.fields).toEqual({
      reason: 'Give a reason.',
    });
  });

  test('rejection shows its reason to the worker', async ({ world }) => {
    const { worker, ops, verification } = await seedPendingRequest(world);
    await rejectVerification(ops, verification.id, 'Expired');
    expect(await fetchBartenderRole(worker)).toMatchObject({
      status: 'rejected',
      verification: { reason: 'Expired' },
    });
  });

  test('a decision is recorded in the history', async ({ world }) => {
    const { worker, ops, verification } = await seedPendingRequest(world);
    await rejectVerification(ops, verification.id, 'Expired');
    expect(await world.db.selectFrom('history').selectAll().execute()).toMatchObject([
      { action: 'verification_rejected', actorId: ops.id, workerId: worker.id, note: 'Expired' },
    ]);
  });

  test('a repeated decision succeeds without a second notice', async ({ world }) => {
    const { ops, verification } = await seedPendingRequest(world);
    await approveVerification(ops, verification.id);
    expect((await approveVerification(ops, verification.id)).status).toBe(200);
    expect(await world.db.selectFrom('notices').select('kind').execute()).toEqual([
      { kind: 'verification_approved' },
    ]);
  });

  test('of two reviewers deciding at once, one gets a conflict', async ({ world }) => {
    const { ops, verification } = await seedPendingRequest(world);
    const otherOps = await world.addOps();
    const responses = await Promise.all([
      approveVerification(ops, verification.id),
      rejectVerification(otherOps, verification.id, 'Expired'),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('a decision on a replaced request does not apply to its replacement', async ({ world }) => {
    const { worker, ops, verification } = await seedPendingRequest(world);
    await rejectVerification(ops, verification.id, 'Expired');
    await requestVerification(worker, 'bartender', [new File([createPdf()], 'renewed.pdf')]);
    await approveVerification(ops, verification.id);
    expect((await fetchBartenderRole(worker)).status).toBe('pending');
  });

  test('a reviewer cannot decide their own request', async ({ world }) => {
    const reviewer = await world.addWorker({ roles: [], isOps: true });
    const { body: verification } = await requestVerification(reviewer, 'cleaner');
    expect(await approveVerification(reviewer, verification.id)).toMatchObject({
      status: 403,
      body: { code: 'own_case' },
    });
  });
});
