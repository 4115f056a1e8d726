/** The built-in routine that a suggestion starts from. */
import groupBy from 'lodash-es/groupBy';
import memoize from 'lodash-es/memoize';
import sortBy from 'lodash-es/sortBy';

import { shareOn } from './coverage';
import { routinesSince } from './recent';
import type { RecentRoutine, Wishes } from './types';
import { builtinRoutines, type CatalogRoutine } from '../../catalog';
import { routineSeconds } from '../player/timeline';

const POINTS_PER_AREA = 2;
const POINTS_FOR_FOCUS = 3;
const WINDOW_SECONDS = 5 * 60;

const lengthOf = memoize(
  ({ items }: CatalogRoutine, restSeconds: number) => routineSeconds(items, restSeconds),
  ({ id }, restSeconds) => `${id} ${restSeconds}`
);

function scoreOf(routine: CatalogRoutine, { areas, focus }: Wishes): number {
  const shared = routine.areas.filter((area) => areas.includes(area)).length;
  return shared * POINTS_PER_AREA + (routine.focus === focus ? POINTS_FOR_FOCUS : 0);
}

/**
 * Undefined when none qualifies. Her concerns play no part, because a session names its source,
 * and sessions sync.
 */
export function bestSource(
  wishes: Wishes,
  premium: boolean,
  recent: readonly RecentRoutine[]
): CatalogRoutine | undefined {
  const open = builtinRoutines.filter(
    (routine) =>
      (premium || !routine.premium) &&
      (wishes.limits.place === 'anywhere' || !routine.needsFloor)
  );
  const byScore = groupBy(open, (routine) => scoreOf(routine, wishes));
  // Timing a routine costs more than scoring it, so only the best scorers are timed.
  for (const score of sortBy(Object.keys(byScore), (points) => -points)) {
    const inWindow = byScore[score].filter(
      (routine) =>
        Math.abs(lengthOf(routine, wishes.restSeconds) - wishes.minutes * 60) <=
        WINDOW_SECONDS
    );
    if (inWindow.length > 0) {
      return sortBy(inWindow, [
        ({ items }) => -shareOn(items, wishes.areas),
        ({ id }) => -routinesSince(recent, ({ sourceId }) => sourceId === id),
      ])[0];
    }
  }
  return undefined;
}
