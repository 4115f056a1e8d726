/**
 * What every suggestion promises. The checks are written plainly from the catalog and the
 * Player's timeline, and share nothing with the code that they judge.
 */
import { teachingFaults } from './teaching';
import { builtinRoutines, movementOf, movements } from '../../../src/catalog';
import { routineSeconds, timelineOf } from '../../../src/services/player/timeline';
import type { Suggestion, Wishes } from '../../../src/services/suggestion/types';
import type { BuiltinRoutine } from '../../../src/types/records';

export const PROMISES = {
  topScorer: { atLeast: 100, label: 'comes from a top scorer' },
  allowed: { atLeast: 100, label: 'is unlocked, within her limits and within 5 min' },
  everyArea: { atLeast: 100, label: 'works every area that she chose' },
  differs: { atLeast: 100, label: "differs from yesterday's" },
  wellTaught: { atLeast: 100, label: 'is sequenced as a teacher would' },
  onTime: { atLeast: 95, label: 'is within 90 s of her length' },
  half: { atLeast: 95, label: 'gives her areas half its moving time' },
  halfOnOne: { atLeast: 80, label: 'does so when she chose one area' },
};

export type PromiseName = keyof typeof PROMISES;

/** The scoring rule, written a second time. */
export function topScorers(her: Wishes, premium: boolean): string[] {
  function score(routine: BuiltinRoutine): number {
    const seconds = routineSeconds(routine.items, her.restSeconds);
    if (
      (routine.premium && !premium) ||
      (routine.needsFloor && her.noFloor) ||
      Math.abs(seconds - her.preferredMinutes * 60) > 300
    ) {
      return -1;
    }
    let points = routine.focus === her.focus ? 3 : 0;
    for (const area of her.areas) {
      points += routine.areas.includes(area) ? 2 : 0;
    }
    return points;
  }
  const scores = builtinRoutines.map(score);
  const top = Math.max(0, ...scores);
  return builtinRoutines.filter((_, at) => scores[at] === top).map(({ id }) => id);
}

/** Whether each promise was kept. Undefined where one does not apply. */
export function judge(
  { routine: { items }, sourceId }: Suggestion,
  her: Wishes,
  given: { premium: boolean; top: string[]; yesterday?: Suggestion }
): Record<PromiseName, boolean | undefined> {
  const played = items.map(movementOf);
  const before = given.yesterday?.routine.items.map(movementOf);
  const mayDo = (movement: (typeof movements)[number]): boolean =>
    !(movement.needsFloor && her.noFloor) && !her.leftOut.includes(movement.id);
  const itemsNeeded = her.preferredMinutes === 5 || her.leftOut.length > 0 ? 1 : 2;

  let [total, moving, onHerAreas] = [0, 0, 0];
  for (const { movement, gapSeconds, workSeconds } of timelineOf(
    items,
    her.restSeconds
  )) {
    total += gapSeconds + workSeconds;
    moving += workSeconds;
    onHerAreas += her.areas.some((area) => movement.areas.includes(area))
      ? workSeconds
      : 0;
  }
  const secondsOff = Math.abs(total - her.preferredMinutes * 60);
  const half = onHerAreas >= moving / 2;

  return {
    topScorer: sourceId !== null && given.top.includes(sourceId),
    allowed:
      (given.premium || !builtinRoutines.find(({ id }) => id === sourceId)?.premium) &&
      played.every(mayDo) &&
      items.length >= 1 &&
      items.length <= 20 &&
      secondsOff <= 300,
    everyArea: her.areas.every(
      (area) =>
        played.filter(({ areas }) => areas.includes(area)).length >= itemsNeeded ||
        !movements.some((movement) => movement.areas.includes(area) && mayDo(movement))
    ),
    differs:
      before &&
      (before.length !== played.length || before.some((was, at) => was !== played[at])),
    wellTaught: teachingFaults(items).length === 0,
    onTime: secondsOff <= 90,
    half,
    halfOnOne: her.areas.length === 1 ? half : undefined,
  };
}
