/** A routine while she is building it. */
import { v4 as uuid } from 'uuid';

import { visibleLength } from '../../../contract/text';
import { MAX_TITLE_LENGTH } from '../../../contract/values';
import { defaultItem, findBuiltin, knownItems } from '../../catalog';
import { i18n } from '../../i18n';
import type { Concern } from '../../types/care';
import type { Movement } from '../../types/movement';
import type { Plan } from '../../types/plan';
import type { Routine, RoutineItem } from '../../types/records';
import { bareTarget } from '../routine/targets';

export type Draft = Pick<Routine, 'id' | 'title' | 'items'>;

export const draftOf = (routine?: Routine): Draft => ({
  id: routine?.id ?? uuid(),
  title: routine?.title ?? '',
  items: knownItems(routine?.items ?? []),
});

/** Her own routines keep only to her own concerns, so a copy would lose any other that it was written for. */
export function canCopy(routineId: string, concerns: readonly Concern[]): boolean {
  const routine = findBuiltin(routineId);
  return !!routine && (!routine.forConcern || concerns.includes(routine.forConcern));
}

/** The movements and targets that she sees. Forms and cautions stay out, because her routines sync. */
export function draftFrom({ title, items }: Plan): Draft {
  const routineId = uuid();
  return {
    id: routineId,
    title: i18n.t('builder.copyTitle', { title }),
    items: items.map((item, position) => ({
      id: uuid(),
      routineId,
      position,
      ...bareTarget(item),
    })),
  };
}

/** With a second set of an item straight after it. */
export const repeated = (items: readonly RoutineItem[], itemId: string): RoutineItem[] =>
  items.flatMap((item) =>
    item.id === itemId ? [item, { ...item, id: uuid() }] : [item]
  );

export const newItem = (
  { id, items }: Pick<Draft, 'id' | 'items'>,
  movement: Movement
): RoutineItem => ({
  ...defaultItem(movement),
  id: uuid(),
  routineId: id,
  position: items.length,
});

/** One line with single spaces, without the invisible characters that come with pasting. */
export const tidyTitle = (typed: string): string =>
  typed
    .replace(/[\u200b\u2060]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** Direction marks, joiners, fillers, the blank Braille cell and accents with no letter. */
const NOTHING_VISIBLE = /^[\s\p{Default_Ignorable_Code_Point}\p{Cf}\p{M}\u2800]*$/u;

export function titleFault(typed: string): string | undefined {
  const title = tidyTitle(typed);
  const length = visibleLength(title);
  if (NOTHING_VISIBLE.test(title)) {
    return i18n.t('builder.nameMissing');
  }
  return length > MAX_TITLE_LENGTH
    ? i18n.t('builder.nameTooLong', { length, max: MAX_TITLE_LENGTH })
    : undefined;
}
