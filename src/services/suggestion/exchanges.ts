/** The exchanges that a day's variation can choose from, and which of them are sound. */
import memoize from 'lodash-es/memoize';

import { areasMissed, movingTime, worksAny } from './coverage';
import type { Wishes } from './types';
import { defaultItem, itemsPerArea, movementOf } from '../../catalog';
import type { Area, Movement } from '../../types/movement';
import type { MovementTarget } from '../../types/records';
import { positionsOf } from '../player/timeline';
import { propsOf } from '../routine/facts';
import { allowedMovements } from '../routine/limits';
import { positionsFitting } from '../routine/positions';
import { isStretching, substitutesAmong } from '../routine/substitution';

/** A little over half, since fitting the length afterwards can move it a little. */
export const SHARE_AIM = 0.55;
/** As much of its moving time as easing the targets wins back unnoticed. */
const MAX_DRIFT = 0.18;

export interface Exchange {
  index: number;
  incoming: Movement;
  likeKind: boolean;
  likeness: number;
  /** The item that goes works none of her areas. */
  gains: boolean;
  /** Areas that the item that goes works, and the one that comes does not. */
  drops: Area[];
  secondsIn: number;
  secondsOut: number;
}

const usualSeconds = memoize(
  (movement: Movement): number => movingTime([defaultItem(movement)], []).total
);

/** Never the first or the last item, never a new prop, and only the kind is relaxed. */
export function possibleExchanges(
  items: readonly MovementTarget[],
  wishes: Wishes
): Exchange[] {
  const props = propsOf(items);
  const positions = ['either', ...positionsOf(items)];
  const pool = allowedMovements(wishes).filter(
    (movement) =>
      positions.includes(movement.position) &&
      (movement.prop === undefined || props.includes(movement.prop)) &&
      worksAny(movement, wishes.areas)
  );
  const exchanges: Exchange[] = [];
  for (let index = 1; index < items.length - 1; index++) {
    const { areas } = movementOf(items[index]);
    const going = movingTime([items[index]], wishes.areas);
    // The only item that is mainly for an area of hers gives way to none that skips it.
    const isMainstay =
      wishes.areas.includes(areas[0]) &&
      items.filter((item) => movementOf(item).areas[0] === areas[0]).length === 1;
    for (const substitute of substitutesAmong(pool, items, index)) {
      const { movement, likeKind, likeness, fitsPosition } = substitute;
      if (
        fitsPosition &&
        (likeKind || isStretching(movement)) &&
        (!isMainstay || movement.areas.includes(areas[0]))
      ) {
        exchanges.push({
          index,
          incoming: movement,
          likeKind,
          likeness,
          gains: going.onAreas === 0,
          drops: areas.filter((area) => !movement.areas.includes(area)),
          secondsIn: usualSeconds(movement),
          secondsOut: going.total,
        });
      }
    }
  }
  return exchanges;
}

/** A sound exchange keeps the routine's flow, its length and its care for her areas. */
export function soundnessCheck(
  items: readonly MovementTarget[],
  plannedSeconds: number,
  { areas, preferredMinutes }: Wishes
): (exchange: Exchange) => boolean {
  const positions = positionsOf(items);
  const noneToSpare = areasMissed(items, areas, itemsPerArea(preferredMinutes) + 1);
  const before = movingTime(items, areas);
  const leastShare = Math.min(SHARE_AIM, before.onAreas / before.total);
  return ({ index, incoming, gains, drops, secondsIn, secondsOut }) => {
    const total = before.total + secondsIn - secondsOut;
    const onAreas = before.onAreas + secondsIn - (gains ? 0 : secondsOut);
    return (
      total >= plannedSeconds * (1 - MAX_DRIFT) &&
      total <= plannedSeconds * (1 + MAX_DRIFT) &&
      onAreas / total >= leastShare &&
      !drops.some((area) => noneToSpare.includes(area)) &&
      positionsFitting(positions, index).includes(incoming.position)
    );
  };
}
