/** Changes to one item: its target, its side or its movement. */
import clamp from 'lodash-es/clamp';

import { TARGET_LIMITS } from '../../../contract/values';
import { defaultItem, itemMovement } from '../../catalog';
import type { Movement } from '../../types/movement';
import type { ItemChange, SourceItem } from '../../types/plan';
import type { MovementTarget } from '../../types/records';

/** All of an item that may sync. Its form and cautions would show her concerns. */
export const bareTarget = ({
  movementId,
  targetType,
  target,
  side,
}: MovementTarget): MovementTarget => ({ movementId, targetType, target, side });

/** The target lands on a step within its limits. Only a sided movement has one side. */
export function changedItem<Item extends MovementTarget>(
  item: Item,
  { target = item.target, side = item.side }: ItemChange
): Item {
  const { min, max, step } = TARGET_LIMITS[item.targetType];
  return {
    ...item,
    target: clamp(Math.round(target / step) * step, min, max),
    side: itemMovement(item).sided ? side : 'both',
  };
}

/** Gives a movement the target and the form with which it joins a routine. */
export type Dose = (movement: Movement) => Omit<SourceItem, 'id'>;

/** The new movement brings its own target and form. If she was sparing one side, she still is. */
export const swappedItem = (
  { id, side }: SourceItem,
  movement: Movement,
  dose: Dose = defaultItem
): SourceItem => changedItem({ id, ...dose(movement) }, { side });
