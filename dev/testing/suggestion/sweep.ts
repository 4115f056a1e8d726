/** Runs the suggestion for many profiles over many days, and counts the promises kept. */
import { judge, PROMISES, topScorers, type PromiseName } from './promises';
import { firstWeek, type Week } from './variety';
import { AREAS, FOCUSES, LENGTHS } from '../../../contract/values';
import { NO_LIMITS } from '../../../src/services/plan/limits';
import { REST_SECONDS } from '../../../src/services/player/rests';
import { suggest } from '../../../src/services/suggestion/suggest';
import type { Suggestion, Wishes } from '../../../src/services/suggestion/types';
import { shiftDay } from '../../../src/services/time/days';
import type { Area } from '../../../src/types/movement';
import type { Routine } from '../../../src/types/records';

const areaChoices = AREAS.reduce<Area[][]>(
  (choices, area) => [...choices, ...choices.map((chosen) => [...chosen, area])],
  [[]]
).slice(1);

/** Every way to answer onboarding. */
export const ALL_PROFILES: Wishes[] = FOCUSES.flatMap((focus) =>
  areaChoices.flatMap((areas) =>
    LENGTHS.flatMap((preferredMinutes) =>
      [false, true].map((noFloor) => ({
        focus,
        areas,
        preferredMinutes,
        noFloor,
        ...NO_LIMITS,
        restSeconds: REST_SECONDS.default,
      }))
    )
  )
);

interface Outcome {
  name: PromiseName;
  percent: number;
  /** The first suggestion that broke the promise. */
  example?: string;
}

export function sweep(
  profiles: Wishes[],
  { days = 14, premium = false, attempt = 0 } = {}
): { outcomes: Outcome[]; weeks: Week[] } {
  const calendar = Array.from({ length: days }, (_, at) => shiftDay('2026-12-25', at));
  const tallies = (Object.keys(PROMISES) as PromiseName[]).map((name) => ({
    name,
    kept: 0,
    broken: 0,
    example: undefined as string | undefined,
  }));
  const weeks: Week[] = [];
  for (const her of profiles) {
    const { restSeconds } = her;
    const top = topScorers(her, premium);
    const routines: Routine[] = [];
    let yesterday: Suggestion | undefined;
    for (const day of calendar) {
      const suggestion = suggest({ answers: her, day, premium, restSeconds, attempt });
      const verdicts = judge(suggestion, her, { premium, top, yesterday });
      for (const tally of tallies) {
        if (verdicts[tally.name]) {
          tally.kept++;
        } else if (verdicts[tally.name] === false) {
          const { title, items } = suggestion.routine;
          const sequence = items.map((item) => item.movementId).join(' ');
          tally.broken++;
          tally.example ??= `${day} ${JSON.stringify(her)} ${title}: ${sequence}`;
        }
      }
      yesterday = suggestion;
      routines.push(suggestion.routine);
    }
    weeks.push(firstWeek(her, routines));
  }
  const outcomes = tallies.map(({ name, kept, broken, example }) => ({
    name,
    percent: (100 * kept) / (kept + broken),
    example,
  }));
  return { outcomes, weeks };
}
