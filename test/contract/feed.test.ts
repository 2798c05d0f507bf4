import { dayCountsSchema, feedPageSchema, shiftDetailSchema } from '@relevo/domain/api/feed';
import { postedShiftSchema } from '@relevo/domain/api/ops-shifts';
import { expect } from 'vitest';
import type { ApiClient } from '../support/api-client';
import { POSTING } from '../support/scenario';
import { testContract } from './contract-test';

async function listShiftIds(worker: ApiClient, path: string) {
  const { items } = feedPageSchema.parse((await worker.get(path)).body);
  return items.map((shift) => shift.id);
}

testContract("a posted shift's times are converted from the site's time zone", async ({ addShift }) => {
  expect(postedShiftSchema.parse(await addShift())).toMatchObject({
    startAt: '2027-01-11T15:00:00.000Z',
    endAt: '2027-01-11T23:00:00.000Z',
  });
});

testContract('a shift in the past cannot be posted', async ({ ops, addSite }) => {
  const site = await addSite();
  const { body } = await ops.post('/ops/shifts', { ...POSTING, siteId: site.id, date: '2027-01-06' });
  expect(Object.keys(body.fields)).toEqual(['date']);
});

testContract("a shift's detail has the estimated pay", async ({ addWorker, addShift }) => {
  const worker = await addWorker();
  const shift = await addShift();
  const { body } = await worker.get(`/shifts/${shift.id}`);
  expect(shiftDetailSchema.parse(body)).toMatchObject({ estimatedCents: 13_500, blocked: null });
});

testContract(
  'the feed omits other roles, higher tiers and distant sites',
  async ({ addWorker, addSite, addShift }) => {
    const worker = await addWorker();
    const distantSite = await addSite({ lat: 43.0389, lng: -87.9065 });
    const visibleShift = await addShift();
    await addShift({ roleId: 'cleaner' });
    await addShift({ minTier: 'trusted' });
    await addShift({ siteId: distantSite.id });
    expect(await listShiftIds(worker, '/shifts')).toEqual([visibleShift.id]);
  },
);

testContract('the feed applies the date and rate filters', async ({ addWorker, addShift }) => {
  const worker = await addWorker();
  const matchingShift = await addShift({ date: '2027-01-12', rateCents: 2000 });
  await addShift({ date: '2027-01-12', rateCents: 1999 });
  await addShift({ date: '2027-01-11', rateCents: 2000 });
  await addShift({ date: '2027-01-13', rateCents: 2000 });
  const shiftIds = await listShiftIds(worker, '/shifts?from=2027-01-12&to=2027-01-12&minRate=2000');
  expect(shiftIds).toEqual([matchingShift.id]);
});

testContract('the feed applies the industry filter', async ({ addWorker, addShift }) => {
  const worker = await addWorker();
  const shift = await addShift();
  expect(await listShiftIds(worker, '/shifts?industry=warehouse')).toEqual([shift.id]);
  expect(await listShiftIds(worker, '/shifts?industry=facilities')).toEqual([]);
});

testContract('the feed is paged in order of start time', async ({ addWorker, addShift }) => {
  const worker = await addWorker();
  const laterShift = await addShift({ date: '2027-01-12' });
  const earlierShift = await addShift({ date: '2027-01-11' });

  const { body: firstPage } = await worker.get('/shifts?limit=1');
  const { body: secondPage } = await worker.get(`/shifts?limit=1&cursor=${firstPage.nextCursor}`);
  expect(firstPage.items).toMatchObject([{ id: earlierShift.id }]);
  expect(secondPage).toMatchObject({ items: [{ id: laterShift.id }], nextCursor: null });
});

testContract('day counts group the feed by date', async ({ addWorker, addShift }) => {
  const worker = await addWorker();
  for (const date of ['2027-01-11', '2027-01-11', '2027-01-12']) await addShift({ date });
  const { body } = await worker.get('/shifts/day-counts');
  expect(dayCountsSchema.parse(body).items).toEqual([
    { date: '2027-01-11', shiftCount: 2 },
    { date: '2027-01-12', shiftCount: 1 },
  ]);
});

testContract(
  'the summary includes roles that the worker is not verified for',
  async ({ addWorker, addShift }) => {
    const worker = await addWorker();
    for (const rateCents of [1700, 2100]) await addShift({ roleId: 'cleaner', rateCents });
    expect((await worker.get('/shifts/summary')).body.items).toEqual([
      { roleId: 'cleaner', minTier: 'new', shiftCount: 2, minRateCents: 1700, maxRateCents: 2100 },
    ]);
  },
);

testContract('similar shifts list the same day first', async ({ addWorker, addShift }) => {
  const worker = await addWorker();
  const shift = await addShift();
  const earlierDayShift = await addShift({ date: '2027-01-10' });
  const sameDayShift = await addShift({ start: '12:00' });
  const shiftIds = await listShiftIds(worker, `/shifts/${shift.id}/similar`);
  expect(shiftIds).toEqual([sameDayShift.id, earlierDayShift.id]);
});

testContract("other days exclude the shift's own day", async ({ addWorker, addShift }) => {
  const worker = await addWorker();
  const { id, siteId } = await addShift();
  await addShift({ siteId, start: '12:00' });
  const nextDayShift = await addShift({ siteId, date: '2027-01-12' });
  expect(await listShiftIds(worker, `/shifts/${id}/other-days`)).toEqual([nextDayShift.id]);
});
