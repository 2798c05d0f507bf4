import {
  validateBirthDate,
  validateName,
  validatePostcode,
  validateRadius,
} from '@relevo/domain/fields/profile';
import { describe, expect, test } from 'vitest';

describe('validateName', () => {
  test.each(['José Núñez', "Siobhán O'Brien", 'D’Arcy-Lee', '李明', 'محمد', 'Sukarno'])(
    'keeps %s as typed, trimmed',
    (name) => {
      expect(validateName(`  ${name} `)).toEqual({ ok: true, value: name });
    },
  );

  test.each(['', '   ', '\u200b', '12345', 'Ana\0', 'a'.repeat(121)])('rejects %j', (name) => {
    expect(validateName(name).ok).toBe(false);
  });
});

describe('validateBirthDate', () => {
  test.each([
    { birthDate: '2008-02-29', now: '2026-02-28T18:00:00Z', expected: false },
    { birthDate: '2008-02-29', now: '2026-03-01T18:00:00Z', expected: true },
    { birthDate: '2009-01-07', now: '2027-01-07T15:00:00Z', expected: true },
    { birthDate: '2009-01-08', now: '2027-01-07T15:00:00Z', expected: false },
  ])('born $birthDate is an adult at $now: $expected', ({ birthDate, now, expected }) => {
    expect(validateBirthDate(birthDate, now).ok).toBe(expected);
  });

  test('rejects on the evening before the 18th birthday, when the UTC date has already changed', () => {
    expect(validateBirthDate('2009-01-08', '2027-01-08T02:00:00Z').ok).toBe(false);
  });

  test.each(['', '2001-02-29', '0095-05-10', '1899-12-31', '2000-05-10T00:00:00Z', '2090-01-01'])(
    'rejects %j',
    (input) => {
      expect(validateBirthDate(input, '2027-01-07T15:00:00Z').ok).toBe(false);
    },
  );
});

describe('validatePostcode', () => {
  test.each(['06902', ' 06902 ', '06902-1234', '069021234'])('normalizes %j', (input) => {
    expect(validatePostcode(input)).toEqual({ ok: true, value: '06902' });
  });

  test.each(['', '6902', '069021', 'M5V 2T6', 'constructor'])('rejects %j', (input) => {
    expect(validatePostcode(input).ok).toBe(false);
  });
});

describe('validateRadius', () => {
  test.each([5, 50])('accepts %d km', (radiusKm) => {
    expect(validateRadius(radiusKm).ok).toBe(true);
  });

  test.each([4, 51, 7.5])('rejects %d km', (radiusKm) => {
    expect(validateRadius(radiusKm).ok).toBe(false);
  });
});
