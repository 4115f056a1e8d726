/** What she has ruled out. The suggestion, Browse, swaps and the picker all ask here. */
import { movements } from '../../catalog';
import type { Movement } from '../../types/movement';

/** A Profile is one. */
export interface Limits {
  noFloor: boolean;
  leftOut: readonly string[];
}

/** The no-floor filter, for a movement or a routine. */
export const passesFloorFilter = (
  candidate: { needsFloor: boolean },
  noFloor: boolean
): boolean => !(noFloor && candidate.needsFloor);

export const allowedMovements = ({ noFloor, leftOut }: Limits): Movement[] =>
  movements.filter(
    (movement) => passesFloorFilter(movement, noFloor) && !leftOut.includes(movement.id)
  );
