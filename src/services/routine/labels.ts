/** The short lines under a routine's or a movement's name. */
import countBy from 'lodash-es/countBy';
import sortBy from 'lodash-es/sortBy';

import { aidsOf, propsOf } from './facts';
import { AREAS } from '../../../contract/values';
import { defaultItem, itemMovement, workedAreas } from '../../catalog';
import { i18n } from '../../i18n';
import { areasLabel } from '../../i18n/format/areas';
import { commaList, dottedLine } from '../../i18n/format/lists';
import type { Area, Movement, Place, TargetType } from '../../types/movement';
import type { AnyItem } from '../../types/plan';
import type { Routine } from '../../types/records';

/** "30 s", "× 8" */
export const targetLabel = (targetType: TargetType, count: number): string =>
  i18n.t(targetType === 'reps' ? 'routine.reps' : 'common.seconds', { count });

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

const MOST_AREAS_NAMED = 3;

/** Of many areas, it names the two that are worked most. */
function briefAreasLabel(areas: readonly Area[], items: readonly AnyItem[]): string {
  if (areas.length <= MOST_AREAS_NAMED || areas.length === AREAS.length) {
    return areasLabel(areas);
  }
  const mainCounts = countBy(items, (item) => workedAreas(itemMovement(item))[0]);
  const main = sortBy(areas, (area) => mainCounts[area] ?? 0).slice(-2);
  return i18n.t('browse.mainAreas', { areas: areasLabel(main.reverse()) });
}

export const routineLine = ({
  kind,
  items,
  areas,
  needsFloor,
  place,
  minutes,
}: Routine & { place?: Place; minutes: number }): string =>
  dottedLine([
    kind === 'custom' && i18n.t('routine.yours'),
    i18n.t('common.minutes', { count: minutes }),
    briefAreasLabel(areas, items),
    needsLabel(items, whereLabel(needsFloor, place)),
  ]);
