/** Takes the movements that she has left out from a suggestion. */
import minBy from 'lodash-es/minBy';

import { areasMissed, worksAny } from './coverage';
import { AREAS } from '../../../contract/values';
import type { Area } from '../../types/movement';
import type { MovementTarget, Profile } from '../../types/records';
import { allowedMovements, type Limits } from '../routine/limits';
import { relaxationOf, replaceItems, substitutesFor } from '../routine/substitution';

type Choices = Limits & Pick<Profile, 'areas'>;

/** Those of her areas for which no movement is left. */
export function areasEmptied(wishes: Choices): Area[] {
  const allowed = allowedMovements(wishes);
  return AREAS.filter(
    (area) =>
      wishes.areas.includes(area) && !allowed.some(({ areas }) => areas.includes(area))
  );
}

export function withoutLeftOut<Item extends MovementTarget>(
  original: readonly Item[],
  wishes: Choices
): Item[] {
  return replaceItems(
    original,
    ({ id }) => wishes.leftOut.includes(id),
    (items, index) => {
      const others = items.filter((_, at) => at !== index);
      const atRisk = areasMissed(others, wishes.areas);
      // Among equal matches: one that saves an area of hers, then one that works any.
      return minBy(
        substitutesFor(items, index, wishes),
        (substitute) =>
          4 * relaxationOf(substitute) +
          (worksAny(substitute.movement, atRisk) ? 0 : 2) +
          (worksAny(substitute.movement, wishes.areas) ? 0 : 1)
      )?.movement;
    }
  ).items;
}
