import { getCalendars } from 'expo-localization';
import { getDeviceTimeZone } from '@/device/time-zone';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

test.each([
  { timeZone: 'America/Phoenix', expected: 'America/Phoenix' },
  { timeZone: null, expected: 'UTC' },
])('a calendar with the zone $timeZone gives $expected', ({ timeZone, expected }) => {
  (getCalendars as jest.Mock).mockReturnValue([{ timeZone }]);
  expect(getDeviceTimeZone()).toBe(expected);
});
