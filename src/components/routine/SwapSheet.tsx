/** Offers other movements for one item, and leaving its movement out of suggestions. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { movementOf } from '../../catalog';
import { useAppDispatch, useAppSelector } from '../../hooks/store/useStore';
import { movementLine } from '../../services/routine/labels';
import { swapsFor } from '../../services/routine/substitution';
import { selectLimits } from '../../store/selectors/routines';
import { leaveOut } from '../../store/thunks/suggestion';
import type { Movement } from '../../types/movement';
import type { MovementTarget } from '../../types/records';
import { Still } from '../figure/Still';
import { Text, Card, ActionRow, PictureRow, Sheet } from '../ui';

const MOST_OFFERED = 4;

interface Props {
  items: readonly MovementTarget[];
  index: number;
  /** In a routine that she built, leaving a movement out of suggestions changes nothing. */
  herOwn?: boolean;
  onSwap: (movement: Movement) => void;
  onClose: () => void;
}

export function SwapSheet({
  items,
  index,
  herOwn,
  onSwap,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const limits = useAppSelector(selectLimits);
  const current = movementOf(items[index]);
  const [offered] = useState(() => swapsFor(items, index, limits).slice(0, MOST_OFFERED));

  const swap = (movement: Movement | undefined): void => {
    onClose();
    if (movement) {
      onSwap(movement);
    }
  };
  // She does not want it here either, so the best match takes its place.
  const neverSuggest = (): void => {
    swap(herOwn ? undefined : offered[0]);
    dispatch(leaveOut(current.id));
  };

  return (
    <Sheet title={t('routine.swap.title', { name: current.name })} onClose={onClose}>
      {offered.length === 0 && <Text tone="textSecondary">{t('routine.swap.none')}</Text>}
      {offered.map((movement) => (
        <PictureRow
          key={movement.id}
          picture={<Still movementId={movement.id} />}
          title={movement.name}
          detail={movementLine(movement)}
          icon="swap-horizontal"
          onPress={() => swap(movement)}
        />
      ))}
      {!limits.leftOut.includes(current.id) && (
        <Card>
          <ActionRow
            icon="eye-off-outline"
            title={t('routine.swap.leaveOut')}
            detail={t('routine.swap.leaveOutDetail')}
            trailing={null}
            onPress={neverSuggest}
          />
        </Card>
      )}
    </Sheet>
  );
}
