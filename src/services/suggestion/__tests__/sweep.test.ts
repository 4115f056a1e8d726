/** The suggestion's promises, over every profile. `npm run bench suggestion` prints the shares. */
import { PROMISES } from '../../../../dev/testing/suggestion/promises';
import { ALL_PROFILES, sweep } from '../../../../dev/testing/suggestion/sweep';
import { varietyOf } from '../../../../dev/testing/suggestion/variety';
import { movements } from '../../../catalog';

const broken = ({ outcomes }, ...waived) =>
  outcomes.filter(
    ({ name, percent }) => !waived.includes(name) && !(percent >= PROMISES[name].atLeast)
  );

/** Thirteen shares no factor with the numbers of choices, so each choice is met. */
const SAMPLE = ALL_PROFILES.filter((_, index) => index % 13 === 0);
const ONE_AREA = ALL_PROFILES.filter(({ areas }) => areas.length === 1);

test('there are 3,048 ways to answer onboarding', () => {
  expect(new Set(ALL_PROFILES.map((her) => JSON.stringify(her))).size).toBe(3048);
});

test.each([
  ['free', false],
  ['premium', true],
])('14 days keep every promise to all profiles, and are varied: %s', (_plan, premium) => {
  const swept = sweep(ALL_PROFILES, { days: 14, premium });
  expect(broken(swept)).toEqual([]);
  expect(
    varietyOf(swept.weeks).filter(({ value, atLeast }) => !(value >= atLeast))
  ).toEqual([]);
});

test('composed routines keep them too, for all profiles', () => {
  expect(broken(sweep(ALL_PROFILES, { days: 2, attempt: 1 }), 'topScorer')).toEqual([]);
});

/** Suggested and composed, for the sample and for every one-area profile. */
function brokenWith(change, ...waived) {
  return [0, 1].flatMap((attempt) => {
    const run = (profiles) => sweep(profiles.map(change), { days: 2, attempt });
    const skipped = attempt === 0 ? waived : ['topScorer'];
    return [
      ...broken(run(SAMPLE), 'halfOnOne', ...skipped),
      ...broken(run(ONE_AREA), 'half', ...skipped),
    ];
  });
}

test.each([5, 20, 30])('they hold with rests of %i s', (restSeconds) => {
  expect(brokenWith((her) => ({ ...her, restSeconds }))).toEqual([]);
});

test.each([31, 5])('they hold with one movement in %i left out', (step) => {
  const leaveOut = (her, offset) => ({
    ...her,
    leftOut: movements.filter((_, at) => (at + offset) % step === 0).map(({ id }) => id),
  });
  // A top scorer that can no longer keep the others gives way to a composed routine.
  expect(brokenWith(leaveOut, 'topScorer')).toEqual([]);
});
