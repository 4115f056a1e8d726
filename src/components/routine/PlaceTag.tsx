/** Where a plan is done: on the floor, off it, or in a particular place. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usesFloor } from '../../services/plan/limits';
import type { Place } from '../../types/movement';
import type { Plan } from '../../types/plan';
import { type IconName, Tag } from '../ui';

export const PLACE_ICONS: Record<Place, IconName> = {
  anywhere: 'meditation',
  no_floor: 'human-handsup',
  seated: 'seat-outline',
  standing: 'human',
  desk: 'desk',
  bed: 'bed-outline',
};

export function PlaceTag({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const place = plan.place === 'anywhere' ? 'no_floor' : plan.place;
  return usesFloor(plan) ? (
    <Tag icon="meditation" label={t('movement.floor')} />
  ) : (
    <Tag icon={PLACE_ICONS[place]} label={t(`common.place.${place}`)} />
  );
}
