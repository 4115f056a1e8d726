/** Lives many women's days through the diary, and counts the promises kept. */
import { judge, type PromiseName, PROMISES } from './promises';
import { AREAS, FOCUSES, LENGTHS } from '../../../contract/values';
import { CONCERNS } from '../../../src/types/care';
import type { Area } from '../../../src/types/movement';
import { type Life, liveDays } from '../../diary/live';

const areaChoices = AREAS.reduce<Area[][]>(
  (choices, area) => [...choices, ...choices.map((chosen) => [...chosen, area])],
  [[]]
).slice(1);

/** Every way to answer onboarding, each with a fortnight to live. */
export const ALL_PROFILES: Life[] = FOCUSES.flatMap((focus) =>
  areaChoices.flatMap((areas) =>
    LENGTHS.flatMap((preferredMinutes) =>
      [false, true].map((noFloor) => ({
        focus,
        areas,
        preferredMinutes,
        noFloor,
        start: '2026-12-25',
        days: 14,
      }))
    )
  )
);

/** Every concern alone, every pair, and all ten. */
export const CARE_CHOICES = [
  ...CONCERNS.flatMap((first, at) => [
    [first],
    ...CONCERNS.slice(at + 1).map((second) => [first, second]),
  ]),
  [...CONCERNS],
];

export const PLACE_CHOICES = [undefined, 'seated', 'standing', 'desk', 'bed'] as const;

/** The step is a prime that shares no factor with the numbers of choices, so each choice is met. */
export const sampleOf = (profiles: Life[], count: number, seed = 0): Life[] =>
  Array.from(
    { length: count },
    (_, at) => profiles[((seed * count + at) * 1_201) % profiles.length]
  );

export interface Outcome {
  name: PromiseName;
  percent: number;
  /** The first day that broke the promise. */
  example?: string;
}

/** Promises that applied to none of these days are left out. */
export function sweep(lives: Life[]): Outcome[] {
  const tallies = (Object.keys(PROMISES) as PromiseName[]).map((name) => ({
    name,
    kept: 0,
    judged: 0,
    example: undefined as string | undefined,
  }));
  for (const her of lives) {
    const lived = liveDays(her);
    const applying = tallies.filter(
      ({ name }) => !PROMISES[name].few || her.areas.length <= 3
    );
    judge(her, lived).forEach((verdicts, at) => {
      for (const tally of applying.filter(({ name }) => verdicts[name] !== undefined)) {
        tally.judged++;
        if (verdicts[tally.name]) {
          tally.kept++;
        } else {
          const { day, plan } = lived[at];
          const sequence = plan.items.map((item) => `${item.movementId}:${item.target}`);
          tally.example ??= `${JSON.stringify(her)} ${day} ${sequence.join(' ')}`;
        }
      }
    });
  }
  return tallies
    .filter(({ judged }) => judged > 0)
    .map(({ name, kept, judged, example }) => ({
      name,
      percent: (100 * kept) / judged,
      example,
    }));
}
