/** Picks one of the places that are offered with her concerns. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PLACE_ICONS } from './PlaceTag';
import { offeredPlaces } from '../../services/plan/limits';
import type { Concern } from '../../types/care';
import type { Place } from '../../types/movement';
import { ActionRow, Card, Icon, Sheet } from '../ui';

interface Props {
  title: string;
  value: Place;
  concerns: readonly Concern[];
  onChange: (place: Place) => void;
  onClose: () => void;
}

export function PlaceSheet({
  title,
  value,
  concerns,
  onChange,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <Card role="radiogroup" aria-label={title}>
        {offeredPlaces(concerns).map((place) => (
          <ActionRow
            key={place}
            role="radio"
            aria-checked={place === value}
            icon={PLACE_ICONS[place]}
            title={t(`common.place.${place}`)}
            trailing={place === value ? <Icon name="check" color="primary" /> : null}
            onPress={() => {
              onClose();
              onChange(place);
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
