/** The short lines under a routine's or a movement's name. */
import { minutesOf, propsOf } from './facts';
import { i18n } from '../../i18n';
import { areasLabel } from '../../i18n/format/areas';
import { commaList, dottedLine } from '../../i18n/format/lists';
import type { Movement, Prop } from '../../types/movement';
import type { Routine } from '../../types/records';

const needsLabel = (needsFloor: boolean, props: Prop[]): string =>
  commaList([
    ...(needsFloor ? [i18n.t('movement.floor')] : []),
    ...props.map((prop) => i18n.t(`movement.prop.${prop}`)),
  ]);

export const movementLine = ({ areas, needsFloor, prop }: Movement): string =>
  dottedLine([areasLabel(areas), needsLabel(needsFloor, prop ? [prop] : [])]);

export const routineLine = (
  { kind, items, areas, needsFloor }: Routine,
  restSeconds: number
): string =>
  dottedLine([
    kind === 'custom' && i18n.t('routine.yours'),
    i18n.t('common.minutes', { count: minutesOf(items, restSeconds) }),
    areasLabel(areas),
    needsLabel(needsFloor, propsOf(items)),
  ]);
