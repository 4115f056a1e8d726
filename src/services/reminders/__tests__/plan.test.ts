import fc from 'fast-check';

import { createTestClock } from '../../../../dev/testing/device';
import { planReminders, WEEKDAYS } from '../plan';
import { describeReminder } from '../words';

jest.useFakeTimers();

function plan(now, timeZone, time, weekdays = WEEKDAYS) {
  jest.setSystemTime(new Date(now));
  return planReminders({ enabled: true, time, weekdays }, createTestClock(timeZone));
}

const instants = (planned) =>
  planned.map(({ at }) => new Date(at).toISOString().slice(0, 16));

const wallClock = (timeZone) =>
  new Intl.DateTimeFormat('en-GB', {
    timeZone,
    weekday: 'short',
    hour: '2-digit',
    minute: '2-digit',
  }).format;

test('London, 09:00 daily: it stays at 09:00 when the clocks go back', () => {
  expect(
    instants(plan('2027-10-29T12:00Z', 'Europe/London', '09:00')).slice(0, 3)
  ).toEqual(['2027-10-30T08:00', '2027-10-31T09:00', '2027-11-01T09:00']);
});

test('Los Angeles, Mondays at 20:00: always on her Monday', () => {
  const zone = 'America/Los_Angeles';
  const shown = plan('2027-01-07T12:00Z', zone, '20:00', [1]).map(({ at }) =>
    wallClock(zone)(at)
  );
  expect(new Set(shown)).toEqual(new Set(['Mon 20:00']));
});

test('a time that the clocks skip fires just after it, and one that repeats fires once', () => {
  expect(instants(plan('2027-03-27T12:00Z', 'Europe/London', '01:30'))[0]).toBe(
    '2027-03-28T01:30'
  );
  expect(
    instants(plan('2027-10-30T12:00Z', 'Europe/London', '01:30')).slice(0, 2)
  ).toEqual(['2027-10-31T00:30', '2027-11-01T01:30']);
});

test('two minutes ahead is today, and this very minute is tomorrow', () => {
  expect(instants(plan('2027-01-07T09:00:20Z', 'UTC', '09:02'))[0]).toBe(
    '2027-01-07T09:02'
  );
  expect(instants(plan('2027-01-07T09:00:20Z', 'UTC', '09:00'))[0]).toBe(
    '2027-01-08T09:00'
  );
});

test('off, or with no days, nothing is planned', () => {
  expect(
    planReminders(
      { enabled: false, time: '08:00', weekdays: WEEKDAYS },
      createTestClock()
    )
  ).toEqual([]);
  expect(plan('2027-01-07T09:00Z', 'UTC', '08:00', [])).toEqual([]);
});

test('anywhere and at any time: 42 distinct future reminders, on her days at her time', () => {
  const names = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
  fc.assert(
    fc.property(
      fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2029, 0) }),
      fc.constantFrom(
        'Europe/London',
        'America/St_Johns',
        'Asia/Kathmandu',
        'Australia/Lord_Howe',
        'Pacific/Kiritimati',
        'Pacific/Pago_Pago'
      ),
      fc.constantFrom('00:00', '06:45', '12:00', '23:59'),
      fc.subarray(WEEKDAYS, { minLength: 1 }),
      (now, zone, time, weekdays) => {
        const planned = plan(now, zone, time, weekdays);
        const show = wallClock(zone);
        expect(new Set(planned.map(({ id }) => id)).size).toBe(42);
        expect(planned[0].at).toBeGreaterThan(now);
        expect(new Set(planned.map(({ at }) => show(at)))).toEqual(
          new Set(weekdays.map((day) => `${names[day - 1]} ${time}`))
        );
      }
    ),
    { seed: 11, numRuns: 60 }
  );
});

test.each([
  [true, WEEKDAYS, 'Every day at 7:05 pm'],
  [true, [1, 7], 'Mon, Sun at 7:05 pm'],
  [true, [], 'Off'],
  [false, WEEKDAYS, 'Off'],
])('enabled %s on %j reads "%s"', (enabled, weekdays, words) => {
  expect(describeReminder({ enabled, time: '19:05', weekdays }, 1)).toBe(words);
});

test('her days are named in the order of her week', () => {
  const reminder = { enabled: true, time: '19:05', weekdays: [1, 7] };
  expect(describeReminder(reminder, 7)).toBe('Sun, Mon at 7:05 pm');
});
