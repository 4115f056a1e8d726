/** Tags for what she needs: the floor or not, a chair, a wall. They go in a wrapping Row. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Prop } from '../../types/movement';
import { type IconName, Tag } from '../ui';

export const PROP_ICONS: Record<Prop, IconName> = {
  chair: 'seat-outline',
  wall: 'wall',
  worktop: 'countertop-outline',
  desk: 'desk',
};

interface Props {
  needsFloor: boolean;
  props: readonly Prop[];
}

export function NeedTags({ needsFloor, props }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {needsFloor ? (
        <Tag icon="meditation" label={t('movement.floor')} />
      ) : (
        <Tag icon="human-handsup" label={t('movement.noFloor')} />
      )}
      {props.map((prop) => (
        <Tag key={prop} icon={PROP_ICONS[prop]} label={t(`movement.prop.${prop}`)} />
      ))}
    </>
  );
}
