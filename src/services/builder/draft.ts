/** A routine while she is building it. */
import { v4 as uuid } from 'uuid';

import { visibleLength } from '../../../contract/text';
import { MAX_TITLE_LENGTH } from '../../../contract/values';
import { defaultItem } from '../../catalog';
import { i18n } from '../../i18n';
import type { Movement } from '../../types/movement';
import type { Routine, RoutineItem } from '../../types/records';

export type Draft = Pick<Routine, 'id' | 'title' | 'items'>;

export const draftOf = (routine?: Routine): Draft => ({
  id: routine?.id ?? uuid(),
  title: routine?.title ?? '',
  items: routine?.items ?? [],
});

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

export function titleFault(typed: string): string | undefined {
  const length = visibleLength(tidyTitle(typed));
  if (length === 0) {
    return i18n.t('builder.nameMissing');
  }
  return length > MAX_TITLE_LENGTH
    ? i18n.t('builder.nameTooLong', { length, max: MAX_TITLE_LENGTH })
    : undefined;
}
