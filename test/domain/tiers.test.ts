import { averageRating, changedReliability, shownRating, tierFor } from '@relevo/domain/reputation';
import { getTierProgress } from '@relevo/domain/tier-progress';
import { expect, test } from 'vitest';

test.each([
  { completedCount: 5, ratingAvg: 4, reliability: 80, expected: 'trusted' },
  { completedCount: 4, ratingAvg: 5, reliability: 100, expected: 'new' },
  { completedCount: 25, ratingAvg: 3.96, reliability: 100, expected: 'new' },
  { completedCount: 25, ratingAvg: 5, reliability: 79, expected: 'new' },
  { completedCount: 25, ratingAvg: 4.5, reliability: 90, expected: 'top' },
  { completedCount: 24, ratingAvg: 5, reliability: 100, expected: 'trusted' },
  { completedCount: 25, ratingAvg: 4.49, reliability: 100, expected: 'trusted' },
  { completedCount: 25, ratingAvg: 5, reliability: 89, expected: 'trusted' },
])(
  '$completedCount shifts, rating $ratingAvg and reliability $reliability give $expected',
  ({ expected, ...standing }) => {
    expect(tierFor(standing)).toBe(expected);
  },
);

test.each([
  { reliability: 99, change: 2, expected: 100 },
  { reliability: 5, change: -20, expected: 0 },
  { reliability: 80, change: -10, expected: 70 },
])('reliability $reliability changed by $change is $expected', ({ reliability, change, expected }) => {
  expect(changedReliability(reliability, change)).toBe(expected);
});

test.each([
  { ratingSum: 99, ratingCount: 25, expected: '3.9' },
  { ratingSum: 23, ratingCount: 5, expected: '4.6' },
])('a rating of $ratingSum / $ratingCount is displayed as $expected', ({ expected, ...ratings }) => {
  expect(shownRating(averageRating(ratings))).toBe(expected);
});

test("tier progress compares each metric with the next tier's requirement", () => {
  expect(getTierProgress({ tier: 'trusted', completedCount: 12, ratingAvg: 4.8, reliability: 90 })).toEqual({
    nextTier: 'top',
    requirements: [
      { metric: 'completedCount', current: 12, required: 25, isMet: false },
      { metric: 'ratingAvg', current: 4.8, required: 4.5, isMet: true },
      { metric: 'reliability', current: 90, required: 90, isMet: true },
    ],
  });
});

test('the highest tier has no tier progress', () => {
  expect(getTierProgress({ tier: 'top', completedCount: 25, ratingAvg: 5, reliability: 100 })).toBeNull();
});
