/** The areas that her limits leave no movement for. */
import { workedAreas } from '../../catalog';
import type { Area } from '../../types/movement';
import type { Limits } from '../../types/plan';
import { allowedMovements } from '../plan/limits';

export function areasEmptied(areas: readonly Area[], limits: Limits): Area[] {
  const served = allowedMovements(limits).flatMap(workedAreas);
  return areas.filter((area) => !served.includes(area));
}
