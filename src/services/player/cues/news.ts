/** What she has yet to hear about this movement, in a gap or in the work. */
import union from 'lodash-es/union';

import { i18n } from '../../../i18n';
import type { Care, Concern } from '../../../types/care';
import { isConcern } from '../../plan/limits';
import { herCautions } from '../advice';
import type { Playhead } from '../progress';
import type { Segment } from '../timeline';
import type { Heard } from './cue';

const isSameItem = (one: Segment, other?: Segment): boolean =>
  one.item.id === other?.item.id && one.movement === other.movement;

/** One for both sides of an item, and never in the words of the caution before it. */
export function dueCaution(segment: Segment, { caution: last }: Heard): Heard['caution'] {
  const hers = segment.item.objections.some(isConcern)
    ? [i18n.t('voice.herChoice')]
    : herCautions(segment);
  if (hers.length === 0 || isSameItem(segment, last?.segment)) {
    return undefined;
  }
  const text = hers.find((caution) => caution !== last?.text) ?? i18n.t('voice.sameCare');
  return { segment, text };
}

/** Her own caution has a lead-in, so that it cannot be taken for a step to do now. */
export const spokenCaution = (caution: Heard['caution']): string | undefined =>
  caution && herCautions(caution.segment).includes(caution.text)
    ? i18n.t('voice.caution', { caution: caution.text })
    : caution?.text;

/** Hers, and any that the routine was written for. */
export const concernsIn = ({ timeline }: Playhead, care: Care): Concern[] =>
  union(care.concerns, ...timeline.map(({ item }) => item.cautions));

/** She has switched this item to its gentler form, or back, since the voice last spoke of it. */
export const hasChangedForm = (segment: Segment, heard: Heard): boolean =>
  isSameItem(segment, heard.segment) &&
  segment.item.gentler !== heard.segment?.item.gentler;

export const formName = ({ item }: Segment): string =>
  i18n.t(item.gentler ? 'voice.form.gentler' : 'voice.form.full');
