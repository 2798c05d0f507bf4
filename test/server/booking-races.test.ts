import { readShift } from '@relevo/server/shifts/shift-view';
import { expect } from 'vitest';
import { createApiClient, type Answer } from '../support/api-client';
import { countOutcomes, findBookedUserIds, findInvariantViolations } from '../support/booking-assertions';
import type { Person } from '../support/seed';
import { startServerProcess } from '../support/server-process';
import { createSharedServerTest } from '../support/server-test';

type SendPost = (worker: Person, path: string) => Promise<Answer>;

/** The `sendPost` fixture alternates its requests between two production server processes that all tests share. */
const test = createSharedServerTest({ realTime: true }).extend<{ sendPost: SendPost }>({
  sendPost: [
    async ({ world }, provide) => {
      const { databaseUrl } = world;
      const servers = await Promise.all([startServerProcess(databaseUrl), startServerProcess(databaseUrl)]);
      let requestCount = 0;
      await provide((worker, path) => {
        requestCount += 1;
        return createApiClient(servers[requestCount % servers.length].url, worker.token).post(path);
      });
      await Promise.all(servers.map((server) => server.stop()));
    },
    { scope: 'file' },
  ],
});

test.for([1, 50])(
  '200 workers racing for a headcount of %i fill it exactly',
  async (headcount, { world, sendPost }) => {
    const workers = await world.addWorkers(200);
    const shift = await world.addShift({ headcount });

    const responses = await Promise.all(
      workers.map((worker) => sendPost(worker, `/shifts/${shift.id}/book`)),
    );

    const acknowledgedUserIds = responses
      .filter(({ status }) => status === 200)
      .map(({ body }) => body.userId);
    expect(countOutcomes(responses)).toEqual({ ok: headcount, full: 200 - headcount });
    expect(await findBookedUserIds(world.db, shift.id)).toEqual(acknowledgedUserIds.sort());
    expect(await readShift(world.db, shift.id)).toMatchObject({ status: 'full', bookedCount: headcount });
  },
);

test('a worker racing for two overlapping shifts gets exactly one', async ({ world, sendPost }) => {
  const workers = await world.addWorkers(40);
  const shifts = [
    await world.addShift({ headcount: 50 }),
    await world.addShift({ headcount: 50, inHours: 100 }),
  ];

  for (const worker of workers) {
    const responses = await Promise.all(shifts.map((shift) => sendPost(worker, `/shifts/${shift.id}/book`)));
    expect(countOutcomes(responses)).toEqual({ ok: 1, overlap: 1 });
  }

  const userIdsByShift = await Promise.all(shifts.map((shift) => findBookedUserIds(world.db, shift.id)));
  expect(userIdsByShift.flat()).toHaveLength(workers.length);
  expect(await findInvariantViolations(world.db)).toEqual([]);
});

test('a double tap on the last spot returns one booking to both requests', async ({ world, sendPost }) => {
  for (const worker of await world.addWorkers(40)) {
    const shift = await world.addShift({ headcount: 1 });
    const path = `/shifts/${shift.id}/book`;

    const responses = await Promise.all([sendPost(worker, path), sendPost(worker, path)]);

    expect(countOutcomes(responses)).toEqual({ ok: 2 });
    expect(responses[0].body.id).toBe(responses[1].body.id);
    expect(await findBookedUserIds(world.db, shift.id)).toEqual([worker.id]);
  }
});

test('book and cancel churn keeps the count equal to the acknowledged bookings', async ({
  world,
  sendPost,
}) => {
  const workers = await world.addWorkers(20);
  const shift = await world.addShift({ headcount: 5 });
  const bookPath = `/shifts/${shift.id}/book`;
  const responses: Answer[] = [];
  const expectedUserIds: string[] = [];

  async function runChurn(worker: Person) {
    for (let iteration = 0; iteration < 20; iteration++) {
      const response = await sendPost(worker, bookPath);
      responses.push(response);
      if (response.status === 200)
        responses.push(await sendPost(worker, `/bookings/${response.body.id}/cancel`));
    }
    const finalResponse = await sendPost(worker, bookPath);
    responses.push(finalResponse);
    if (finalResponse.status === 200) expectedUserIds.push(worker.id);
  }
  await Promise.all(workers.map(runChurn));

  expect(Object.keys(countOutcomes(responses)).sort()).toEqual(['full', 'ok']);
  expect(await findBookedUserIds(world.db, shift.id)).toEqual(expectedUserIds.sort());
  expect(await findInvariantViolations(world.db)).toEqual([]);
});
