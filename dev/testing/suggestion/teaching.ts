/** What a teacher would object to in a sequence. */
import { movementOf } from '../../../src/catalog';
import { positionsOf } from '../../../src/services/plan/positions';
import type { MovementTarget } from '../../../src/types/records';

export function teachingFaults(items: readonly MovementTarget[]): string[] {
  const played = items.map(movementOf);
  const ending = played[played.length - 1];
  const route = positionsOf(items).filter(
    (position, at, all) => position !== all[at - 1]
  );
  const faults: [string, boolean][] = [
    ['opens with strength', played[0].isStrength],
    ['returns to a position', route.some((stop, at) => route.indexOf(stop) < at)],
    [
      'gets up from the floor',
      played.some((movement, at) => !movement.needsFloor && played[at - 1]?.needsFloor),
    ],
    ['has no calm ending', ending.kind !== 'stretch' && ending.kind !== 'breathing'],
  ];
  return faults.filter(([, found]) => found).map(([fault]) => fault);
}
