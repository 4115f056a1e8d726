/** The short lines under a routine's or a movement's name. */
import { aidsOf, minutesOf, propsOf } from './facts';
import { defaultItem } from '../../catalog';
import { i18n } from '../../i18n';
import { areasLabel } from '../../i18n/format/areas';
import { commaList, dottedLine } from '../../i18n/format/lists';
import type { Movement, Place } from '../../types/movement';
import type { AnyItem } from '../../types/plan';
import type { Routine } from '../../types/records';

/** "Chair, wall". `where` goes first. */
export const needsLabel = (items: readonly AnyItem[], where?: string): string =>
  commaList([
    ...(where ? [where] : []),
    ...propsOf(items).map((prop) => i18n.t(`movement.prop.${prop}`)),
  ]);

/** "Cushion", "2 pillows": what to fetch before she starts. */
export const aidNames = (items: readonly AnyItem[]): string[] =>
  aidsOf(items).map(({ aid, count }) => i18n.t(`movement.aid.${aid}`, { count }));

function whereLabel(needsFloor: boolean, place?: Place): string | undefined {
  if (place === 'desk' || place === 'bed') {
    return i18n.t(`common.place.${place}`);
  }
  return needsFloor ? i18n.t('movement.floor') : undefined;
}

export const movementLine = (movement: Movement, place?: Place): string =>
  dottedLine([
    movement.kind === 'breathing'
      ? i18n.t('routine.kind.breathing')
      : areasLabel(movement.areas),
    needsLabel(
      [{ ...defaultItem(movement), place }],
      whereLabel(movement.needsFloor, place)
    ),
  ]);

export const routineLine = (
  { kind, items, areas, needsFloor, place }: Routine & { place?: Place },
  restSeconds: number
): string =>
  dottedLine([
    kind === 'custom' && i18n.t('routine.yours'),
    i18n.t('common.minutes', { count: minutesOf(items, restSeconds) }),
    areasLabel(areas),
    needsLabel(items, whereLabel(needsFloor, place)),
  ]);
