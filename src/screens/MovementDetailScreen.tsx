/** One movement: its demonstration, steps and advice, and its no-floor counterpart. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { movementById, wordsFor } from '../catalog';
import { Still } from '../components/figure/Still';
import { MovementDemonstration } from '../components/movement/MovementDemonstration';
import { MovementTags } from '../components/movement/MovementTags';
import { MovementTips } from '../components/movement/MovementTips';
import { BackButton, Choice, PictureRow, Screen } from '../components/ui';
import type { BodySide } from '../types/movement';
import type { ScreenProps } from '../types/routes';

const SIDES: BodySide[] = ['left', 'right'];

export function MovementDetailScreen({
  navigation,
  route,
}: ScreenProps<'MovementDetail'>): ReactElement {
  const { t } = useTranslation();
  const [side, setSide] = useState<BodySide>('left');
  const movement = movementById(route.params.movementId);
  const words = wordsFor(movement.id, { side });
  const { withoutFloor } = movement;

  return (
    <Screen bar={<BackButton />}>
      <MovementDemonstration movement={movement} side={side} steps={words.steps}>
        <MovementTags movement={movement} />
        {movement.sided && (
          <Choice
            label={t('movement.sideChoice')}
            options={SIDES.map((value) => ({
              value,
              label: t(`movement.side.${value}`),
            }))}
            value={side}
            onChange={setSide}
          />
        )}
      </MovementDemonstration>

      <MovementTips words={words} prop={movement.prop} />
      {withoutFloor !== undefined && (
        <PictureRow
          picture={<Still movementId={withoutFloor} />}
          title={movementById(withoutFloor).name}
          detail={t('movement.withoutFloor')}
          onPress={() => navigation.push('MovementDetail', { movementId: withoutFloor })}
        />
      )}
    </Screen>
  );
}
