import { spawnSync } from 'node:child_process';

import meanBy from 'lodash-es/meanBy';

import { movementById } from '../../../src/catalog';
import { EXTENSIONS } from '../../../src/services/suggestion/traits';
import { dueSuggestion } from '../../../src/store/selectors/suggestion';
import { liveDays } from '../live';
import { asData, asText } from '../print';
import { readRequests } from '../request';

const HER = {
  focus: 'posture',
  areas: ['hips', 'legs'],
  preferredMinutes: 10,
  noFloor: false,
  start: '2027-01-08',
  days: 2,
};
const LINE = JSON.stringify(HER);
const itemsOf = (lived) =>
  lived
    .flatMap((day) => asData(day).items)
    .map((item) => ({ ...movementById(item.movementId), ...item }));

test('the command prints a line of days for each line, whatever the file’s marks and line ends', () => {
  const { stdout, status } = spawnSync('npm run -s diary', {
    shell: true,
    input: `\uFEFF${LINE}\r\n\r\n${LINE}`,
    encoding: 'utf8',
  });
  const days = liveDays(HER).map(asData);
  expect([status, stdout]).toEqual([0, `${JSON.stringify(days)}\n`.repeat(2)]);
  expect(Object.keys(days[1])).toEqual([
    'title',
    'cover',
    'sourceId',
    'seconds',
    'items',
  ]);
  expect(Object.keys(days[1].items[0])).toEqual([
    'movementId',
    'gentler',
    'targetType',
    'target',
    'workSeconds',
  ]);
});

test.each([
  ['{"focus":', /^Line 2: Not JSON/],
  ['[]', /^Line 2: .*expected object/],
  [{ areas: ['knee'] }, /^Line 2: areas: .*"neck"/],
  [{ start: '2027-02-30' }, /^Line 2: start: .*yyyy-MM-dd/],
  [{ days: 1e9 }, /^Line 2: days: /],
  [{ efort: 'easy' }, /^Line 2: .*"efort"/],
])('%j is refused by line and cause', (bad, refusal) => {
  const line = typeof bad === 'string' ? bad : JSON.stringify({ ...HER, ...bad });
  expect(readRequests(`${LINE}\n${line}`).refusals).toEqual([
    expect.stringMatching(refusal),
  ]);
});

test('she completes each day, and the text has the card and all that is spoken', () => {
  const [, saturday] = liveDays({ ...HER, effort: 'easy', care: [] });
  expect(saturday.state.sessions).toMatchObject([
    { status: 'completed', effort: 'easy' },
  ]);
  const text = asText(saturday);
  expect(text).toContain('A little longer today: you found Friday easy.');
  for (const { name } of itemsOf([saturday])) {
    expect(text).toMatch(new RegExp(`\\d:\\d\\d .*${name}`, 'i'));
  }
});

test.each([
  ['bed', /floor|chair|\bmat\b/i],
  ['desk', /wheels|\bwall\b/i],
])('three days in the place "%s" never say %s', (place, unwanted) => {
  const lived = liveDays({
    ...HER,
    areas: ['neck', 'lower_back', 'feet'],
    place,
    days: 3,
    care: [],
  });
  const spoken = lived
    .flatMap((day) => asText(day).split('\n'))
    .filter((line) => /^ +\d\d:/.test(line));
  expect(spoken.length).toBeGreaterThan(100);
  expect(spoken.filter((line) => unwanted.test(line))).toEqual([]);
});

test('four weeks of "too easy" end at least 1.5 times as high as four of "too much"', () => {
  const [easy, much] = ['easy', 'much'].map((effort) =>
    itemsOf(liveDays({ ...HER, effort, days: 28 }).slice(-3))
  );
  for (const kind of ['stretch', 'strength']) {
    const dose = (items) =>
      meanBy(
        items.filter((item) => item.kind === kind),
        ({ target, defaultTarget }) => target / defaultTarget
      );
    expect(dose(easy) / dose(much)).toBeGreaterThanOrEqual(1.5);
  }
  expect(much.filter(({ gentler }) => !gentler)).toEqual([]);
});

test.each(['ease_stiffness', 'move_freely', 'posture'])(
  'thin bones bring more extension, strength and balance to %s',
  (focus) => {
    const [others, hers] = [[], ['bones']].map((care) =>
      itemsOf(
        liveDays({ ...HER, focus, areas: ['upper_back', 'legs', 'feet'], care, days: 14 })
      )
    );
    for (const isWanted of [
      ({ id }) => EXTENSIONS.includes(id),
      ({ isStrength }) => isStrength,
      ({ id }) => id === 'tandem-stand' || id === 'one-leg-balance',
    ]) {
      expect(hers.filter(isWanted).length).toBeGreaterThan(
        others.filter(isWanted).length
      );
    }
  }
);

test('a second phone, with only her profile and history, gives the same routine', () => {
  const { day, state } = liveDays({ ...HER, effort: 'easy', days: 10 }).at(-1);
  const { routine } = dueSuggestion(
    { ...state, suggestion: null },
    { day, premium: false }
  );
  expect(routine.items).toEqual(state.suggestion.routine.items);
});
