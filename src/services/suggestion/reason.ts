/** Why a routine was suggested, and what it had to miss. Both say only what is true. */
import type { Reason, Suggestion } from './types';
import { areasOf, findBuiltin } from '../../catalog';
import { i18n } from '../../i18n';
import { areasText } from '../../i18n/format/areas';
import type { Answers } from '../../types/records';

export function reasonFor({ routine, sourceId }: Suggestion, answers: Answers): Reason {
  const focus = sourceId === null ? answers.focus : findBuiltin(sourceId)?.focus;
  return {
    areas: areasOf(routine.items).filter((area) => answers.areas.includes(area)),
    focus: focus === answers.focus ? focus : null,
  };
}

export function reasonText({ areas, focus }: Reason): string {
  return areas.length === 0
    ? i18n.t('today.reason.elsewhere')
    : i18n.t(`today.reason.${focus ?? 'plain'}`, { areas: areasText(areas) });
}
