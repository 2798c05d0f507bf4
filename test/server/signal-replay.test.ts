import { MAX_REPLAY_MS } from '@relevo/domain/live';
import { expect } from 'vitest';
import { getPointFromHome, postShift } from '../support/feed-data';
import type { Person } from '../support/seed';
import { createServerTest } from '../support/server-test';
import { connectSocket } from '../support/sockets';
import type { World } from '../support/world';

const test = createServerTest({});

/** Posts a shift and waits until its pulse has been delivered to the connected sockets. */
async function deliverPulse(world: World) {
  const { pulseMessages } = await connectSocket(world.url, await world.addWorker());
  const shift = await postShift(await world.addOps(), (await world.addSite()).id);
  await expect.poll(() => pulseMessages).toHaveLength(1);
  return shift;
}

/** Connects and returns the replayed pulses. Messages are ordered, so a later signal marks the end. */
async function collectReplayedPulses(world: World, worker: Person, replayMs: unknown) {
  const { pulseMessages, staleTopics } = await connectSocket(world.url, { token: worker.token, replayMs });
  world.ctx.signals.worker(worker.id, 'reviews');
  await expect.poll(() => staleTopics).toContain('reviews');
  return pulseMessages.flat();
}

test('a pulse from before the handshake is replayed', async ({ world }) => {
  const worker = await world.addWorker();
  const shift = await deliverPulse(world);

  expect(await collectReplayedPulses(world, worker, MAX_REPLAY_MS)).toMatchObject([{ id: shift.id }]);
});

test('a stale topic from before the handshake is replayed', async ({ world }) => {
  const worker = await world.addWorker();
  const firstSocket = await connectSocket(world.url, worker);
  world.ctx.signals.worker(worker.id, 'bookings');
  await expect.poll(() => firstSocket.staleTopics).toEqual(['bookings']);

  const secondSocket = await connectSocket(world.url, { token: worker.token, replayMs: MAX_REPLAY_MS });

  await expect.poll(() => secondSocket.staleTopics).toEqual(['bookings']);
});

test('a pulse is not replayed to a worker in another area', async ({ world }) => {
  const worker = await world.addWorker(getPointFromHome(400));
  await deliverPulse(world);

  expect(await collectReplayedPulses(world, worker, MAX_REPLAY_MS)).toEqual([]);
});

test.for([undefined, '1000', MAX_REPLAY_MS + 1])(
  'replayMs %s replays nothing',
  async (replayMs, { world }) => {
    const worker = await world.addWorker();
    await deliverPulse(world);

    expect(await collectReplayedPulses(world, worker, replayMs)).toEqual([]);
  },
);
