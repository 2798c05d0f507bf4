import { MINUTE_MS } from '@relevo/domain/time';
import { describe, expect } from 'vitest';
import { createApiClient, IN_SPANISH } from '../support/api-client';
import { TEST_START } from '../support/clock';
import { test } from '../support/server-test';
import type { World } from '../support/world';

const STAMFORD = { postcode: '06902', town: 'Stamford, CT', lat: 41.0602, lng: -73.5445 };

const listNotices = (world: World) => world.db.selectFrom('notices').select('kind').execute();

describe('GET /postcodes/:postcode', () => {
  test('returns the town and coordinates', async ({ world }) => {
    const account = await world.addAccount();
    expect((await account.get('/postcodes/06902-1234')).body).toEqual(STAMFORD);
  });

  test('returns 404 for an unassigned code', async ({ world }) => {
    const account = await world.addAccount();
    expect((await account.get('/postcodes/00000')).status).toBe(404);
  });
});

describe('PATCH /me', () => {
  test('creates a profile from normalized input', async ({ world }) => {
    const account = await world.addAccount();
    const { body } = await account.patch('/me', {
      name: ' José O’Neil ',
      dob: '2000-05-10',
      postcode: ' 06902-1234 ',
      radiusKm: 35,
      payoutEmail: ' Jose@Example.com',
      locale: 'es',
    });
    expect(body).toMatchObject({
      hasProfile: true,
      name: 'José O’Neil',
      dob: '2000-05-10',
      ...STAMFORD,
      radiusKm: 35,
      payoutEmail: 'jose@example.com',
      locale: 'es',
    });
  });

  test('leaves omitted fields unchanged', async ({ world }) => {
    const worker = await world.addWorker();
    const { body } = await worker.patch('/me', { weekMask: 5, shiftAlerts: true });
    expect(body).toEqual({ ...worker.user, weekMask: 5, shiftAlerts: true });
  });

  test('ignores fields that are not part of the profile', async ({ world }) => {
    const worker = await world.addWorker();
    const { body } = await worker.patch('/me', {
      radiusKm: 10,
      isOps: true,
      tier: 'top',
      reliability: 100,
      lat: 1,
      authId: 'other@example.com',
    });
    expect(body).toEqual({ ...worker.user, radiusKm: 10 });
  });

  test.for([
    { field: 'name', value: '' },
    { field: 'name', value: null },
    { field: 'dob', value: '2009-01-08' },
    { field: 'postcode', value: '6902' },
    { field: 'postcode', value: '00000' },
    { field: 'radiusKm', value: 1e30 },
    { field: 'payoutEmail', value: 'ana@' },
    { field: 'weekMask', value: 2 ** 31 },
  ])('rejects $field = $value with a field error', async ({ field, value }, { world }) => {
    const worker = await world.addWorker();
    expect(await worker.patch('/me', { [field]: value })).toMatchObject({
      status: 400,
      body: { code: 'invalid', fields: { [field]: expect.any(String) } },
    });
  });

  test('localizes field errors', async ({ world }) => {
    const worker = await world.addWorker();
    const { body } = await worker.patch('/me', { name: '' }, IN_SPANISH);
    expect(body.fields).toEqual({ name: 'Escribe tu nombre legal.' });
  });
});

describe('payout e-mail', () => {
  test('a change on a token over 10 minutes old is refused and saves nothing', async ({ world }) => {
    world.clock.freezeAt(TEST_START);
    const worker = await world.addWorker();
    world.clock.advance(10 * MINUTE_MS + 1);
    const response = await worker.patch('/me', { payoutEmail: 'new@example.com', radiusKm: 45 });
    expect(response).toMatchObject({ status: 403, body: { code: 'code_required' } });
    expect((await worker.get('/me')).body).toMatchObject(worker.user);
  });

  test('a change succeeds after a new code', async ({ world }) => {
    const { user } = await world.addWorker();
    const contact = user.authId;
    world.clock.advance(11 * MINUTE_MS);
    await world.stranger.post('/auth/otp/request', { contact });
    const signIn = await world.stranger.post('/auth/otp/verify', {
      contact,
      code: world.outbox.codeFor(contact),
    });
    const { body } = await createApiClient(world.url, signIn.body.token).patch('/me', {
      payoutEmail: 'new@example.com',
    });
    expect(body.payoutEmail).toBe('new@example.com');
  });

  test('the first address needs no recent code', async ({ world }) => {
    const account = await world.addAccount();
    world.clock.advance(11 * MINUTE_MS);
    expect((await account.patch('/me', { payoutEmail: 'first@example.com' })).status).toBe(200);
  });

  test('the same address in another case needs no recent code', async ({ world }) => {
    const worker = await world.addWorker({ payoutEmail: 'ana@example.com' });
    world.clock.advance(11 * MINUTE_MS);
    expect((await worker.patch('/me', { payoutEmail: 'Ana@Example.com' })).status).toBe(200);
  });

  test('a change sent twice at once creates one notice', async ({ world }) => {
    const worker = await world.addWorker();
    const update = { payoutEmail: 'new@example.com' };
    await Promise.all([worker.patch('/me', update), worker.patch('/me', update)]);
    expect(await listNotices(world)).toEqual([{ kind: 'payout_email_changed' }]);
  });

  test('a change requeues a failed payout', async ({ world }) => {
    const worker = await world.addWorker();
    await world.db
      .insertInto('payouts')
      .values({
        userId: worker.id,
        amountCents: 13500,
        status: 'failed',
        failureReason: { en: 'No account', es: 'Sin cuenta' },
        createdAt: world.clock.now(),
      })
      .execute();
    await worker.patch('/me', { payoutEmail: 'new@example.com' });
    expect(await world.db.selectFrom('payouts').select('status').execute()).toEqual([{ status: 'queued' }]);
  });
});
