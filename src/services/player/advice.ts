/** What she is told before a movement, aloud and on screen: her cautions, and how to get there. */
import compact from 'lodash-es/compact';

import { floorChangeSeconds, type Segment, wordsOf } from './timeline';
import { i18n } from '../../i18n';
import { sentences } from '../../i18n/format/lists';
import type { Care, Concern } from '../../types/care';
import type { Movement, Position } from '../../types/movement';
import { isConcern } from '../plan/limits';
import { isDown } from '../plan/positions';
import { markText } from '../plan/wording';

/** One for each of her concerns that the movement is adapted for. */
export const herCautions = (segment: Segment): string[] =>
  compact(segment.item.cautions.map((concern) => wordsOf(segment).cautions?.[concern]));

/** For someone who has not said what to go easy on. Empty when it suits everyone. */
function whoShouldSkip({ avoid }: Movement): string {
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
  return sentences(
    sparesBelly && isFlat && i18n.t('voice.getUp.roll'),
    sparesBelly && from === 'side_lying' && i18n.t('voice.getUp.fromSide'),
    concerns.includes('dizziness') &&
      from !== 'standing' &&
      i18n.t(`voice.getUp.${from === 'chair' ? 'pauseOnChair' : 'pauseOnFloor'}`)
  );
}

const isGettingUp = (from: Position | null, { position }: Segment): from is Position =>
  from === 'chair'
    ? position === 'standing'
    : isDown(from ?? undefined) && !isDown(position);

/** How to get down to the floor, or up from it or from her chair. Empty when that needs no words. */
export function movingAdvice(
  from: Position | null,
  to: Segment,
  concerns: readonly Concern[]
): string {
  const hers = isGettingUp(from, to) ? gettingUpAdvice(from, concerns) : '';
  return hers || floorChangeSeconds(from, to) === 0
    ? hers
    : i18n.t(isDown(to.position) ? 'voice.toFloor' : 'voice.getUp.slowly');
}

/** What a rest shows: one caution at most, and how to get up where her concerns change that. */
export const restAdvice = (from: Position | null, to: Segment, care: Care): string =>
  care.answeredAt === null
    ? whoShouldSkip(to.movement)
    : sentences(
        isGettingUp(from, to) && gettingUpAdvice(from, care.concerns),
        markText(to.item.objections.filter(isConcern)) || herCautions(to)[0]
      );
