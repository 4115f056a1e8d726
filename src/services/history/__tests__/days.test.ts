import fc from 'fast-check';

import { createTestClock } from '../../../../dev/testing/device';
import { anySession, sessionOn } from '../../../../dev/testing/sessions';
import { shiftDay } from '../../time/days';
import { streakOn, weeklyMinutes, weekMarks } from '../days';
import { withSessions, sessionsBetween } from '../sessions';

const historyOf = (...sessions) => withSessions([], sessions);
const completedOn = (...days) => historyOf(...days.map((day) => sessionOn(day)));

describe('the streak', () => {
  test('is 3 in New York across the end of summer time', () => {
    const clock = createTestClock('America/New_York');
    const sessions = [
      '2027-11-06T00:10:00-04:00',
      '2027-11-07T23:30:00-05:00',
      '2027-11-08T23:30:00-05:00',
    ].map((start) =>
      sessionOn(clock.localTime(Date.parse(start)).day, {
        startedAt: new Date(start).toISOString(),
      })
    );
    expect(streakOn(historyOf(...sessions), '2027-11-08')).toBe(3);
  });

  test('counts a session from Monday 23:55 to 00:05 once, for Monday', () => {
    const history = historyOf(
      sessionOn('2027-01-04', {
        startedAt: '2027-01-04T23:55:00.000Z',
        endedAt: '2027-01-05T00:05:00.000Z',
      })
    );
    expect(streakOn(history, '2027-01-05')).toBe(1);
    expect(weekMarks(history, '2027-01-04').filter((mark) => mark.completed)).toEqual([
      { day: '2027-01-04', completed: true },
    ]);
  });

  test('stands all of the next day, and breaks at its midnight', () => {
    const history = completedOn('2026-12-31', '2027-01-01', '2027-01-01');
    expect(streakOn(history, '2027-01-01')).toBe(2);
    expect(streakOn(history, '2027-01-02')).toBe(2);
    expect(streakOn(history, '2027-01-03')).toBe(0);
  });

  test('waits for a day that she has flown back from', () => {
    const history = completedOn('2027-01-06', '2027-01-07', '2027-01-08');
    expect(streakOn(history, '2027-01-07')).toBe(2);
  });

  test('agrees with counting back one day at a time', () => {
    fc.assert(
      fc.property(
        fc.uniqueArray(anySession, {
          selector: ({ id }) => id,
          maxLength: 30,
          size: 'max',
        }),
        fc.nat(15),
        (sessions, offset) => {
          const today = shiftDay('2026-12-27', offset);
          const done = (day) =>
            sessions.some((one) => one.localDay === day && one.status === 'completed');
          const last = done(today) ? today : shiftDay(today, -1);
          let expected = 0;
          while (done(shiftDay(last, -expected))) {
            expected += 1;
          }
          const history = historyOf(...sessions);
          expect(streakOn(history, today)).toBe(expected);
          expect(sessionsBetween(history, today, today)).toHaveLength(
            sessions.filter((one) => one.localDay === today).length
          );
        }
      ),
      { seed: 5, numRuns: 200 }
    );
  });
});

test('weeks start on her first weekday, and early ends count for minutes alone', () => {
  const history = historyOf(
    sessionOn('2026-12-28'),
    sessionOn('2027-01-03', { activeSeconds: 300 }),
    sessionOn('2027-01-04', { status: 'ended_early', activeSeconds: 80 }),
    sessionOn('2027-01-04', { status: 'ended_early', activeSeconds: 80 })
  );
  expect(weeklyMinutes(history, '2027-01-04', 3)).toEqual([
    { firstDay: '2026-12-21', minutes: 0 },
    { firstDay: '2026-12-28', minutes: 15 },
    { firstDay: '2027-01-04', minutes: 3 },
  ]);
  expect(weeklyMinutes(history, '2027-01-03', 2).map(({ minutes }) => minutes)).toEqual([
    10, 8,
  ]);
  expect(streakOn(history, '2027-01-04')).toBe(1);
  expect(weekMarks(history, '2027-01-04').some((mark) => mark.completed)).toBe(false);
});
