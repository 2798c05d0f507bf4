import { instantAt, siteDate, wallClock } from '@relevo/domain/site-time';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

const CHICAGO = 'America/Chicago';

describe.each(['UTC', 'America/Los_Angeles', 'Pacific/Auckland'])('on a device in %s', (deviceTimeZone) => {
  beforeEach(() => {
    vi.stubEnv('TZ', deviceTimeZone);
  });
  afterEach(() => {
    vi.unstubAllEnvs();
  });

  test.each([
    { date: '2027-03-08', time: '09:00', expected: '2027-03-08T15:00:00.000Z' },
    { date: '2027-03-14', time: '01:59', expected: '2027-03-14T07:59:00.000Z' },
    { date: '2027-03-14', time: '03:00', expected: '2027-03-14T08:00:00.000Z' },
    { date: '2027-03-15', time: '09:00', expected: '2027-03-15T14:00:00.000Z' },
    { date: '2027-01-11', time: '00:00', expected: '2027-01-11T06:00:00.000Z' },
  ])('$time on $date in Chicago is $expected', ({ date, time, expected }) => {
    expect(instantAt({ date, time }, CHICAGO)?.toISOString()).toBe(expected);
  });

  test('a time that DST skips has no instant', () => {
    expect(instantAt({ date: '2027-03-14', time: '02:30' }, CHICAGO)).toBeNull();
  });

  test('a time that DST repeats resolves to its first occurrence', () => {
    expect(instantAt({ date: '2027-11-07', time: '01:30' }, CHICAGO)).toEqual(new Date('2027-11-07T06:30Z'));
  });

  test('a Phoenix time is correct during the hour that Los Angeles skips', () => {
    expect(wallClock('2027-03-14T09:30Z', 'America/Phoenix')).toEqual({ date: '2027-03-14', time: '02:30' });
  });

  test('the site date of a late evening is not the UTC date', () => {
    expect(siteDate('2027-01-12T05:00Z', CHICAGO)).toBe('2027-01-11');
  });
});
