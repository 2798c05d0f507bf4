import {
  getCancellationBlock,
  isLateCancellation,
  previewLateCancellation,
} from '@relevo/domain/cancellation';
import { HOUR_MS, MINUTE_MS } from '@relevo/domain/time';
import { findTravelWarnings } from '@relevo/domain/travel-gap';
import { getWaitlistAction } from '@relevo/domain/waitlist';
import { describe, expect, test } from 'vitest';

const startAt = Date.parse('2027-01-11T15:00:00Z');

describe('cancellation', () => {
  test.each([
    { leadTimeMs: 24 * HOUR_MS + 1, freeCancel: false, expected: false },
    { leadTimeMs: 24 * HOUR_MS, freeCancel: false, expected: true },
    { leadTimeMs: HOUR_MS, freeCancel: true, expected: false },
  ])(
    '$leadTimeMs ms ahead with freeCancel $freeCancel: late is $expected',
    ({ leadTimeMs, freeCancel, expected }) => {
      expect(isLateCancellation({ freeCancel, shift: { startAt } }, startAt - leadTimeMs)).toBe(expected);
    },
  );

  test.each([
    { status: 'booked', leadTimeMs: 1, expectedCode: undefined },
    { status: 'booked', leadTimeMs: 0, expectedCode: 'started' },
    { status: 'checked_in', leadTimeMs: MINUTE_MS, expectedCode: 'checked_in' },
  ] as const)(
    '$status, $leadTimeMs ms ahead: the block is $expectedCode',
    ({ status, leadTimeMs, expectedCode }) => {
      expect(getCancellationBlock({ status, shift: { startAt } }, startAt - leadTimeMs)?.code).toBe(
        expectedCode,
      );
    },
  );

  test.each([
    { reliability: 100, expected: { reliability: 90, tier: 'top' } },
    { reliability: 94, expected: { reliability: 84, tier: 'trusted' } },
    { reliability: 80, expected: { reliability: 70, tier: 'new' } },
    { reliability: 4, expected: { reliability: 0, tier: 'new' } },
  ])('the preview from reliability $reliability is $expected', ({ reliability, expected }) => {
    expect(previewLateCancellation({ reliability, completedCount: 30, ratingAvg: 4.8 })).toEqual(expected);
  });
});

describe('waitlist action', () => {
  test.each([
    { status: 'open', leadTimeMs: 36 * HOUR_MS + 1, expected: 'book' },
    { status: 'open', leadTimeMs: 36 * HOUR_MS, expected: 'alert' },
    { status: 'open', leadTimeMs: 0, expected: 'clear' },
    { status: 'full', leadTimeMs: 48 * HOUR_MS, expected: 'none' },
    { status: 'cancelled', leadTimeMs: 48 * HOUR_MS, expected: 'clear' },
  ] as const)('$status, $leadTimeMs ms ahead: $expected', ({ status, leadTimeMs, expected }) => {
    expect(getWaitlistAction({ status, startAt }, startAt - leadTimeMs)).toBe(expected);
  });
});

describe('travel warning', () => {
  const depot = { id: 'depot', name: 'Depot', lat: 41.88, lng: -87.63 };
  const airport = { id: 'airport', name: 'Airport', lat: 41.98, lng: -87.9 };
  const buildShift = (site: typeof depot, startHour: number, endHour: number) => ({
    site,
    startAt: startHour * HOUR_MS,
    endAt: endHour * HOUR_MS,
  });
  const shift = buildShift(depot, 10, 14);

  test('names an earlier shift 25 km away that ends 30 minutes before', () => {
    expect(findTravelWarnings(shift, [buildShift(airport, 6, 9.5)])).toEqual([
      { order: 'before', siteName: 'Airport', gapMinutes: 30, distanceKm: expect.closeTo(25, 0) },
    ]);
  });

  test('names a later shift that starts with no gap', () => {
    expect(findTravelWarnings(shift, [buildShift(airport, 14, 18)])).toMatchObject([
      { order: 'after', gapMinutes: 0 },
    ]);
  });

  test.each([
    { scenario: 'the gap is sufficient', bookedShift: buildShift(airport, 16, 20) },
    { scenario: 'the site is the same', bookedShift: buildShift(depot, 14, 18) },
    { scenario: 'the shifts overlap', bookedShift: buildShift(airport, 13, 18) },
  ])('is absent when $scenario', ({ bookedShift }) => {
    expect(findTravelWarnings(shift, [bookedShift])).toEqual([]);
  });
});
