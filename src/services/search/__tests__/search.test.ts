import fc from 'fast-check';

import { AREAS, LENGTHS } from '../../../../contract/values';
import { ownRoutine, ROUTINES } from '../../../../dev/testing/findable';
import { itemMovement, movements } from '../../../catalog';
import { MUSCLE_WORDS } from '../../../catalog/searchWords/body';
import { MUSCLES } from '../../../catalog/searchWords/muscles';
import { OTHER_NAMES } from '../../../catalog/searchWords/otherNames';
import { SITUATION_WORDS } from '../../../catalog/searchWords/situations';
import { search } from '../search';

const titles = (text, routines = ROUTINES) =>
  search(routines, text).map(({ title }) => title);
const ids = (text) => search(movements, text).map(({ id }) => id);
const holds = (routine, wanted) =>
  routine?.items.some(({ movementId }) => wanted(movementId));
const phrasesOf = (table) =>
  Object.entries(table).flatMap(([key, words]) =>
    words.split(', ').map((phrase) => [key, phrase])
  );
/** The keys that share a phrase. */
const keysWith = (table, phrase) =>
  Object.keys(table).filter((key) => table[key].split(', ').includes(phrase));

/** Whether at least half of its movements, breathing aside, work the area. */
function isMostlyFor(routine, area) {
  const working = routine.items
    .map(itemMovement)
    .filter(({ kind }) => kind !== 'breathing');
  return 2 * working.filter(({ areas }) => areas.includes(area)).length >= working.length;
}

function expectAreaFirst(text, area) {
  const first = search(ROUTINES, text).slice(0, 2);
  expect([
    text,
    ...first.map((routine) => isMostlyFor(routine, area) || routine.title),
  ]).toEqual([text, true, true]);
}

describe('a name', () => {
  test('typed in full finds its routine or movement first', () => {
    const all = ROUTINES.map(({ title }) => title);
    expect(all.map((title) => titles(title.toUpperCase())[0])).toEqual(all);
    expect(movements.map(({ name }) => ids(name)[0])).toEqual(
      movements.map(({ id }) => id)
    );
  });

  test('is listed at every letter while she types it', () => {
    const lost = ROUTINES.flatMap(({ title }) =>
      [...title]
        .map((_, at) => title.slice(0, at + 1))
        .filter((typed) => !titles(typed).includes(title))
    );
    expect(lost).toEqual([]);
  });

  test.each([
    [
      'wall-push-up',
      [
        'Wall push-up',
        'wall pushup',
        'WALL  PUSH UP ',
        'wall push–up',
        'wall\u00a0push\u2011up',
        'ｗａｌｌ push',
        '\ufeffpush-up.',
      ],
    ],
    [
      'childs-pose',
      [
        "child's pose",
        'Child’s pose',
        'childs pose',
        'child´s pose',
        'chíld’s pöse',
        'child\u200b pose',
      ],
    ],
    ['wall-push-up', ['push ups', 'pushups', 'wall+push-ups']],
    ['ankle-circles', ['ankles', 'ankle circle']],
    ['wall-calf-stretch', ['calves', 'calf stretches']],
    ['butterfly', ['butter fly', 'butter-fly', 'butter']],
  ])('%s is found however it is typed', (id, typings) => {
    expect(typings.map((text) => search(movements, text)[0]?.id)).toEqual(
      typings.map(() => id)
    );
  });

  test('of her own is found in any script, and is never read as a pattern', () => {
    const own = ['Étirements 🧘‍♀️', 'Утро', 'a*b', 'For me', 'constructor', 'Mum’s 7'].map(
      (title) => ownRoutine(title)
    );
    const first = (text) => titles(text, [...ROUTINES, ...own])[0];
    expect(
      ['etire', '🧘‍♀️', 'утро', 'a*', 'for me', 'constructor', '7', '[\\'].map(first)
    ).toEqual([
      'Étirements 🧘‍♀️',
      'Étirements 🧘‍♀️',
      'Утро',
      'a*b',
      'For me',
      'constructor',
      'Mum’s 7',
      undefined,
    ]);
  });

  test('of her own that has a slip in it is forgotten with the routine', () => {
    const found = titles('sholders', [...ROUTINES, ownRoutine('Sholders')]);
    expect(found[0]).toBe('Sholders');
    expectAreaFirst('sholders', 'shoulders');
  });
});

describe('slips', () => {
  test.each([
    ['nek', 'neck'],
    ['nekc', 'neck'],
    ['sholders', 'shoulders'],
    ['shouldres', 'shoulders'],
    ['uper bak', 'upper_back'],
    ['lowerback', 'lower_back'],
    ['lowr back', 'lower_back'],
    ['hipps', 'hips'],
    ['leggs', 'legs'],
    ['feeet', 'feet'],
  ])('"%s" finds routines for the %s', expectAreaFirst);

  test('a long word of any situation survives a lost, doubled or swapped letter', () => {
    const missed = phrasesOf(SITUATION_WORDS)
      .filter(([, word]) => /^[a-z]{8,}$/.test(word))
      .flatMap(([situation, word]) => {
        const [start, [a, b], end] = [word.slice(0, 3), word.slice(3), word.slice(5)];
        return [start + b + end, start + a + a + b + end, start + b + a + end].filter(
          (slip) =>
            !search(ROUTINES, slip)
              .slice(0, 5)
              .some(({ situations }) => situations.includes(situation))
        );
      });
    expect(missed).toEqual([]);
  });

  test.each(['asdf', 'qwerty', 'xyzzy', 'zzz', 'pizza', 'banana', '123456', '@#$'])(
    '"%s" finds nothing',
    (text) => expect([...titles(text), ...ids(text)]).toEqual([])
  );

  test('any text at all is taken, and a pasted page too', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: 'binary' }),
        (text) => titles(text).length <= ROUTINES.length
      ),
      { seed: 18 }
    );
    expect(titles('neck '.repeat(50_000))).toEqual(titles('neck'));
  });
});

describe('extra words', () => {
  const AROUND = [
    '# routine',
    'sore #',
    'tight #',
    '# pain',
    'stiff #',
    'streches for my #',
    'something to ease my aching # please',
    '# exercises for women',
    '# blorp',
  ];

  test.each(AREAS)(
    'hide no routine for the %s, and those mostly for it come first',
    (area) => {
      const name = area.replace('_', ' ');
      const having = ROUTINES.filter(({ areas }) => areas.includes(area)).map(
        ({ title }) => title
      );
      for (const text of AROUND.map((words) => words.replace('#', name))) {
        const found = titles(text);
        expect([text, having.filter((title) => !found.includes(title))]).toEqual([
          text,
          [],
        ]);
        expectAreaFirst(text, area);
      }
    }
  );

  test('"back pain" leads with the lower back', () =>
    expectAreaFirst('back pain', 'lower_back'));

  test('"stiff neck" puts every neck routine before the whole-body ones', () => {
    const found = search(ROUTINES, 'stiff neck');
    const wholeBody = found.findIndex(({ areas }) => areas.length === AREAS.length);
    expect(found[0].title).toBe('Woke up with a stiff neck');
    expect(found.slice(wholeBody).filter(({ title }) => /neck/i.test(title))).toEqual([]);
  });

  test.each(['', '  ', 'routine', 'my stretches', 'for'])(
    '"%s" alone lists everything',
    (text) => {
      expect(titles(text)).toHaveLength(ROUTINES.length);
      expect(ids(text)).toHaveLength(96);
    }
  );
});

describe('situations', () => {
  test.each([
    ['sleep', 'Asleep sooner, in bed'],
    ['office', 'Desk break'],
    ['running', 'Before a run'],
    ['period', 'Period days'],
    ['pregnancy', 'In pregnancy'],
    ['travel', 'After a long journey'],
    ['28 weeks pregnant', 'In pregnancy'],
    ['pre-run', 'Before a run'],
    ['post run stretch', 'After a run'],
    ['pelvic flor', 'Pelvic floor'],
    ['hip replacement', 'Easy on a replaced hip'],
    ['menstral cramps', 'Period days'],
  ])('"%s" leads with "%s"', (text, title) => expect(titles(text)[0]).toBe(title));

  test('every phrase for a situation leads with a routine for it', () => {
    const missed = phrasesOf(SITUATION_WORDS).filter(([, phrase]) => {
      const meant = keysWith(SITUATION_WORDS, phrase);
      return !search(ROUTINES, phrase)
        .slice(0, 2)
        .some(({ situations }) => situations.some((each) => meant.includes(each)));
    });
    expect(missed).toEqual([]);
  });

  test.each(['3rd trimester hips', 'pregnant back pain', 'pregnancy 2nd trimester'])(
    '"%s" lists only routines for pregnancy',
    (text) =>
      expect(new Set(search(ROUTINES, text).map(({ forConcern }) => forConcern))).toEqual(
        new Set(['pregnant'])
      )
  );
});

describe('muscles and other names', () => {
  test('are given for all 96 movements', () => {
    const all = movements.map(({ id }) => id).sort();
    expect(Object.keys(OTHER_NAMES).sort()).toEqual(all);
    expect(Object.keys(MUSCLES).sort()).toEqual(all);
  });

  test('every other name leads with its movement, and with routines that hold it', () => {
    const missed = phrasesOf(OTHER_NAMES).filter(([id, name]) => {
      const first = ids(name).slice(0, keysWith(OTHER_NAMES, name).length + 1);
      return (
        !first.includes(id) ||
        !holds(search(ROUTINES, name)[0], (held) => first.includes(held))
      );
    });
    expect(missed).toEqual([]);
  });

  test('every word for a muscle lists all its movements, and leads with a routine that works it', () => {
    const missed = phrasesOf(MUSCLE_WORDS).filter(([muscle, word]) => {
      const meant = keysWith(MUSCLE_WORDS, word);
      const found = ids(word);
      return (
        movements.some(({ id }) => MUSCLES[id].includes(muscle) && !found.includes(id)) ||
        !holds(search(ROUTINES, word)[0], (id) =>
          MUSCLES[id].some((each) => meant.includes(each))
        )
      );
    });
    expect(missed).toEqual([]);
  });

  test.each([
    ['glutes', 'seated-knee-hug'],
    ['quads', 'standing-quad'],
    ['hip flexors', 'standing-hip-flexor'],
    ['cobra', 'sphinx'],
    ['glute bridge', 'bridge'],
    ['legs up wall', 'legs-up-the-wall'],
  ])('"%s" leads with %s', (text, id) => expect(ids(text)[0]).toBe(id));
});

test.each([
  ...LENGTHS.flatMap((length) =>
    [`${length} min`, `${length}mins`, `${length}-minute`].map((text) => [
      text,
      ({ minutes }) => minutes === length,
    ])
  ),
  ['five minutes', ({ minutes }) => minutes === 5],
  [
    'whole body',
    ({ areas, title }) => areas.length === AREAS.length || /whole.body/i.test(title),
  ],
  ['no floor', ({ needsFloor }) => !needsFloor],
  ['without getting on the floor', ({ needsFloor }) => !needsFloor],
  ['No floor needed', ({ needsFloor }) => !needsFloor],
  ['premium', ({ premium }) => premium],
])('the label "%s" lists just the routines that have it', (text, has) => {
  expect(titles(text).sort()).toEqual(
    ROUTINES.filter(has)
      .map(({ title }) => title)
      .sort()
  );
});

test.each([
  ['Unwind', ({ focus }) => focus === 'unwind'],
  ['Improve posture', ({ focus }) => focus === 'posture'],
  ['Move more freely', ({ focus }) => focus === 'move_freely'],
  [
    'chair',
    ({ items }) =>
      items.some((item) => itemMovement(item).prop === 'chair' && item.place !== 'bed'),
  ],
  ['In bed', ({ place }) => place === 'bed'],
  ['At my desk', ({ place }) => place === 'desk'],
])('the label "%s" lists every routine that has it', (text, has) => {
  expect(titles(text)).toEqual(
    expect.arrayContaining(ROUTINES.filter(has).map(({ title }) => title))
  );
});
