import { estimatedCents, payCents } from '@relevo/domain/pay';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  { minutes: 455, rateCents: 1800, expectedCents: 13650 },
  { minutes: 246, rateCents: 1525, expectedCents: 6253 },
  { minutes: 0, rateCents: 1800, expectedCents: 0 },
])(
  '$minutes minutes at $rateCents cents per hour pay $expectedCents cents',
  ({ minutes, rateCents, expectedCents }) => {
    expect(payCents(minutes, rateCents)).toBe(expectedCents);
  },
);

test('pay is rounded to the nearest cent, and half a cent rounds up', () => {
  const property = fc.property(fc.nat(1440), fc.integer({ min: 1, max: 50_000 }), (minutes, rateCents) => {
    const errorInSixtieths = payCents(minutes, rateCents) * 60 - minutes * rateCents;
    expect(errorInSixtieths).toBeGreaterThan(-30);
    expect(errorInSixtieths).toBeLessThanOrEqual(30);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test.each([
  {
    name: 'a day shift',
    startAt: '2027-01-11T09:00-06:00',
    endAt: '2027-01-11T17:00-06:00',
    expectedCents: 13500,
  },
  {
    name: 'a night shift',
    startAt: '2027-01-11T22:00-06:00',
    endAt: '2027-01-12T06:00-06:00',
    expectedCents: 13500,
  },
  {
    name: 'the night DST starts',
    startAt: '2027-03-13T22:00-06:00',
    endAt: '2027-03-14T06:00-05:00',
    expectedCents: 11700,
  },
  {
    name: 'the night DST ends',
    startAt: '2027-11-06T22:00-05:00',
    endAt: '2027-11-07T06:00-06:00',
    expectedCents: 15300,
  },
])('the estimate for $name is $expectedCents cents', ({ startAt, endAt, expectedCents }) => {
  expect(estimatedCents({ startAt, endAt, breakMin: 30, rateCents: 1800 })).toBe(expectedCents);
});
