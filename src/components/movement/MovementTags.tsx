/** A movement at a glance: the areas it works, what it needs, and whether it builds strength. */
import capitalize from 'lodash-es/capitalize';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Movement } from '../../types/movement';
import { Row, Tag } from '../ui';
import { NeedTags } from './NeedTags';

export function MovementTags({ movement }: { movement: Movement }): ReactElement {
  const { t } = useTranslation();
  const { areas, needsFloor, prop, isStrength, position } = movement;
  const areaNames = areas.map((area) => t(`common.area.${area}`));
  return (
    <Row wrap>
      <Tag icon="target" label={capitalize(areaNames.join(', '))} />
      <NeedTags needsFloor={needsFloor} props={prop ? [prop] : []} />
      {position === 'either' && <Tag icon="seat-outline" label={t('movement.either')} />}
      {isStrength && <Tag icon="arm-flex-outline" label={t('movement.strength')} />}
    </Row>
  );
}
