import { findPostcode } from '@relevo/server/profile/postcodes';
import { expect, test } from 'vitest';

test.each([
  { postcode: '60601', expectedTown: 'Chicago, IL' },
  { postcode: '78501', expectedTown: 'McAllen, TX' },
  { postcode: '22101', expectedTown: 'McLean, VA' },
  { postcode: '63366', expectedTown: "O'Fallon, MO" },
])('$postcode is $expectedTown', ({ postcode, expectedTown }) => {
  expect(findPostcode(postcode)?.town).toBe(expectedTown);
});

test.each([
  { kind: 'malformed', postcode: '6902' },
  { kind: 'military', postcode: '09827' },
  { kind: 'mislocated', postcode: '10200' },
  { kind: 'Canadian', postcode: 'M5V' },
])('a $kind code is unknown', ({ postcode }) => {
  expect(findPostcode(postcode)).toBeUndefined();
});

test('no code resolves to latitude 0', () => {
  const allPostcodes = Array.from({ length: 100_000 }, (_, index) => String(index).padStart(5, '0'));
  expect(allPostcodes.filter((postcode) => findPostcode(postcode)?.lat === 0)).toEqual([]);
});
