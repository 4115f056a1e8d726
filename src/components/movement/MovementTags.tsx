/** A movement at a glance: the areas it works, what it needs, and whether it builds strength. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { areasLabel } from '../../i18n/format/areas';
import type { Movement } from '../../types/movement';
import { Row, Tag } from '../ui';
import { NeedTags } from './NeedTags';

export function MovementTags({ movement }: { movement: Movement }): ReactElement {
  const { t } = useTranslation();
  const { areas, needsFloor, prop, isStrength, position } = movement;
  return (
    <Row wrap>
      <Tag icon="target" label={areasLabel(areas)} />
      <NeedTags needsFloor={needsFloor} props={prop ? [prop] : []} />
      {position === 'either' && <Tag icon="seat-outline" label={t('movement.either')} />}
      {isStrength && <Tag icon="arm-flex-outline" label={t('movement.strength')} />}
    </Row>
  );
}
