import { formatContact } from '@relevo/domain/contact';
import {
  formatDate,
  formatDuration,
  formatInstant,
  formatKm,
  formatMoney,
  formatShortMoney,
  formatTimeInSentence,
  formatTimeRange,
} from '@relevo/domain/format';
import { LOCALES } from '@relevo/domain/wording';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

const normalizeSpaces = (text: string) => text.replace(/\s/g, ' ');

beforeAll(() => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
});
afterAll(() => {
  vi.unstubAllEnvs();
});

test('a time is shown in the site time zone, not the device time zone', () => {
  expect(normalizeSpaces(formatInstant('2027-03-14T09:30Z', 'America/Phoenix', 'time', 'en'))).toBe(
    '2:30 AM',
  );
});

test('a calendar date does not depend on the device time zone', () => {
  expect(formatDate('2027-01-08', 'day', 'en')).toBe('Fri, Jan 8');
});

test.each([
  { start: '08T06:00', end: '08T10:00', expected: '6:00 – 10:00 AM' },
  { start: '08T09:00', end: '08T12:00', expected: '9:00 AM – 12:00 PM' },
  { start: '08T18:00', end: '09T00:00', expected: '6:00 PM – 12:00 AM +1' },
  { start: '08T11:00', end: '09T01:00', expected: '11:00 AM – 1:00 AM +1' },
])('a time range is formatted as $expected', ({ start, end, expected }) => {
  const range = { startAt: `2027-01-${start}-06:00`, endAt: `2027-01-${end}-06:00` };
  expect(normalizeSpaces(formatTimeRange(range, 'America/Chicago', 'en'))).toBe(expected);
});

test('a Spanish time range within one morning has one day period', () => {
  const range = { startAt: '2027-01-08T06:00-06:00', endAt: '2027-01-08T10:00-06:00' };
  expect(formatTimeRange(range, 'America/Chicago', 'es')).toMatch(/^6:00 – 10:00\sa\.\s?m\.$/);
});

test.each(LOCALES)('money has the US format in locale %s', (locale) => {
  expect(formatMoney(161250, locale)).toBe('$1,612.50');
});

test.each([
  { cents: 1800, expected: '$18' },
  { cents: 1850, expected: '$18.50' },
])('$cents cents are shortened to $expected', ({ cents, expected }) => {
  expect(formatShortMoney(cents, 'en')).toBe(expected);
});

test.each([
  { minutes: 0, expected: '0 min' },
  { minutes: 450, expected: '7 h 30 min' },
  { minutes: 480, expected: '8 h' },
])('$minutes minutes are formatted as $expected', ({ minutes, expected }) => {
  expect(normalizeSpaces(formatDuration(minutes))).toBe(expected);
});

test('a distance has one decimal', () => {
  expect(normalizeSpaces(formatKm(3.649, 'en'))).toBe('3.6 km');
});

test('an abbreviated Spanish date has no preposition', () => {
  expect(formatDate('2027-01-08', 'day', 'es')).toBe('vie, 8 ene');
});

test.each([
  { time: '13:45', expected: /^la 1:45/ },
  { time: '11:45', expected: /^las 11:45/ },
])('$time in a Spanish sentence starts with the matching article', ({ time, expected }) => {
  expect(formatTimeInSentence(`2027-01-08T${time}Z`, 'UTC', 'es')).toMatch(expected);
});

test.each([
  { contact: '+13125550142', expected: '(312) 555-0142' },
  { contact: '312.555 0142', expected: '(312) 555-0142' },
  { contact: '+525512345678', expected: '+525512345678' },
  { contact: 'ana.maria-r@example.com', expected: 'ana.maria-r@example.com' },
])('the contact $contact is formatted as $expected', ({ contact, expected }) => {
  expect(formatContact(contact)).toBe(expected);
});

test('an overnight range puts the zone name after the day offset', () => {
  const range = { startAt: '2027-01-09T00:00:00Z', endAt: '2027-01-09T07:00:00Z' };
  const text = formatTimeRange(range, 'America/Chicago', 'en', 'zonedTime');
  expect(normalizeSpaces(text)).toBe('6:00 PM – 1:00 AM +1 CST');
});
