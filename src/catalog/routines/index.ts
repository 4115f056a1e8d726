/** The built-in routines: their sheets, written out in full and joined with their words. */
import { FOCUSES } from '../../../contract/values';
import { i18n } from '../../i18n';
import type { BuiltinRoutine, Focus, MovementTarget, Minutes } from '../../types/records';
import { movementById } from '../movements';
import { easeStiffness } from './easeStiffness';
import { areasOf, defaultItem, itemsPerArea, needsFloor, numberedItems } from './items';
import { moveFreely } from './moveFreely';
import { posture } from './posture';
import type { RoutineSheet } from './sheet';
import { unwind } from './unwind';

export interface CatalogRoutine
  extends BuiltinRoutine, Pick<RoutineSheet, 'place' | 'forConcern'> {
  /** The length it was written for. What she is shown follows her rests and changes. */
  plannedMinutes: Minutes;
  cover: string;
}

const UPDATED_AT = '2027-01-07T00:00:00.000Z';

const SHEETS: Record<Focus, RoutineSheet[]> = {
  ease_stiffness: easeStiffness,
  posture,
  move_freely: moveFreely,
  unwind,
};

function readItem(word: string): MovementTarget {
  const [movementId, target] = word.split(':');
  const plan = defaultItem(movementById(movementId));
  return target ? { ...plan, target: Number(target) } : plan;
}

function readSheet(sheet: RoutineSheet, focus: Focus): CatalogRoutine {
  const items = numberedItems(sheet.id, sheet.sequence.split(/\s+/).map(readItem));
  return {
    id: sheet.id,
    get title() {
      return i18n.t(`routines.${sheet.name}.title`);
    },
    get blurb() {
      return i18n.t(`routines.${sheet.name}.blurb`);
    },
    kind: 'builtin',
    focus,
    plannedMinutes: sheet.minutes,
    cover: sheet.cover,
    place: sheet.place,
    forConcern: sheet.forConcern,
    areas: areasOf(items, itemsPerArea(sheet.minutes)),
    needsFloor: needsFloor(items),
    premium: sheet.premium ?? false,
    ownerId: null,
    updatedAt: UPDATED_AT,
    items,
  };
}

export const builtinRoutines: CatalogRoutine[] = FOCUSES.flatMap((focus) =>
  SHEETS[focus].map((sheet) => readSheet(sheet, focus))
);

export const findBuiltin = (id: string | null): CatalogRoutine | undefined =>
  builtinRoutines.find((routine) => routine.id === id);
