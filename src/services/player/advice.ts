/** What she is told before a movement, aloud and on screen, to keep her safe in it. */
import compact from 'lodash-es/compact';

import { gettingUpAdvice, isGettingUp } from './moving';
import { type Segment, wordsOf } from './timeline';
import { i18n } from '../../i18n';
import { sentences } from '../../i18n/format/lists';
import type { Care } from '../../types/care';
import type { Movement, Position } from '../../types/movement';
import { isConcern } from '../plan/limits';
import { markText } from '../plan/wording';

/** One for each of her concerns that the movement is adapted for. They take turns to come first. */
export function herCautions(segment: Segment): string[] {
  const all = compact(
    segment.item.cautions.map((concern) => wordsOf(segment).cautions?.[concern])
  );
  return all.map((_, index) => all[(index + segment.itemIndex) % all.length]);
}

/** For someone who has not said what to go easy on. Empty when it suits everyone. */
function whoShouldSkip({ avoid }: Movement): string {
  const names = avoid.map((concern) => i18n.t(`player.skipWith.${concern}`));
  const [others, last] = [names.slice(0, -1).join(', '), names.at(-1)];
  return last
    ? i18n.t('player.whoShouldSkip', { count: names.length, others, last })
    : '';
}

/** What a rest shows: one caution at most, and how to get up where her concerns change that. */
export const restAdvice = (from: Position | null, to: Segment, care: Care): string =>
  care.answeredAt === null
    ? whoShouldSkip(to.movement)
    : sentences(
        isGettingUp(from, to) && gettingUpAdvice(from, care.concerns),
        markText(to.item.objections.filter(isConcern)) || herCautions(to)[0]
      );
