/** A movement at a glance: the areas it works, what it needs, and whether it builds strength. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { aidsFor, propFor, specialPlace } from '../../catalog/movements/needs';
import { areasLabel } from '../../i18n/format/areas';
import type { Aid, Movement, Variant } from '../../types/movement';
import { type IconName, Row, Tag } from '../ui';
import { NeedTags } from './NeedTags';

const AID_ICONS: Record<Aid, IconName> = {
  cushion: 'square-rounded-outline',
  pillow: 'bed-single-outline',
  towel: 'paper-roll-outline',
};

interface Props {
  movement: Movement;
  variant: Variant;
}

export function MovementTags({ movement, variant }: Props): ReactElement {
  const { t } = useTranslation();
  const { areas, needsFloor, isStrength, position } = movement;
  const prop = propFor(movement, variant);
  const aids = Object.entries(aidsFor(movement, variant)) as [Aid, number][];
  const isInBed = specialPlace(movement, variant.place) === 'bed';
  return (
    <Row wrap>
      <Tag icon="target" label={areasLabel(areas)} />
      {isInBed ? (
        <Tag icon="bed-outline" label={t('movement.inBed')} />
      ) : (
        <NeedTags needsFloor={needsFloor} props={prop ? [prop] : []} />
      )}
      {aids.map(([aid, count]) => (
        <Tag
          key={aid}
          icon={AID_ICONS[aid]}
          label={t(`movement.aid.${aid}`, { count })}
        />
      ))}
      {position === 'either' && !isInBed && !prop && (
        <Tag icon="seat-outline" label={t('movement.either')} />
      )}
      {isStrength && <Tag icon="arm-flex-outline" label={t('movement.strength')} />}
    </Row>
  );
}
