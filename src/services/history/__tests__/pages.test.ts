import fc from 'fast-check';
import orderBy from 'lodash-es/orderBy';
import times from 'lodash-es/times';

import { anySession, sessionOn } from '../../../../dev/testing/sessions';
import { shiftDay } from '../../time/days';
import {
  findSession,
  findSessions,
  listSessions,
  removeSessions,
  upsertSessions,
} from '../pages';

test('any changes leave each session once, newest first, on small pages', () => {
  const change = fc.record({
    adds: fc.constantFrom(true, true, false),
    sessions: fc.array(anySession, { maxLength: 25, size: 'max' }),
  });
  fc.assert(
    fc.property(fc.array(change), (changes) => {
      const expected = new Map();
      let history = [];
      for (const { adds, sessions } of changes) {
        const ids = sessions.map(({ id }) => id);
        Object.freeze(history);
        history = adds ? upsertSessions(history, sessions) : removeSessions(history, ids);
        sessions.forEach((one) =>
          adds ? expected.set(one.id, one) : expected.delete(one.id)
        );

        const found = findSessions(history, ids);
        for (const id of ids) {
          expect(findSession(history, id)).toBe(expected.get(id));
          expect(found.get(id)).toBe(expected.get(id));
        }
      }
      expect(listSessions(history)).toEqual(
        orderBy([...expected.values()], ['localDay', 'id'], ['desc', 'desc'])
      );
      for (const page of history) {
        expect(page.length).toBeGreaterThan(0);
        expect(Buffer.byteLength(JSON.stringify(page.map(Object.values)))).toBeLessThan(
          40_000
        );
      }
    }),
    { seed: 11 }
  );
});

test.each([
  ['one a day', (index) => shiftDay('2027-01-07', -index)],
  ['all on one day', () => '2027-01-07'],
])('with sessions %s, one more makes at most two new pages', (_name, dayOf) => {
  const history = upsertSessions(
    [],
    times(3000, (index) => sessionOn(dayOf(index)))
  );
  for (const index of [0, 1500, 2999]) {
    const next = upsertSessions(history, [sessionOn(dayOf(index))]);
    expect(next.filter((page) => !history.includes(page)).length).toBeLessThanOrEqual(2);
  }
});

test('sessions of one day are ordered by when they started', () => {
  const morning = sessionOn('2027-01-07', { id: 'b' });
  const evening = sessionOn('2027-01-07', {
    id: 'a',
    startedAt: '2027-01-07T19:00:00.000Z',
  });
  expect(listSessions(upsertSessions([], [morning, evening]))).toEqual([
    evening,
    morning,
  ]);
});
