import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@relevo/domain/time';
import { describe, expect } from 'vitest';
import { IN_SPANISH } from '../support/api-client';
import { TEST_START } from '../support/clock';
import { otherCodeThan } from '../support/outbox';
import { createServerTest, test } from '../support/server-test';
import type { World } from '../support/world';

const ANA = 'ana@example.com';

const request = (world: World, contact = ANA) => world.stranger.post('/auth/otp/request', { contact });
const verify = (world: World, code: string, contact = ANA) =>
  world.stranger.post('/auth/otp/verify', { contact, code });

async function freshCode(world: World, contact = ANA) {
  expect((await request(world, contact)).status).toBe(200);
  return world.outbox.codeFor(contact);
}

async function fail(world: World, times: number, rightCode: string) {
  for (let failure = 0; failure < times; failure++) {
    expect((await verify(world, otherCodeThan(rightCode))).body.message).toBe('Code not valid');
  }
}

describe('contacts', () => {
  test('an e-mail address is the same account however it is typed', async ({ world }) => {
    const worker = await world.addWorker({ authId: ANA });
    expect((await request(world, ' Ana@Example.com')).body).toEqual({});
    const code = world.outbox.codeFor(ANA);
    expect(world.outbox.mail.sent[0].subject).toContain(code);
    expect((await verify(world, code, 'ANA@example.com ')).body).toMatchObject({
      isNew: false,
      user: { id: worker.id },
    });
  });

  test('a phone number is the same account however it is typed', async ({ world }) => {
    await request(world, '(312) 555-0142');
    const { body } = await verify(world, world.outbox.codeFor('+13125550142'), '+1 312 555 0142');
    expect(body).toMatchObject({
      isNew: true,
      user: { authId: '+13125550142', reliability: 80, tier: 'new' },
    });
  });

  test('a bad contact is a field error in the language asked for', async ({ world }) => {
    const { status, body } = await world.stranger.post('/auth/otp/request', { contact: 'ana@' }, IN_SPANISH);
    expect([status, body.code, body.fields.contact]).toEqual([
      400,
      'invalid',
      'Escribe un correo como nombre@ejemplo.com.',
    ]);
  });

  createServerTest({ providers: { sms: undefined } })(
    'with no SMS sender a phone number is refused in plain words',
    async ({ world }) => {
      expect((await world.stranger.get('/auth/options')).body).toEqual({ phone: false });
      expect((await request(world, '312 555 0142')).body.message).toMatch(/Use your e-mail/);
    },
  );
});

describe('codes', () => {
  test('a code works once, also under parallel tries', async ({ world }) => {
    const code = await freshCode(world);
    const answers = await Promise.all(Array.from({ length: 5 }, () => verify(world, code)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400, 400]);
  });

  test('a code lasts ten minutes', async ({ world }) => {
    world.clock.freezeAt(TEST_START);
    const [anas, bens] = [await freshCode(world), await freshCode(world, 'ben@example.com')];
    world.clock.advance(10 * MINUTE_MS - 1);
    expect((await verify(world, anas)).status).toBe(200);
    world.clock.advance(1);
    expect((await verify(world, bens, 'ben@example.com')).body.code).toBe('code_invalid');
  });

  test('a resend waits 30 s unless the last code was used, and an earlier code still works', async ({
    world,
  }) => {
    world.clock.freezeAt(TEST_START);
    const first = await freshCode(world);
    const tooSoon = await request(world);
    expect([tooSoon.status, tooSoon.headers.get('retry-after')]).toEqual([429, '30']);
    world.clock.advance(30 * SECOND_MS);
    await freshCode(world);
    expect((await verify(world, first)).status).toBe(200);
    expect((await request(world)).status).toBe(200);
  });

  test('a code that could not be sent says so, and does not delay the retry', async ({ world }) => {
    world.outbox.mail.failure = new Error(`550 <${ANA}> rejected`);
    expect((await request(world)).body.code).toBe('delivery_failed');
    expect(world.logLines.join()).not.toContain(ANA);
    world.outbox.mail.failure = undefined;
    expect((await request(world)).status).toBe(200);
  });

  test('neither a code nor a token is stored as it was sent', async ({ world }) => {
    const code = await freshCode(world);
    const { codeHash } = await world.db.selectFrom('signInCodes').selectAll().executeTakeFirstOrThrow();
    const { token } = (await verify(world, code)).body;
    const { tokenHash } = await world.db.selectFrom('sessions').selectAll().executeTakeFirstOrThrow();
    expect(Buffer.from(token, 'base64url')).toHaveLength(32);
    expect([
      codeHash.includes(code),
      tokenHash.includes(token),
      tokenHash.toString('base64url') === token,
    ]).toEqual([false, false, false]);
  });
});

describe('locks and limits', () => {
  test('five failures lock a contact for 15 minutes, then longer each time up to an hour', async ({
    world,
  }) => {
    world.clock.freezeAt(TEST_START);
    for (const minutes of [15, 30, 60, 60]) {
      const code = await freshCode(world);
      await fail(world, 5, code);
      const locked = await verify(world, code);
      expect([locked.status, locked.headers.get('retry-after')]).toEqual([429, String(minutes * 60)]);
      world.clock.advance(minutes * MINUTE_MS);
    }
    expect((await verify(world, await freshCode(world))).status).toBe(200);
  });

  test('four failures, a resend and one more still lock, and existing sign-ins survive', async ({
    world,
  }) => {
    const worker = await world.addWorker({ authId: ANA });
    await fail(world, 4, await freshCode(world));
    world.clock.advance(11 * MINUTE_MS);
    const code = await freshCode(world);
    await fail(world, 1, code);
    expect((await verify(world, code)).body.code).toBe('locked');
    expect((await worker.get('/me')).status).toBe(200);
  });

  test('200 people on one network sign in, and a flood from it is then refused', async ({ world }) => {
    const contacts = Array.from({ length: 200 }, (_, index) => `crew${index}@example.com`);
    const answers = await Promise.all(
      contacts.map(async (contact) => verify(world, await freshCode(world, contact), contact)),
    );
    expect(answers.filter(({ status }) => status === 200)).toHaveLength(200);
    await world.db.updateTable('signInWindows').set({ calls: 600 }).execute();
    expect((await request(world)).body.code).toBe('rate_limited');
    world.clock.advance(10 * MINUTE_MS);
    expect((await request(world)).status).toBe(200);
  });
});

describe('tokens', () => {
  test('a token lasts 30 idle days, or 12 idle hours for operations', async ({ world }) => {
    const [worker, ops] = [await world.addWorker(), await world.addOps()];
    world.clock.advance(11 * HOUR_MS);
    expect((await ops.get('/me')).status).toBe(200);
    world.clock.advance(12 * HOUR_MS);
    expect((await ops.get('/me')).status).toBe(401);
    for (const [idleDays, status] of [
      [28, 200],
      [29, 200],
      [30, 401],
    ]) {
      world.clock.advance(idleDays * DAY_MS);
      expect((await worker.get('/me')).status).toBe(status);
    }
  });

  test('signing out revokes the token', async ({ world }) => {
    const worker = await world.addWorker();
    expect(
      (await worker.post('/auth/sign-out', undefined, { 'content-type': 'application/json' })).status,
    ).toBe(200);
    expect((await worker.get('/me')).body.code).toBe('unauthorized');
  });

  test('the sweep clears expired codes and tokens, and keeps live ones', async ({ world }) => {
    const [worker] = [await world.addWorker(), await world.addOps(), await freshCode(world)];
    world.clock.advance(2 * DAY_MS);
    await freshCode(world, 'ben@example.com');
    await world.sweep('clear-expired');
    expect(await world.db.selectFrom('sessions').select('userId').execute()).toEqual([{ userId: worker.id }]);
    expect(await world.db.selectFrom('signInCodes').select('id').execute()).toHaveLength(1);
  });
});
