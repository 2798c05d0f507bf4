import { withDatabase } from '@relevo/server/db/one-off';
import { expect } from 'vitest';
import { runScript } from '../support/run-script';
import { test } from '../support/server-test';
import { connectSocket } from '../support/sockets';
import { withTestDatabase } from '../support/test-database';
import { TEST_SECRET } from '../support/world';

const CONTACT = 'dana@example.com';

const runAdmin = (databaseUrl: string, ...args: string[]) =>
  runScript('admin', { DATABASE_URL: databaseUrl }, ...args);

test('grant-ops creates the account in an empty database', () =>
  withTestDatabase(async (databaseUrl) => {
    const result = await runAdmin(databaseUrl, 'grant-ops', ' Dana@Example.com');

    const users = await withDatabase(databaseUrl, (pool) => pool.query('select auth_id, is_ops from users'));
    expect(result).toEqual({ exitCode: 0, output: 'dana@example.com is an operations account.' });
    expect(users.rows).toEqual([{ auth_id: CONTACT, is_ops: true }]);
  }));

test('grant-ops finds an existing account by an unquoted phone number', async ({ world }) => {
  const worker = await world.addWorker({ authId: '+13125550142' });
  await runAdmin(world.databaseUrl, 'grant-ops', '312', '555-0142');
  expect((await worker.get('/me')).body.isOps).toBe(true);
});

test('revoke-ops applies to the next call', async ({ world }) => {
  const ops = await world.addOps({ authId: CONTACT });
  await runAdmin(world.databaseUrl, 'revoke-ops', CONTACT);
  expect((await ops.get('/ops/verifications')).status).toBe(403);
});

test('revoke-ops disconnects an open socket in a running server', async ({ world }) => {
  const ops = await world.addOps({ authId: CONTACT });
  const { socket } = await connectSocket(world.url, ops);

  await runAdmin(world.databaseUrl, 'revoke-ops', CONTACT);

  await expect.poll(() => socket.connected).toBe(false);
});

test('revoke-ops fails for an unknown contact', async ({ world }) => {
  expect(await runAdmin(world.databaseUrl, 'revoke-ops', CONTACT)).toEqual({
    exitCode: 1,
    output: 'No account has the contact dana@example.com.',
  });
});

test('unlock lets a locked contact request a code', async ({ world }) => {
  const requestCode = () => world.stranger.post('/auth/otp/request', { contact: CONTACT });
  for (let attempt = 0; attempt < 5; attempt++) {
    await world.stranger.post('/auth/otp/verify', { contact: CONTACT, code: '000000' });
  }
  expect((await requestCode()).status).toBe(429);

  await runScript('admin', { DATABASE_URL: world.databaseUrl, APP_SECRET: TEST_SECRET }, 'unlock', CONTACT);

  expect((await requestCode()).status).toBe(200);
});

test.for([
  { args: ['promote', CONTACT], expected: 'Usage: npm run admin' },
  { args: ['grant-ops'], expected: 'Usage: npm run admin' },
  { args: ['grant-ops', 'dana'], expected: 'CONTACT "dana" is not valid' },
  { args: ['unlock', CONTACT], expected: 'APP_SECRET is not set' },
])('$args fails with "$expected"', async ({ args, expected }, { databaseUrl }) => {
  expect(await runAdmin(databaseUrl, ...args)).toEqual({
    exitCode: 1,
    output: expect.stringContaining(expected),
  });
});
