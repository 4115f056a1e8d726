/** Items and timelines for the Player's tests. */
import { movementById } from '../../../catalog/movements';

export function item(movementId, changes = {}) {
  const { defaultTargetType, defaultTarget } = movementById(movementId);
  return {
    movementId,
    targetType: defaultTargetType,
    target: defaultTarget,
    side: 'both',
    ...changes,
  };
}
