/** Sorts a movement's cautions into hers and everyone else's, and says who should skip it. */
import compact from 'lodash-es/compact';
import partition from 'lodash-es/partition';

import { i18n } from '../../i18n';
import { sentenceList } from '../../i18n/format/lists';
import type { Concern } from '../../types/care';
import type { MovementFacts } from '../../types/movement';

export type Cautions = Pick<MovementFacts, 'avoid' | 'adapt'>;

const anyOf = (names: readonly string[]): string | undefined => sentenceList(names, 'or');

/** "Skip if you are pregnant or have sore knees." Empty for no concerns. */
export function skipText(avoid: readonly Concern[], whose: 'hers' | 'others'): string {
  const had = anyOf(
    avoid
      .filter((concern) => concern !== 'pregnant')
      .map((concern) => i18n.t(`movement.cautions.having.${concern}`))
  );
  const concerns = anyOf(
    compact([
      avoid.includes('pregnant') && i18n.t('movement.cautions.pregnant'),
      had && i18n.t('movement.cautions.have', { concerns: had }),
    ])
  );
  return concerns ? i18n.t(`movement.cautions.${whose}.skip`, { concerns }) : '';
}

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
