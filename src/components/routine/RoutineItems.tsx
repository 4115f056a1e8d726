/** A plan's items, hers to adjust, swap or leave out. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ItemCard } from './ItemCard';
import { SwapSheet } from './SwapSheet';
import { itemMovement } from '../../catalog';
import { useAppDispatch } from '../../hooks/store/useStore';
import { itemNote, markText } from '../../services/plan/wording';
import { changeItem, leaveOut, swapItem } from '../../store/thunks/adjustments';
import { spacing } from '../../theme';
import type { Plan, PlanItem, RoutineRef } from '../../types/plan';
import { IconButton } from '../ui';

interface Props {
  routine: RoutineRef;
  plan: Plan;
}

export function RoutineItems({ routine, plan }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  // The item itself and not its place in the list: the plan can change under the sheet.
  const [swapping, setSwapping] = useState<PlanItem | null>(null);

  return (
    <>
      <View role="list" style={styles.items}>
        {plan.items.map((item) => (
          <ItemCard
            key={item.id}
            item={item}
            detail={itemNote(plan, item)}
            mark={markText(item.objections)}
            onChange={(change) => dispatch(changeItem(routine, item, change))}
            action={
              <IconButton
                icon="swap-horizontal"
                label={t('routine.swap.title', { name: itemMovement(item).name })}
                onPress={() => setSwapping(item)}
              />
            }
          />
        ))}
      </View>
      {swapping && (
        <SwapSheet
          plan={plan}
          item={swapping}
          onSwap={(movementId) => dispatch(swapItem(routine, swapping, movementId))}
          onLeaveOut={() => dispatch(leaveOut(swapping.movementId, routine))}
          onClose={() => setSwapping(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ items: { gap: spacing.md } });
