import fc from 'fast-check';

import { createTestClock } from '../../../../dev/testing/device';
import { formatDay, formatTime, setDateRegion } from '../../../i18n/format/dates';
import { shiftDay, weekdayOf, weekdaysFrom, weekStartOf } from '../days';
import { startTimeOf } from '../startTime';

test.each([
  [false, true, ['Thursday 7 January', '7 January 2027', '7 Jan', '00:05', '19:05']],
  [
    true,
    false,
    ['Thursday, January 7', 'January 7, 2027', 'Jan 7', '12:05 am', '7:05 pm'],
  ],
])('month first %s and 24 hours %s read %j', (monthFirst, uses24HourClock, texts) => {
  setDateRegion({ monthFirst, uses24HourClock, firstWeekday: 1 });
  expect([
    ...['long', 'dated', 'short'].map((style) => formatDay('2027-01-07', style)),
    ...['00:05', '19:05'].map(formatTime),
  ]).toEqual(texts);
});

test('a week starts on her first weekday and holds the day', () => {
  fc.assert(
    fc.property(fc.nat(800), fc.integer({ min: 1, max: 7 }), (offset, first) => {
      const day = shiftDay('2026-12-20', offset);
      const week = [0, 1, 2, 3, 4, 5, 6].map((n) => shiftDay(weekStartOf(day, first), n));
      expect(week).toContain(day);
      expect(weekdayOf(week[0])).toBe(first);
      expect(week.map(weekdayOf)).toEqual(weekdaysFrom(first));
    }),
    { seed: 18 }
  );
});

test.each([
  ['Europe/Paris', 0, '23:59'],
  ['Pacific/Kiritimati', 0, '23:59'],
  ['Europe/London', undefined, '23:59'],
  ['Europe/Paris', undefined, null],
])('London’s Sunday 23:59, read in %s with offset %s, is %s', (zone, utcOffset, time) => {
  const session = {
    startedAt: '2027-01-03T23:59:00.000Z',
    localDay: '2027-01-03',
    utcOffset,
  };
  expect(startTimeOf(session, createTestClock(zone))).toBe(time);
});
