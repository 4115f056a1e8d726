/** Offers other movements for one item, and leaving its movement out. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { itemMovement } from '../../catalog';
import { useAppSelector } from '../../hooks/store/useStore';
import { isPlayedGentler } from '../../services/plan/limits';
import { builtinOf, limitsWithin } from '../../services/plan/makePlan';
import { swapsFor } from '../../services/plan/swaps';
import { movementLine } from '../../services/routine/labels';
import { selectLimits } from '../../store/selectors/plans';
import type { Plan, PlanItem } from '../../types/plan';
import { Still } from '../figure/Still';
import { ActionRow, Card, PictureRow, Sheet, Text } from '../ui';

const MOST_OFFERED = 4;

interface Props {
  plan: Plan;
  item: PlanItem;
  onSwap: (movementId: string) => void;
  onLeaveOut: () => void;
  onClose: () => void;
}

export function SwapSheet({
  plan,
  item,
  onSwap,
  onLeaveOut,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const limits = useAppSelector(selectLimits);
  const [offered] = useState(() => swapsFor(plan, item, limits).slice(0, MOST_OFFERED));
  const closeThen = (action: () => void) => (): void => {
    onClose();
    action();
  };

  return (
    <Sheet
      title={t('routine.swap.title', { name: itemMovement(item).name })}
      onClose={onClose}
    >
      {offered.length === 0 && <Text tone="textSecondary">{t('routine.swap.none')}</Text>}
      {offered.map((movement) => (
        <PictureRow
          key={movement.id}
          picture={
            <Still
              movementId={movement.id}
              gentler={isPlayedGentler(
                movement,
                limitsWithin(plan, limits),
                builtinOf(plan.origin)?.gentler
              )}
              place={plan.place}
            />
          }
          title={movement.name}
          detail={movementLine(movement, plan.place)}
          icon="swap-horizontal"
          onPress={closeThen(() => onSwap(movement.id))}
        />
      ))}
      {!limits.leftOut.includes(item.movementId) && (
        <Card>
          <ActionRow
            icon="eye-off-outline"
            title={t('routine.swap.leaveOut')}
            detail={t('routine.swap.leaveOutDetail')}
            trailing={null}
            onPress={closeThen(onLeaveOut)}
          />
        </Card>
      )}
    </Sheet>
  );
}
