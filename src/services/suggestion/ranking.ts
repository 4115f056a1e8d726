/** Which built-in routines suit her best. */
import memoize from 'lodash-es/memoize';

import { shareOn } from './coverage';
import { isNearHerLength } from './length';
import type { Wishes } from './types';
import { builtinRoutines, type CatalogRoutine } from '../../catalog';

const POINTS_PER_AREA = 2;
const POINTS_FOR_FOCUS = 3;

const inWindow = memoize(
  (wishes: Wishes) =>
    builtinRoutines.filter(({ items }) => isNearHerLength(items, wishes)),
  ({ preferredMinutes, restSeconds }) => `${preferredMinutes} ${restSeconds}`
);

function scoreOf(routine: CatalogRoutine, { areas, focus }: Wishes): number {
  const shared = routine.areas.filter((area) => areas.includes(area)).length;
  return shared * POINTS_PER_AREA + (routine.focus === focus ? POINTS_FOR_FOCUS : 0);
}

function allBest(
  routines: CatalogRoutine[],
  measure: (routine: CatalogRoutine) => number
): CatalogRoutine[] {
  const measures = routines.map(measure);
  const best = Math.max(...measures);
  return routines.filter((_, index) => measures[index] === best);
}

/** The routines that take turns as her suggestion. Empty when none qualifies. */
export function bestRoutines(wishes: Wishes, premium: boolean): CatalogRoutine[] {
  const candidates = inWindow(wishes).filter(
    (routine) =>
      (premium || !routine.premium) &&
      (wishes.place === 'anywhere' || !routine.needsFloor)
  );
  const topScorers = allBest(candidates, (routine) => scoreOf(routine, wishes));
  const herLength = allBest(
    topScorers,
    ({ plannedMinutes }) => -Math.abs(plannedMinutes - wishes.preferredMinutes)
  );
  // All that give half their time to her areas are equal. Below that, the closest wins.
  return allBest(herLength, ({ items }) => Math.min(0.5, shareOn(items, wishes.areas)));
}
