import { expect } from 'vitest';
import { IN_SPANISH } from '../support/api-client';
import { test } from '../support/server-test';
import type { World } from '../support/world';

const EVERY_WEEKDAY = [1, 2, 3, 4, 5, 6, 7];
const KEY_HEADER = { 'idempotency-key': 'key-1' };

async function preparePosting(world: World) {
  const ops = await world.addOps();
  const site = await world.addSite();
  const posting = {
    siteId: site.id,
    roleId: 'server',
    date: '2027-01-11',
    start: '09:00',
    end: '17:00',
    breakMin: 30,
    rateCents: 1800,
    headcount: 2,
    minTier: 'new',
  };
  return { ops, site, posting };
}

const listShiftRows = (world: World) => world.db.selectFrom('shifts').selectAll().execute();

test("a posted shift appears in a nearby worker's feed", async ({ world }) => {
  const { ops, posting } = await preparePosting(world);
  const worker = await world.addWorker();
  const { body } = await ops.post('/ops/shifts', posting);
  expect((await worker.get('/shifts')).body.items).toMatchObject([
    { id: body.id, startAt: '2027-01-11T15:00:00.000Z', estimatedCents: 13_500 },
  ]);
});

test('one request posts two weeks of a daily shift', async ({ world }) => {
  const { ops, posting } = await preparePosting(world);
  await ops.post('/ops/shifts', { ...posting, repeatWeekdays: EVERY_WEEKDAY, repeatUntil: '2027-01-24' });
  expect(await listShiftRows(world)).toHaveLength(14);
});

test('one invalid occurrence rejects the whole series', async ({ world }) => {
  const { ops, posting } = await preparePosting(world);
  const series = {
    date: '2027-03-10',
    start: '02:30',
    repeatWeekdays: EVERY_WEEKDAY,
    repeatUntil: '2027-03-16',
  };
  const { body } = await ops.post('/ops/shifts', { ...posting, ...series }, IN_SPANISH);
  expect(body.fields.start).toContain('no existe el 14 mar');
  expect(await listShiftRows(world)).toEqual([]);
});

test('concurrent requests with one Idempotency-Key post one shift', async ({ world }) => {
  const { ops, posting } = await preparePosting(world);
  const responses = await Promise.all(
    Array.from({ length: 5 }, () => ops.post('/ops/shifts', posting, KEY_HEADER)),
  );
  const rows = await listShiftRows(world);
  expect(rows).toHaveLength(1);
  for (const response of responses) expect(response.body.id).toBe(rows[0].id);
});

test('an Idempotency-Key cannot be reused for a different posting', async ({ world }) => {
  const { ops, posting } = await preparePosting(world);
  await ops.post('/ops/shifts', posting, KEY_HEADER);
  const response = await ops.post('/ops/shifts', { ...posting, headcount: 3 }, KEY_HEADER);
  expect(response).toMatchObject({ status: 409, body: { code: 'idempotency_key_reused' } });
});

test('a rejected posting does not consume its Idempotency-Key', async ({ world }) => {
  const { ops, posting } = await preparePosting(world);
  await ops.post('/ops/shifts', { ...posting, date: '2027-01-01' }, KEY_HEADER);
  expect((await ops.post('/ops/shifts', posting, KEY_HEADER)).status).toBe(200);
});

test('a posting reports every invalid field', async ({ world }) => {
  const { ops, posting } = await preparePosting(world);
  const invalidFields = {
    date: '2027-02-30',
    breakMin: -1,
    rateCents: 1e30,
    headcount: 51,
    instructions: 'a\0',
  };
  const { body } = await ops.post('/ops/shifts', { ...posting, ...invalidFields });
  expect(Object.keys(body.fields)).toEqual(Object.keys(invalidFields));
});

test('an archived site rejects new shifts', async ({ world }) => {
  const { ops, site, posting } = await preparePosting(world);
  await ops.patch(`/ops/sites/${site.id}`, { isArchived: true });
  expect((await ops.post('/ops/shifts', posting)).body.fields.siteId).toContain('archived');
});

test('reach includes the workers at or above each tier', async ({ world }) => {
  const { ops, site } = await preparePosting(world);
  for (const tier of ['new', 'trusted', 'top'] as const) await world.addWorker({ tier });
  const { body } = await ops.get(`/ops/reach?siteId=${site.id}&roleId=server`);
  expect(body).toEqual({ new: 3, trusted: 2, top: 1 });
});

test.for([
  { title: 'without the role', columns: { roles: ['cleaner'] as const }, expectedCount: 0 },
  { title: 'awaiting deletion', columns: { deletionRequestedAt: new Date() }, expectedCount: 0 },
  { title: '49.6 km away with a 49 km radius', columns: { lng: -88.238, radiusKm: 49 }, expectedCount: 0 },
  { title: '49.6 km away with a 50 km radius', columns: { lng: -88.238, radiusKm: 50 }, expectedCount: 1 },
])('reach is $expectedCount for a worker $title', async ({ columns, expectedCount }, { world }) => {
  const { ops, site } = await preparePosting(world);
  await world.addWorker(columns);
  const { body } = await ops.get(`/ops/reach?siteId=${site.id}&roleId=server`);
  expect(body.new).toBe(expectedCount);
});
