/** One movement in either form: its demonstration, steps, advice and cautions. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { movementById, propFor, wordsFor } from '../catalog/movements';
import { MovementCautions } from '../components/movement/MovementCautions';
import { MovementDemonstration } from '../components/movement/MovementDemonstration';
import { MovementTags } from '../components/movement/MovementTags';
import { MovementTips } from '../components/movement/MovementTips';
import { WithoutFloorRow } from '../components/movement/WithoutFloorRow';
import { BackButton, Choice, Screen, SwitchRow } from '../components/ui';
import { useAppSelector } from '../hooks/store/useStore';
import { sortedCautions } from '../services/movement/cautions';
import { isPlayedGentler } from '../services/plan/limits';
import { positionOf } from '../services/plan/positions';
import { selectLimits } from '../store/selectors/plans';
import type { ScreenProps } from '../types/routes';

const SIDES = ['left', 'right'] as const;

export function MovementDetailScreen({
  route: { params },
}: ScreenProps<'MovementDetail'>): ReactElement {
  const { t } = useTranslation();
  const movement = movementById(params.movementId);
  const limits = useAppSelector(selectLimits);
  const [side, setSide] = useState(params.side ?? 'left');
  const [gentler, setGentler] = useState(
    params.gentler ?? isPlayedGentler(movement, limits)
  );
  const variant = { side, gentler, place: params.place };
  const words = wordsFor(movement.id, variant);
  const gentlerWords = wordsFor(movement.id, { ...variant, gentler: true });
  const { hers, others } = sortedCautions(movement, limits.concerns);
  const herCautions = <MovementCautions whose="hers" words={gentlerWords} {...hers} />;
  const position = positionOf(movement, { ...limits, place: params.place ?? 'anywhere' });
  const shouldSkip = hers.avoid.length > 0;

  return (
    <Screen bar={<BackButton />}>
      <MovementDemonstration
        movement={movement}
        variant={variant}
        base={position === 'chair' ? 'chair' : 'standing'}
        steps={words.steps}
      >
        {shouldSkip && herCautions}
        <SwitchRow
          icon="feather"
          title={t('movement.gentlerForm')}
          value={gentler}
          onChange={setGentler}
        />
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

      {!shouldSkip && herCautions}
      <MovementTags movement={movement} variant={variant} />
      <MovementTips
        words={words}
        gentler={gentler}
        needsSteadyChair={
          propFor(movement, variant) === 'chair' && params.place !== 'desk'
        }
      />
      <MovementCautions whose="others" words={gentlerWords} {...others} />
      {params.place !== 'bed' && <WithoutFloorRow movement={movement} />}
    </Screen>
  );
}
