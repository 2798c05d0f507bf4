import { weekBit, weekMaskOf } from '@relevo/domain/week';
import { expect, test } from 'vitest';

const MONDAY = 1;
const SATURDAY = 6;
const SUNDAY = 7;

// 10 January 2027 is a Sunday.
test.each([
  {
    name: 'a day shift needs the morning and the afternoon',
    start: '11T09:00',
    end: '11T17:00',
    expected: weekBit(MONDAY, 'morning') | weekBit(MONDAY, 'afternoon'),
  },
  {
    name: '60 minutes in the next part of the day are ignored',
    start: '11T06:00',
    end: '11T12:00',
    expected: weekBit(MONDAY, 'morning'),
  },
  {
    name: '61 minutes in the next part of the day count',
    start: '11T06:00',
    end: '11T12:01',
    expected: weekBit(MONDAY, 'morning') | weekBit(MONDAY, 'afternoon'),
  },
  {
    name: 'a shift shorter than an hour needs one part',
    start: '11T12:00',
    end: '11T12:30',
    expected: weekBit(MONDAY, 'afternoon'),
  },
  {
    name: 'Monday before 05:00 is Sunday night',
    start: '11T01:00',
    end: '11T04:00',
    expected: weekBit(SUNDAY, 'night'),
  },
  {
    name: 'a shift wraps from Sunday night to Monday morning',
    start: '10T23:00',
    end: '11T08:00',
    expected: weekBit(SUNDAY, 'night') | weekBit(MONDAY, 'morning'),
  },
])('$name', ({ start, end, expected }) => {
  const range = { startAt: `2027-01-${start}-06:00`, endAt: `2027-01-${end}-06:00` };
  expect(weekMaskOf(range, 'America/Chicago')).toBe(expected);
});

test.each([
  {
    name: 'starts',
    startAt: '2027-03-13T23:00-06:00',
    endAt: '2027-03-14T07:00-05:00',
    expected: weekBit(SATURDAY, 'night') | weekBit(SUNDAY, 'morning'),
  },
  {
    name: 'ends',
    startAt: '2027-11-06T23:00-05:00',
    endAt: '2027-11-07T06:00-06:00',
    expected: weekBit(SATURDAY, 'night'),
  },
])('the end follows the site clock on the night that DST $name', ({ startAt, endAt, expected }) => {
  expect(weekMaskOf({ startAt, endAt }, 'America/Chicago')).toBe(expected);
});
