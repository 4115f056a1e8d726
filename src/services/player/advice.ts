/** What she is told before a movement, aloud and on screen, to keep her safe in it. */
import compact from 'lodash-es/compact';

import { gettingUpAdvice, isGettingUp } from './moving';
import { type Segment, wordsOf } from './timeline';
import { sentences } from '../../i18n/format/lists';
import type { Care } from '../../types/care';
import type { Position } from '../../types/movement';
import { skipText } from '../movement/cautions';
import { isConcern } from '../plan/limits';
import { markText } from '../plan/wording';

/** One for each of her concerns that the movement is adapted for. They take turns to come first. */
export function herCautions(segment: Segment): string[] {
  const all = compact(
    segment.item.cautions.map((concern) => wordsOf(segment).cautions?.[concern])
  );
  return all.map((_, index) => all[(index + segment.itemIndex) % all.length]);
}

/** What a rest shows: one caution at most, and how to get up where her concerns change that. */
export const restAdvice = (from: Position | null, to: Segment, care: Care): string =>
  care.answeredAt === null
    ? skipText(to.movement.avoid, 'others')
    : sentences(
        isGettingUp(from, to) && gettingUpAdvice(from, care.concerns),
        markText(to.item.objections.filter(isConcern)) || herCautions(to)[0]
      );
