/** The short lines under a routine's or a movement's name. */
import { AREAS } from '../../../contract/values';
import { i18n } from '../../i18n';
import type { Area, Movement, Prop } from '../../types/movement';
import type { Routine } from '../../types/records';
import { minutesOf, propsOf } from './facts';

/** "Neck, shoulders" */
const listed = (names: string[]): string =>
  names.map((name, index) => (index > 0 ? name.toLowerCase() : name)).join(', ');

const joined = (parts: (string | false)[]): string => parts.filter(Boolean).join(' · ');

export const areasLabel = (areas: readonly Area[]): string =>
  areas.length === AREAS.length
    ? i18n.t('routine.wholeBody')
    : listed(areas.map((area) => i18n.t(`common.area.${area}`)));

const needsLabel = (needsFloor: boolean, props: Prop[]): string =>
  listed([
    ...(needsFloor ? [i18n.t('movement.floor')] : []),
    ...props.map((prop) => i18n.t(`movement.prop.${prop}`)),
  ]);

export const movementLine = ({ areas, needsFloor, prop }: Movement): string =>
  joined([areasLabel(areas), needsLabel(needsFloor, prop ? [prop] : [])]);

export const routineLine = (
  { kind, items, areas, needsFloor }: Routine,
  restSeconds: number
): string =>
  joined([
    kind === 'custom' && i18n.t('routine.yours'),
    i18n.t('common.minutes', { count: minutesOf(items, restSeconds) }),
    areasLabel(areas),
    needsLabel(needsFloor, propsOf(items)),
  ]);
