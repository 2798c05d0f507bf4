import { wallClock } from '@relevo/domain/site-time';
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

test("Hermes's 24:30 on Android is read as 00:30", () => {
  const hermesFormatter = { format: () => '01/11/2027, 24:30' } as Intl.DateTimeFormat;
  jest.spyOn(Intl, 'DateTimeFormat').mockReturnValueOnce(hermesFormatter);
  expect(wallClock('2027-01-11T06:30:00Z', 'America/Chicago')).toEqual({ date: '2027-01-11', time: '00:30' });
});
