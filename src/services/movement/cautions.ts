/** Sorts a movement's cautions into hers and everyone else's. */
import partition from 'lodash-es/partition';

import type { Concern } from '../../types/care';
import type { MovementFacts } from '../../types/movement';

export type Cautions = Pick<MovementFacts, 'avoid' | 'adapt'>;

export function sortedCautions(
  movement: Cautions,
  concerns: readonly Concern[]
): Record<'hers' | 'others', Cautions> {
  const isHers = (concern: Concern): boolean => concerns.includes(concern);
  const [avoid, othersAvoid] = partition(movement.avoid, isHers);
  // If she should skip it, she is not also told how to adapt it.
  const [adapt, othersAdapt] = partition(
    movement.adapt,
    (one) => !avoid.length && isHers(one)
  );
  return { hers: { avoid, adapt }, others: { avoid: othersAvoid, adapt: othersAdapt } };
}
