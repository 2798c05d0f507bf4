import { HOUR_MS, MINUTE_MS } from '@relevo/domain/time';
import { afterEach, describe, expect, vi } from 'vitest';
import { getPointFromHome, postShift } from '../support/feed-data';
import type { Person } from '../support/seed';
import { createServerTest } from '../support/server-test';
import { connectSocket, type SocketRecorder } from '../support/sockets';
import type { World } from '../support/world';

const test = createServerTest({});

/** No action in this file signals this topic. */
const MARKER_TOPIC = 'reviews';

/** Waits until every earlier signal has arrived. Messages of one flush are unordered, so it takes two markers. */
async function waitForSignals(world: World, person: Person, { staleTopics }: SocketRecorder) {
  for (let markerIndex = 0; markerIndex < 2; markerIndex++) {
    world.ctx.signals.worker(person.id, MARKER_TOPIC);
    await expect.poll(() => staleTopics).toContain(MARKER_TOPIC);
    staleTopics.splice(staleTopics.indexOf(MARKER_TOPIC), 1);
  }
}

/** Signals every shift in one burst, and returns the ids that `recorder` receives. */
async function signalAllShifts(world: World, person: Person, recorder: SocketRecorder) {
  recorder.pulseMessages.length = 0;
  const rows = await world.db.selectFrom('shifts').selectAll().execute();
  for (const row of rows) world.ctx.signals.shift('spots', row);
  await waitForSignals(world, person, recorder);
  return recorder.pulseMessages.flat().map((pulse) => pulse.id);
}

test('a handshake without a valid token is rejected', async ({ world }) => {
  for (const token of [undefined, '', 'unknown', '\0', 42, { length: 1 }]) {
    await expect(connectSocket(world.url, { token })).rejects.toThrow('unauthorized');
  }
});

test('a booking signals its owner and operations, but not another worker', async ({ world }) => {
  const people = [await world.addWorker(), await world.addOps(), await world.addWorker()];
  const recorders = await Promise.all(people.map((person) => connectSocket(world.url, person)));
  const [owner] = people;

  await owner.post(`/shifts/${(await world.addShift()).id}/book`);

  await Promise.all(people.map((person, index) => waitForSignals(world, person, recorders[index])));
  expect(recorders.map(({ staleTopics }) => staleTopics.sort())).toEqual([
    ['bookings', 'me', 'notices', 'shifts'],
    ['ops-shifts', 'ops-today'],
    [],
  ]);
});

describe('pulses', () => {
  test("exclude the shifts above the worker's tier", async ({ world }) => {
    const newShift = await world.addShift({ minTier: 'new' });
    const trustedShift = await world.addShift({ minTier: 'trusted' });
    await world.addShift({ minTier: 'top' });
    const worker = await world.addWorker({ tier: 'trusted' });

    const shiftIds = await signalAllShifts(world, worker, await connectSocket(world.url, worker));

    expect(shiftIds.sort()).toEqual([newShift.id, trustedShift.id].sort());
  });

  test('do not reach an account with no verified role', async ({ world }) => {
    await world.addShift();
    const worker = await world.addWorker({ roles: [] });
    expect(await signalAllShifts(world, worker, await connectSocket(world.url, worker))).toEqual([]);
  });

  test('of a followed shift exclude the tier-locked shifts near it', async ({ world }) => {
    const site = await world.addSite(getPointFromHome(400));
    const followedShift = await world.addShift({ site });
    await world.addShift({ site, minTier: 'trusted' });
    const worker = await world.addWorker();
    const recorder = await connectSocket(world.url, worker);

    recorder.socket.emit('follow', [followedShift.id]);

    await expect.poll(() => signalAllShifts(world, worker, recorder)).toEqual([followedShift.id]);
  });

  test('tell a lower tier when a listed shift becomes tier-locked', async ({ world }) => {
    const ops = await world.addOps();
    const { pulseMessages } = await connectSocket(world.url, await world.addWorker());
    const shift = await postShift(ops, (await world.addSite()).id);

    await ops.patch(`/ops/shifts/${shift.id}`, { minTier: 'top' });

    await expect.poll(() => pulseMessages.flat().at(-1)).toMatchObject({ id: shift.id, minTier: 'top' });
  });
});

describe('periodic reauthorization', () => {
  /** Fakes `setInterval` after the server has started, so that only this socket's timer is affected. */
  function connectWithFakeInterval(world: World, person: Person) {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    return connectSocket(world.url, person);
  }

  afterEach(() => void vi.useRealTimers());

  test('stops the pulses of a tier that the worker has lost', async ({ world }) => {
    const newShift = await world.addShift();
    await world.addShift({ minTier: 'trusted' });
    const worker = await world.addWorker({ tier: 'trusted' });
    const recorder = await connectWithFakeInterval(world, worker);

    await world.db.updateTable('users').set({ tier: 'new' }).execute();
    vi.advanceTimersByTime(MINUTE_MS);

    await expect.poll(() => signalAllShifts(world, worker, recorder)).toEqual([newShift.id]);
  });

  test('disconnects a socket 12 hours after the last operations call', async ({ world }) => {
    const ops = await world.addOps();
    world.clock.advance(11 * HOUR_MS);
    const recorder = await connectWithFakeInterval(world, ops);
    vi.advanceTimersByTime(MINUTE_MS);
    await waitForSignals(world, ops, recorder);

    world.clock.advance(HOUR_MS);
    vi.advanceTimersByTime(MINUTE_MS);

    await expect.poll(() => recorder.socket.connected).toBe(false);
  });
});
