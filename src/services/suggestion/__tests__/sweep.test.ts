/** The suggestion's promises, over seeded samples. `npm run bench suggestion` sweeps every profile. */
import { PROMISES } from '../../../../dev/testing/suggestion/promises';
import {
  ALL_PROFILES,
  CARE_CHOICES,
  PLACE_CHOICES,
  sampleOf,
  sweep,
} from '../../../../dev/testing/suggestion/sweep';

/** What holds however few movements her limits leave. */
const ALWAYS = ['onTime', 'topScorer', 'allowed', 'pictured'];
const FEW_AREAS = ALL_PROFILES.filter(({ areas }) => areas.length <= 3);

function broken(lives, names = Object.keys(PROMISES)) {
  const outcomes = sweep(lives).filter(({ name }) => names.includes(name));
  expect(outcomes).toHaveLength(names.length);
  return outcomes.filter(({ name, percent }) => percent < PROMISES[name].atLeast);
}

const sampleWith = (changes, count, seed) =>
  sampleOf(ALL_PROFILES, count, seed).map((her) => ({ ...her, days: 2, ...changes }));

test('there are 3,048 ways to answer onboarding', () => {
  expect(new Set(ALL_PROFILES.map((her) => JSON.stringify(her))).size).toBe(3048);
});

test('a fortnight keeps every promise', () => {
  const lives = [...sampleOf(FEW_AREAS, 24), ...sampleOf(ALL_PROFILES, 8)];
  expect(broken(lives.map((her, at) => ({ ...her, premium: at % 3 === 0 })))).toEqual([]);
});

test.each([
  ['ease_stiffness', ['neck', 'shoulders'], 5],
  ['unwind', ['legs', 'feet'], 10],
])('so it does for %s, %j, %i min off the floor', (focus, areas, preferredMinutes) => {
  const her = { ...ALL_PROFILES[0], focus, areas, preferredMinutes, noFloor: true };
  expect(sweep([her]).filter(({ percent }) => percent < 100)).toEqual([]);
});

test.each([
  { restSeconds: 5 },
  { restSeconds: 30 },
  { justToday: { minutes: 20 } },
  { place: 'seated' },
  { place: 'standing' },
  { place: 'desk' },
  { place: 'bed' },
])('with %j it is on time, well taught and works every area', (changes) => {
  expect(
    broken(sampleWith(changes, 12, 1), [...ALWAYS, 'wellTaught', 'everyArea'])
  ).toEqual([]);
});

test('two minutes are on time and well taught', () => {
  expect(
    broken(sampleWith({ justToday: { minutes: 2 } }, 16), [...ALWAYS, 'wellTaught'])
  ).toEqual([]);
});

test.each(PLACE_CHOICES)(
  'every concern, every pair and all ten get no avoided movement, and gentler forms: %s',
  (place) => {
    const lives = sampleWith(
      { place },
      CARE_CHOICES.length,
      PLACE_CHOICES.indexOf(place)
    );
    expect(CARE_CHOICES).toHaveLength(10 + 45 + 1);
    expect(
      broken(
        lives.map((her, at) => ({ ...her, care: CARE_CHOICES[at] })),
        [...ALWAYS, 'wellTaught']
      )
    ).toEqual([]);
  }
);
