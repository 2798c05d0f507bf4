import { MINUTE_MS } from '@relevo/domain/time';
import { sql } from 'kysely';
import { describe, expect, vi } from 'vitest';
import { TEST_START } from '../support/clock';
import { createNotices, VERIFIED_EVENT } from '../support/notices';
import { createServerTest } from '../support/server-test';
import type { World } from '../support/world';

const test = createServerTest({ publicUrl: 'https://relevo.example.com' });
const PHONE = '+13125550142';
const DEVICE = { token: 'device-1', platform: 'android' };

async function addWorkerWithDevice(world: World) {
  const worker = await world.addWorker();
  await worker.post('/me/device-token', DEVICE);
  return worker;
}

/** Runs `assertState` while a sweep is waiting on a mail send. */
async function runWhileMailHangs(world: World, assertState: () => Promise<void>) {
  let resolveSend = () => {};
  const pendingSend = new Promise<void>((resolve) => (resolveSend = resolve));
  const sendSpy = vi.spyOn(world.outbox.mail, 'send').mockReturnValueOnce(pendingSend);
  const sweep = world.sweep('deliver-notices');
  await vi.waitFor(() => expect(sendSpy).toHaveBeenCalled(), { timeout: 5000 });
  try {
    await assertState();
  } finally {
    resolveSend();
    await sweep;
  }
}

describe('mail', () => {
  test("is in the worker's language and links to the screen", async ({ world }) => {
    await createNotices(world, await world.addWorker({ authId: 'luz@example.com', locale: 'es' }));
    await world.sweep('deliver-notices');
    expect(world.outbox.mail.sent).toEqual([
      {
        to: 'luz@example.com',
        subject: 'Verificación aprobada: Limpieza',
        text: 'Ya puedes reservar turnos en este puesto.\n\nÁbrelo en Relevo: https://relevo.example.com/app/shifts',
      },
    ]);
  });

  test("never goes to a phone account's unverified payout e-mail", async ({ world }) => {
    const worker = await world.addWorker({ authId: PHONE });
    await worker.post(`/shifts/${(await world.addShift()).id}/book`);
    await world.sweep('deliver-notices');
    expect(world.outbox.mail.sent).toEqual([]);
    expect(world.outbox.sms.sent).toEqual([
      { to: PHONE, text: expect.stringContaining("Relevo: You're booked") },
    ]);
  });

  test('for a payout e-mail change is replaced by a text to the sign-in phone', async ({ world }) => {
    const worker = await world.addWorker({ authId: PHONE });
    await worker.patch('/me', { payoutEmail: 'changed@example.com' });
    await world.sweep('deliver-notices');
    expect(world.outbox.sms.sent).toMatchObject([{ to: PHONE }]);
    expect(world.outbox.mail.sent).toEqual([]);
  });

  test('is not sent to an anonymised account', async ({ world }) => {
    await createNotices(world, await world.addAccount({ anonymisedAt: world.clock.now() }));
    await world.sweep('deliver-notices');
    expect(world.outbox.mail.sent).toEqual([]);
  });

  test('is sent once per notice by concurrent sweeps', async ({ world }) => {
    await createNotices(world, await world.addWorker(), Array(45).fill(VERIFIED_EVENT));
    // On a busy event loop, a sweep stops after one batch.
    do {
      await Promise.all([1, 2, 3].map(() => world.sweep('deliver-notices')));
    } while (await world.db.selectFrom('noticeDeliveries').select('id').executeTakeFirst());
    expect(world.outbox.mail.sent).toHaveLength(45);
  });
});

describe('with SMTP down', () => {
  test('the retry delay doubles', async ({ world }) => {
    world.clock.freezeAt(TEST_START);
    await createNotices(world, await world.addWorker());
    const attemptMinutes: number[] = [];
    vi.spyOn(world.outbox.mail, 'send').mockImplementation(async () => {
      attemptMinutes.push(world.clock.now().getUTCMinutes());
      throw new Error('ECONNREFUSED');
    });
    for (let minute = 0; minute < 10; minute++) {
      await world.sweep('deliver-notices');
      world.clock.advance(MINUTE_MS);
    }
    expect(attemptMinutes).toEqual([0, 1, 3, 7]);
  });

  test('the retry sends the mail without repeating the push', async ({ world }) => {
    await createNotices(world, await addWorkerWithDevice(world));
    world.outbox.mail.failure = new Error('ECONNREFUSED');
    await world.sweep('deliver-notices');
    world.outbox.mail.failure = undefined;
    world.clock.advance(MINUTE_MS);
    await world.sweep('deliver-notices');
    expect(world.outbox.mail.sent).toHaveLength(1);
    expect(world.outbox.push.sent).toHaveLength(1);
  });
});

test('a backlog for a rejected address does not block other workers', async ({ world }) => {
  const recipients: string[] = [];
  vi.spyOn(world.outbox.mail, 'send').mockImplementation(async ({ to }) => {
    if (to === 'invalid@example.com') throw new Error('550 No such user');
    recipients.push(to);
  });
  const rejectedWorker = await world.addWorker({ authId: 'invalid@example.com' });
  await createNotices(world, rejectedWorker, Array(35).fill(VERIFIED_EVENT));
  await createNotices(world, await world.addWorker({ authId: 'valid@example.com' }));
  world.startTimedWork();
  await expect.poll(() => recipients, { timeout: 15_000 }).toEqual(['valid@example.com']);
});

describe('with SMTP hanging', () => {
  test('no transaction stays open', async ({ world }) => {
    await createNotices(world, await world.addWorker());
    await runWhileMailHangs(world, async () => {
      const { rows } = await sql`
        select pid from pg_stat_activity where datname = current_database() and state = 'idle in transaction'
      `.execute(world.db);
      expect(rows).toEqual([]);
    });
  });

  test('a second sweep does not repeat the send', async ({ world }) => {
    await createNotices(world, await world.addWorker());
    await runWhileMailHangs(world, async () => {
      await world.sweep('deliver-notices');
      expect(world.outbox.mail.send).toHaveBeenCalledOnce();
    });
  });

  test('the push is still sent', async ({ world }) => {
    await createNotices(world, await addWorkerWithDevice(world));
    await runWhileMailHangs(world, () =>
      expect.poll(() => world.outbox.push.sent, { timeout: 5000 }).toHaveLength(1),
    );
  });
});

describe('push', () => {
  test('carries the title and link to the registered device', async ({ world }) => {
    await createNotices(world, await addWorkerWithDevice(world));
    await world.sweep('deliver-notices');
    expect(world.outbox.push.sent).toMatchObject([
      { ...DEVICE, title: "You're verified: Cleaner", link: '/app/shifts' },
    ]);
  });

  test('stops at sign-out', async ({ world }) => {
    const worker = await addWorkerWithDevice(world);
    await worker.post('/auth/sign-out');
    await createNotices(world, worker);
    await world.sweep('deliver-notices');
    expect(world.outbox.push.sent).toEqual([]);
  });

  test("uses only a session's latest token", async ({ world }) => {
    const worker = await addWorkerWithDevice(world);
    await worker.post('/me/device-token', { ...DEVICE, token: 'device-2' });
    await createNotices(world, worker);
    await world.sweep('deliver-notices');
    expect(world.outbox.push.sent).toMatchObject([{ token: 'device-2' }]);
  });

  test('is not retried on a device that another account has registered', async ({ world }) => {
    await createNotices(world, await addWorkerWithDevice(world));
    world.outbox.push.failure = new Error('unavailable');
    await world.sweep('deliver-notices');
    world.outbox.push.failure = undefined;
    await addWorkerWithDevice(world);
    world.clock.advance(MINUTE_MS);
    await world.sweep('deliver-notices');
    expect(world.outbox.push.sent).toEqual([]);
  });

  test('rejects a token with a NUL character', async ({ world }) => {
    const worker = await world.addWorker();
    expect((await worker.post('/me/device-token', { ...DEVICE, token: 'a\0b' })).status).toBe(400);
  });
});
