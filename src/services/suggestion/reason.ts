/** Why a routine was suggested, and what it had to miss. Both say only what is true. */
import { AREAS } from '../../../contract/values';
import { areasOf, findBuiltin } from '../../catalog';
import { i18n } from '../../i18n';
import type { Area } from '../../types/movement';
import type { Answers } from '../../types/records';
import type { Reason, Suggestion } from './types';

export function reasonFor({ routine, sourceId }: Suggestion, answers: Answers): Reason {
  const focus = sourceId === null ? answers.focus : findBuiltin(sourceId)?.focus;
  return {
    areas: areasOf(routine.items).filter((area) => answers.areas.includes(area)),
    focus: focus === answers.focus ? focus : null,
  };
}

/** "neck, shoulders and hips", for the middle of a sentence. */
export function areasText(areas: readonly Area[]): string {
  if (areas.length === AREAS.length) {
    return i18n.t('today.areas.all');
  }
  const names = areas.map((area) => i18n.t(`common.area.${area}`).toLowerCase());
  const last = names[names.length - 1];
  const others = names.slice(0, -1).join(', ');
  return others ? i18n.t('today.areas.list', { others, last }) : last;
}

export function reasonText({ areas, focus }: Reason): string {
  return areas.length === 0
    ? i18n.t('today.reason.elsewhere')
    : i18n.t(`today.reason.${focus ?? 'plain'}`, { areas: areasText(areas) });
}
