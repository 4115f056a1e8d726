/** Composes a routine from movements, for exactly her areas and minutes. */
import maxBy from 'lodash-es/maxBy';

import { AREAS, MAX_ROUTINE_ITEMS } from '../../../contract/values';
import { defaultPlan, itemsPerArea } from '../../catalog';
import type { Area, Movement, MovementKind } from '../../types/movement';
import type { Focus, ItemPlan } from '../../types/records';
import { allowedMovements } from '../routine/limits';
import { areasMissed, distanceFrom, worksAny } from './coverage';
import { frameFor, inTeachingOrder } from './frame';
import { secondsToFill, SLACK_SECONDS } from './length';
import { luckOf } from './luck';
import type { Wishes } from './types';

/** The blend that each focus aims for. A kind that is not named is a last resort. */
const BLENDS: Record<Focus, Partial<Record<MovementKind, number>>> = {
  ease_stiffness: { mobility: 0.35, stretch: 0.65 },
  posture: { mobility: 0.3, strength: 0.35, stretch: 0.35 },
  move_freely: { mobility: 0.6, strength: 0.05, stretch: 0.35 },
  unwind: { mobility: 0.25, stretch: 0.65, breathing: 0.1 },
};

/** Rates movements as the next to join those already chosen. */
function appealAfter(
  chosen: Movement[],
  missed: Area[],
  { areas, focus }: Wishes
): (movement: Movement) => number {
  const shareOf = (matches: (other: Movement) => boolean): number =>
    chosen.filter(matches).length / chosen.length;
  return ({ kind, position, areas: worked }) => {
    const wanted = BLENDS[focus][kind] ?? -1;
    const isNewPosition =
      position !== 'either' && shareOf((other) => other.position === position) === 0;
    return (
      4 * worked.filter((area) => missed.includes(area)).length +
      3 * (wanted - shareOf((other) => other.kind === kind)) -
      2 * shareOf((other) => other.areas[0] === worked[0]) +
      (areas.includes(worked[0]) ? 1 : 0) -
      (isNewPosition ? 1 : 0)
    );
  };
}

/** Empty only when she has left out every movement that she could do. */
export function compose(wishes: Wishes, turn: number): ItemPlan[] {
  const allowed = allowedMovements(wishes);
  if (allowed.length === 0) {
    return [];
  }
  const frame = frameFor(allowed, wishes, turn);
  const onRoute = allowed.filter(({ position }) => frame.route.includes(position));
  const at = (distance: number): Movement[] =>
    onRoute.filter((movement) => distanceFrom(wishes.areas, movement) === distance);
  const isUnused = (movement: Movement): boolean =>
    movement !== frame.opening && movement !== frame.ending;
  // Her areas, their neighbours, a second round of both, and only then the rest of her.
  const [hers, neighbours, ...further] = AREAS.map((_, distance) => at(distance));
  const supplies = [
    hers.filter(isUnused),
    neighbours.filter(isUnused),
    hers,
    neighbours,
    ...further.map((supply) => supply.filter(isUnused)),
  ];

  const middle: Movement[] = [];
  for (const supply of supplies) {
    const left = [...supply];
    while (left.length > 0 && middle.length < MAX_ROUTINE_ITEMS - 2) {
      const chosen = [frame.opening, ...middle, frame.ending];
      const items = inTeachingOrder(frame, middle).map(defaultPlan);
      const missed = areasMissed(
        items,
        wishes.areas,
        itemsPerArea(wishes.preferredMinutes)
      );
      const isFull = secondsToFill(items, wishes) <= SLACK_SECONDS;
      const appealOf = appealAfter(chosen, missed, wishes);
      const next = maxBy(
        left.filter(
          (movement) =>
            worksAny(movement, missed) ||
            (!isFull && !(movement.isStrength && wishes.focus === 'unwind'))
        ),
        (movement) => appealOf(movement) + luckOf(movement, turn)
      );
      if (!next) {
        break;
      }
      middle.push(...left.splice(left.indexOf(next), 1));
    }
  }
  return inTeachingOrder(frame, middle).map(defaultPlan);
}
