import type { Shift } from '@relevo/domain/api/shift';
import { updateDayCounts } from '@relevo/domain/day-counts';
import type { ShiftPulse } from '@relevo/domain/live';
import { applyPulse, findNewShifts, mergePulsesByShift } from '@relevo/domain/shift-pulse';
import { createFeedCriteria } from '@relevo/domain/visibility';
import { describe, expect, test } from 'vitest';

const COUNTED_AT = '2027-01-07T15:00:00.000Z';
const NOW = '2027-01-07T15:01:00.000Z';
const HOME = { lat: 41.88, lng: -87.62 };
const CRITERIA = createFeedCriteria(
  { ...HOME, radiusKm: 20, roleIds: ['cleaner'], tier: 'new', weekMask: 0 },
  {},
);
const LOADED_SHIFT = {
  id: 'a',
  version: 2,
  startAt: '2027-01-11T15:00:00.000Z',
  site: { timeZone: 'America/Chicago' },
} as Shift;

function createPulse(overrides: Partial<ShiftPulse> = {}): ShiftPulse {
  return {
    id: 'a',
    change: 'spots',
    changedAt: NOW,
    version: 3,
    status: 'open',
    bookedCount: 1,
    headcount: 2,
    roleId: 'cleaner',
    minTier: 'new',
    startAt: '2027-01-11T15:00:00.000Z',
    endAt: '2027-01-11T23:00:00.000Z',
    breakMin: 30,
    rateCents: 1800,
    localDate: '2027-01-11',
    weekMask: 3,
    ...HOME,
    ...overrides,
  };
}

describe('mergePulsesByShift', () => {
  test('keeps the state of the highest version when pulses arrive out of order', () => {
    const pulses = [createPulse({ version: 4, status: 'full' }), createPulse({ version: 3 })];
    expect(mergePulsesByShift(pulses)).toMatchObject([{ version: 4, status: 'full' }]);
  });

  test.each([
    { first: 'posted', second: 'spots', expected: 'posted' },
    { first: 'posted', second: 'edited', expected: 'posted' },
    { first: 'spots', second: 'edited', expected: 'edited' },
    { first: 'edited', second: 'spots', expected: 'edited' },
    { first: 'reopened', second: 'spots', expected: 'reopened' },
  ] as const)('merges $first and $second into $expected', ({ first, second, expected }) => {
    const pulses = [createPulse({ change: first }), createPulse({ change: second, version: 4 })];
    expect(mergePulsesByShift(pulses)).toMatchObject([{ change: expected }]);
  });
});

describe('applyPulse', () => {
  test('ignores a pulse that is not newer than the shift', () => {
    expect(applyPulse(LOADED_SHIFT, createPulse({ version: 2 }))).toBe(LOADED_SHIFT);
  });

  test('recomputes the estimate from the new rate', () => {
    expect(applyPulse(LOADED_SHIFT, createPulse({ rateCents: 2000 })).estimatedCents).toBe(15000);
  });
});

describe('findNewShifts', () => {
  const EARLIER = '2027-01-09T15:00:00.000Z';
  const LATER = '2027-01-20T15:00:00.000Z';

  test.each([
    {
      name: 'a posted shift after the loaded rows',
      pulse: { change: 'posted', startAt: LATER },
      expectedCount: 1,
    },
    { name: 'a reopened shift', pulse: { change: 'reopened', startAt: LATER }, expectedCount: 1 },
    {
      name: 'a shift edited into the loaded range',
      pulse: { change: 'edited', startAt: EARLIER },
      expectedCount: 1,
    },
    { name: 'a booking on a later page', pulse: { change: 'spots', startAt: LATER }, expectedCount: 0 },
    { name: 'a loaded shift', pulse: { change: 'posted', id: 'a' }, expectedCount: 0 },
    { name: 'a tier-locked shift', pulse: { change: 'posted', minTier: 'trusted' }, expectedCount: 0 },
    { name: 'a shift outside the radius', pulse: { change: 'posted', lat: 42.1 }, expectedCount: 0 },
  ] as const)('finds $expectedCount for $name', ({ pulse, expectedCount }) => {
    const feed = { shifts: [LOADED_SHIFT], hasNextPage: true };
    expect(findNewShifts([createPulse({ id: 'b', ...pulse })], feed, CRITERIA, NOW)).toHaveLength(
      expectedCount,
    );
  });
});

describe('updateDayCounts', () => {
  const counts = { items: [{ date: '2027-01-11', shiftCount: 5 }], countedAt: COUNTED_AT };
  const state = { criteria: CRITERIA, pulses: [], loadedShifts: [LOADED_SHIFT], now: NOW };

  test.each([
    { name: 'a posted shift', changes: [{ change: 'posted' }], expectedCount: 6 },
    { name: 'a reopened shift', changes: [{ change: 'reopened' }], expectedCount: 6 },
    { name: 'a booking that leaves a spot', changes: [{}], expectedCount: 5 },
    { name: 'a filled shift', changes: [{ status: 'full' }], expectedCount: 4 },
    {
      name: 'a filled shift in another role',
      changes: [{ status: 'full', roleId: 'server' }],
      expectedCount: 5,
    },
    {
      name: 'a shift that fills and reopens',
      changes: [{ status: 'full' }, { change: 'reopened', version: 4 }],
      expectedCount: 5,
    },
    {
      name: 'a change before the count',
      changes: [{ change: 'posted', changedAt: COUNTED_AT }],
      expectedCount: 5,
    },
  ] as const)('turns 5 into $expectedCount for $name', ({ changes, expectedCount }) => {
    const pulses = changes.map((overrides) => createPulse(overrides));
    expect(updateDayCounts(counts, { ...state, pulses })).toEqual([
      { date: '2027-01-11', shiftCount: expectedCount },
    ]);
  });

  test('inserts a new day in date order', () => {
    const pulses = [createPulse({ change: 'posted', localDate: '2027-01-09' })];
    expect(updateDayCounts(counts, { ...state, pulses }).map((day) => day.date)).toEqual([
      '2027-01-09',
      '2027-01-11',
    ]);
  });

  test('subtracts a shift that has started', () => {
    expect(updateDayCounts(counts, { ...state, now: LOADED_SHIFT.startAt })).toMatchObject([
      { shiftCount: 4 },
    ]);
  });

  test('removes past days', () => {
    expect(updateDayCounts(counts, { ...state, now: '2027-01-12T15:00:00.000Z' })).toEqual([]);
  });
});
