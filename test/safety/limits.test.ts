import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { describe, expect } from 'vitest';
import { createServerTest } from '../support/server-test';
import { connectSocket } from '../support/sockets';

const test = createServerTest({ trustProxy: 1 });

/** Sends the headers of a POST and none of its body, so a response proves that the server did not wait for it. */
async function postHeadersOnly(url: string, headers: Record<string, string | number>) {
  const pendingRequest = request(url, { method: 'POST', headers });
  pendingRequest.flushHeaders();
  const [response] = (await once(pendingRequest, 'response')) as [IncomingMessage];
  pendingRequest.destroy();
  return response.statusCode;
}

describe('requests', () => {
  test.for([
    { path: '/me/device-token', contentType: 'application/json', byteCount: 65_537, expectedStatus: 413 },
    {
      path: '/verifications',
      contentType: 'multipart/form-data; boundary=x',
      byteCount: 16e6,
      expectedStatus: 400,
    },
  ])('$path rejects $byteCount bytes before reading them', async (testCase, { world }) => {
    const { token } = await world.addWorker();
    const status = await postHeadersOnly(world.url + testCase.path, {
      authorization: `Bearer ${token}`,
      'content-type': testCase.contentType,
      'content-length': testCase.byteCount,
    });
    expect(status).toBe(testCase.expectedStatus);
  });

  test('each account has 3,000 calls a minute across all routes', async ({ world }) => {
    const worker = await world.addWorker();
    await worker.get('/me');
    await (await world.addWorker()).get('/me');

    const { headers } = await worker.get('/roles');

    expect(headers.get('x-ratelimit-remaining')).toBe('2998');
  });

  test('the 61st upload in a minute is a 429 with Retry-After', async ({ world }) => {
    const worker = await world.addWorker();
    await Promise.all(Array.from({ length: 60 }, () => worker.post('/verifications', new FormData())));

    const { status, body, headers } = await worker.post('/verifications', new FormData());

    expect({ status, code: body.code }).toEqual({ status: 429, code: 'rate_limited' });
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
  });

  test('the addresses of an IPv6 /64 share one sign-in limit', async ({ world }) => {
    const requestCode = (contact: string, address: string) =>
      world.stranger.post('/auth/otp/request', { contact }, { 'x-forwarded-for': address });
    await requestCode('first@example.com', '2001:db8:0:1::1');
    await world.db.updateTable('signInWindows').set({ calls: 600 }).execute();

    expect((await requestCode('second@example.com', '2001:db8:0:1::2')).status).toBe(429);
    expect((await requestCode('second@example.com', '2001:db8:0:2::2')).status).toBe(200);
  });
});

describe('sockets', () => {
  test("an account's 21st socket is rejected", async ({ world }) => {
    const worker = await world.addWorker();
    await Promise.all(Array.from({ length: 20 }, () => connectSocket(world.url, worker)));
    await expect(connectSocket(world.url, worker)).rejects.toThrow('too_many_sockets');
  });

  test('a socket that sends over 300 packets in a minute is closed', async ({ world }) => {
    const { socket } = await connectSocket(world.url, await world.addWorker());
    for (let packetIndex = 0; packetIndex <= 300; packetIndex++) socket.emit('follow', []);
    await expect.poll(() => socket.connected).toBe(false);
  });

  test('an oversized or invalid message closes the socket', async ({ world }) => {
    const worker = await world.addWorker();
    const messages = [
      { event: 'unknown', payload: 'x'.repeat(4097) },
      { event: 'follow', payload: Array(21).fill(worker.id) },
      { event: 'follow', payload: ['ops'] },
      { event: 'follow', payload: null },
    ];
    for (const { event, payload } of messages) {
      const { socket } = await connectSocket(world.url, worker);
      socket.emit(event, payload);
      await expect.poll(() => socket.connected).toBe(false);
    }
  });
});
