import { parseRate, validateTimeOfDay } from '@relevo/domain/fields/shift';
import { parseCoordinates } from '@relevo/domain/fields/site';
import { expect, test } from 'vitest';

test.each([
  { input: '18', expectedCents: 1800 },
  { input: '18.5', expectedCents: 1850 },
  { input: '18,50', expectedCents: 1850 },
  { input: ' $18.50 ', expectedCents: 1850 },
  { input: '19.99', expectedCents: 1999 },
  { input: '500.00', expectedCents: 50_000 },
])('the rate $input parses to $expectedCents cents', ({ input, expectedCents }) => {
  expect(parseRate(input)).toEqual({ ok: true, value: expectedCents });
});

test.each([
  { input: '1,850', expectedText: 'thousands separator' },
  { input: '0', expectedText: '$0.01 to $500.00' },
  { input: '500.01', expectedText: '$0.01 to $500.00' },
  { input: '-18', expectedText: 'such as 18.50' },
  { input: '', expectedText: 'such as 18.50' },
])('the rate $input is rejected with its cause', ({ input, expectedText }) => {
  expect(parseRate(input)).toMatchObject({ problem: { en: expect.stringContaining(expectedText) } });
});

test('a one-digit hour is padded', () => {
  expect(validateTimeOfDay('9:00')).toEqual({ ok: true, value: '09:00' });
});

test.each(['24:00', '09:60', '9am', ':30'])('the time %s is rejected', (input) => {
  expect(validateTimeOfDay(input).ok).toBe(false);
});

test.each([
  '41.867, -87.6393',
  '(41.867,-87.6393)',
  '41.867 −87.6393',
  '41,867, -87,6393',
  '41.86700° N, 87.63930° W',
  '41,86700° n, 87,63930° o',
])('the coordinates %s parse to the same point', (input) => {
  expect(parseCoordinates(input)).toEqual({ ok: true, value: { lat: 41.867, lng: -87.6393 } });
});

test.each(['41.867, 87.6393', '-87.6393, 41.867'])('the coordinates %s are outside the country', (input) => {
  expect(parseCoordinates(input)).toMatchObject({ problem: { en: expect.stringContaining('outside') } });
});
