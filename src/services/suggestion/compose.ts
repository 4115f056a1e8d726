/** Composes a routine from movements, for exactly her areas and minutes. */
import countBy from 'lodash-es/countBy';
import maxBy from 'lodash-es/maxBy';
import partition from 'lodash-es/partition';

import { areasMissed, withNeighbours, worksAny } from './coverage';
import { frameFor, inTeachingOrder, type Frame } from './frame';
import { secondsToFill, SLACK_SECONDS } from './length';
import { luckOf } from './luck';
import type { Wishes } from './types';
import { MAX_ROUTINE_ITEMS } from '../../../contract/values';
import { defaultItem, itemsPerArea } from '../../catalog';
import type { Area, Movement, MovementKind } from '../../types/movement';
import type { Focus, MovementTarget } from '../../types/records';
import { allowedMovements } from '../plan/limits';

/** The blend that each focus aims for. A kind that is not named is a last resort. */
const BLENDS: Record<Focus, Partial<Record<MovementKind, number>>> = {
  ease_stiffness: { mobility: 0.35, stretch: 0.65 },
  posture: { mobility: 0.3, strength: 0.35, stretch: 0.35 },
  move_freely: { mobility: 0.6, strength: 0.05, stretch: 0.35 },
  unwind: { mobility: 0.25, stretch: 0.65, breathing: 0.1 },
};

/** What counts for and against a movement, where luck adds up to 1. */
const WEIGHTS = {
  eachMissedArea: 4,
  kindShortOfBlend: 3,
  mainlyHerArea: 1,
  /** If she is getting down to the mat at all, it should be worth her while. */
  fillsTheMat: 1.5,
  areaAlreadyServed: -2,
  newPosition: -1,
  standingToUnwind: -1.5,
};

/** Rates movements as the next to join those already chosen. */
function appealAfter(
  chosen: Movement[],
  missed: Area[],
  { areas, focus }: Wishes
): (movement: Movement) => number {
  const kinds = countBy(chosen, ({ kind }) => kind);
  const mainAreas = countBy(chosen, (movement) => movement.areas[0]);
  const positions = ['either', ...chosen.map(({ position }) => position)];
  const shareOf = (count = 0): number => count / chosen.length;
  const wantsMat = shareOf(chosen.filter(({ needsFloor }) => needsFloor).length) < 0.5;
  return ({ kind, position, needsFloor, areas: worked }) =>
    WEIGHTS.eachMissedArea * worked.filter((area) => missed.includes(area)).length +
    WEIGHTS.kindShortOfBlend * ((BLENDS[focus][kind] ?? -1) - shareOf(kinds[kind])) +
    WEIGHTS.areaAlreadyServed * shareOf(mainAreas[worked[0]]) +
    (areas.includes(worked[0]) ? WEIGHTS.mainlyHerArea : 0) +
    (needsFloor && wantsMat ? WEIGHTS.fillsTheMat : 0) +
    (positions.includes(position) ? 0 : WEIGHTS.newPosition) +
    (focus === 'unwind' && position === 'standing' ? WEIGHTS.standingToUnwind : 0);
}

/** Unwinding has no strength work, unless an area of hers has nothing else left. */
function suitableMovements(wishes: Wishes): Movement[] {
  const allowed = allowedMovements(wishes);
  const gentle = allowed.filter(({ isStrength }) => !isStrength);
  const isEnough = wishes.areas.every((area) =>
    gentle.some(({ areas }) => areas.includes(area))
  );
  return wishes.focus === 'unwind' && isEnough ? gentle : allowed;
}

/** Her areas, their neighbours, a second round of both, and only then the rest of her. */
function suppliesFor(suitable: Movement[], frame: Frame, areas: Area[]): Movement[][] {
  const onRoute = suitable.filter(
    ({ position }) => position === 'either' || frame.route.includes(position)
  );
  const near = withNeighbours(areas);
  const [hers, others] = partition(onRoute, (movement) => worksAny(movement, areas));
  const [neighbours, rest] = partition(others, (movement) => worksAny(movement, near));
  const unused = (supply: Movement[]): Movement[] =>
    supply.filter((movement) => movement !== frame.opening && movement !== frame.ending);
  return [unused(hers), unused(neighbours), hers, neighbours, unused(rest)];
}

/** Empty only when she has left out every movement that she could do. */
export function compose(wishes: Wishes, turn: number): MovementTarget[] {
  const suitable = suitableMovements(wishes);
  if (suitable.length === 0) {
    return [];
  }
  const frame = frameFor(suitable, wishes, turn);
  const supplies = suppliesFor(suitable, frame, wishes.areas);
  const middle: Movement[] = [];
  while (middle.length + 2 < MAX_ROUTINE_ITEMS) {
    // Floor items last, as they will be played, since getting down takes time too.
    const [down, up] = partition(middle, ({ needsFloor }) => needsFloor);
    const chosen = [frame.opening, ...up, ...down, frame.ending];
    const items = chosen.map(defaultItem);
    const missed = areasMissed(
      items,
      wishes.areas,
      itemsPerArea(wishes.preferredMinutes)
    );
    const isFull = secondsToFill(items, wishes) <= SLACK_SECONDS;
    const supply = supplies.find(({ length }) => length > 0) ?? [];
    const appealOf = appealAfter(chosen, missed, wishes);
    const next = maxBy(
      isFull ? supply.filter((movement) => worksAny(movement, missed)) : supply,
      (movement) => appealOf(movement) + luckOf(movement, turn)
    );
    if (!next) {
      break;
    }
    middle.push(...supply.splice(supply.indexOf(next), 1));
  }
  return inTeachingOrder(frame, middle).map(defaultItem);
}
