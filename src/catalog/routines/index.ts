/** The built-in routines: their sheets, written out in full and joined with their words. */

import { i18n, plainText } from '../../i18n';
import type { BuiltinRoutine, MovementTarget, Minutes } from '../../types/records';
import { movementById } from '../movements';
import { areasOf, defaultItem, itemsPerArea, needsFloor, numberedItems } from './items';
import type { RoutineSheet } from './sheet';
import { sheets } from './sheets';
import { EVERYDAY_AIMS } from './situations';

export interface CatalogRoutine
  extends
    BuiltinRoutine,
    Pick<RoutineSheet, 'situations' | 'place' | 'forConcern' | 'gentler'> {
  /** The length it was written for. What she is shown follows her rests and changes. */
  plannedMinutes: Minutes;
  cover: string;
}

const UPDATED_AT = '2027-01-07T00:00:00.000Z';

function readItem(word: string): MovementTarget {
  const [movementId, target] = word.split(':');
  const item = defaultItem(movementById(movementId));
  return target ? { ...item, target: Number(target) } : item;
}

function readSheet(sheet: RoutineSheet): CatalogRoutine {
  const items = numberedItems(sheet.id, sheet.sequence.split(/\s+/).map(readItem));
  return {
    id: sheet.id,
    title: plainText('translation', `routines.${sheet.name}.title`),
    kind: 'builtin',
    focus: sheet.focus,
    situations: sheet.situations,
    plannedMinutes: sheet.minutes,
    cover: sheet.cover,
    place: sheet.place,
    forConcern: sheet.forConcern,
    gentler: sheet.gentler,
    areas: areasOf(items, itemsPerArea(sheet.minutes)),
    needsFloor: needsFloor(items),
    premium: sheet.premium ?? false,
    ownerId: null,
    updatedAt: UPDATED_AT,
    items,
  };
}

export const builtinRoutines: CatalogRoutine[] = sheets.map(readSheet);

const byId = new Map<string | null, CatalogRoutine>(
  builtinRoutines.map((routine) => [routine.id, routine])
);

export const findBuiltin = (id: string | null): CatalogRoutine | undefined =>
  byId.get(id);

/** Undefined for a routine that is not built in. */
export function blurbOf(routineId: string): string | undefined {
  const sheet = sheets.find(({ id }) => id === routineId);
  return sheet && i18n.t(`routines.${sheet.name}.blurb`);
}

/** Whether its title speaks of a time, an activity or a state of health. */
export const isForOccasion = ({ situations }: CatalogRoutine): boolean =>
  !EVERYDAY_AIMS.some((aim) => aim === situations[0]);
