/** What she is told before a movement, aloud and on screen: her cautions, and how to get there. */
import compact from 'lodash-es/compact';

import { floorChangeSeconds, type Segment, wordsOf } from './timeline';
import { i18n } from '../../i18n';
import type { Concern } from '../../types/care';
import type { Movement, Position } from '../../types/movement';
import { isDown } from '../plan/positions';

/** One for each of her concerns that the movement is adapted for. */
export const herCautions = (segment: Segment): string[] =>
  compact(segment.item.cautions.map((concern) => wordsOf(segment).cautions?.[concern]));

/** For someone who has not said what to go easy on. Empty when it suits everyone. */
export function whoShouldSkip({ avoid }: Movement): string {
  const names = avoid.map((concern) => i18n.t(`player.skipWith.${concern}`));
  const [others, last] = [names.slice(0, -1).join(', '), names.at(-1)];
  return last
    ? i18n.t('player.whoShouldSkip', { count: names.length, others, last })
    : '';
}

/** Empty unless one of her concerns changes how she gets up from this position. */
export function gettingUpAdvice(from: Position, concerns: readonly Concern[]): string {
  const sparesBelly = concerns.includes('pregnant') || concerns.includes('recent_birth');
  const isFlat = from === 'back_lying' || from === 'front_lying';
  return compact([
    sparesBelly && isFlat && i18n.t('voice.getUp.roll'),
    sparesBelly && from === 'side_lying' && i18n.t('voice.getUp.fromSide'),
    concerns.includes('dizziness') && from !== 'standing' && i18n.t('voice.getUp.pause'),
  ]).join(' ');
}

/** How to get down to the floor, or up from it or from her chair. Empty when that needs no words. */
export function movingAdvice(
  from: Position | null,
  to: Segment,
  concerns: readonly Concern[]
): string {
  const hers = from ? gettingUpAdvice(from, concerns) : '';
  if (floorChangeSeconds(from, to) === 0) {
    return to.position === 'standing' ? hers : '';
  }
  return isDown(to.position)
    ? i18n.t('voice.toFloor')
    : hers || i18n.t('voice.getUp.slowly');
}
