/** Movements that an earlier release had, and those that took their places. */
import { movementFacts } from './facts';
import type { MovementTarget } from '../../types/records';

const SUCCESSORS = new Map([
  ['kneeling-hamstring', 'one-leg-reach'],
  ['childs-pose-side', 'cross-legged-side-bend'],
  ['puppy-stretch', 'childs-pose'],
  ['kneeling-toe-stretch', 'wall-sole-stretch'],
  ['inner-thigh-rock', 'side-lunge-stretch'],
  ['wide-leg-reach', 'butterfly'],
]);

export const currentMovementId = (id: string): string => SUCCESSORS.get(id) ?? id;

/** Her target and side stay where the successor can take them. Any other item is returned as it is. */
export function withCurrentMovement<Item extends MovementTarget>(item: Item): Item {
  const successorId = SUCCESSORS.get(item.movementId);
  const successor = successorId && movementFacts.find(({ id }) => id === successorId);
  if (!successor) {
    return item;
  }
  const { id, defaultTargetType, defaultTarget, sided } = successor;
  return {
    ...item,
    movementId: id,
    targetType: defaultTargetType,
    target: item.targetType === defaultTargetType ? item.target : defaultTarget,
    side: sided ? item.side : 'both',
  };
}
