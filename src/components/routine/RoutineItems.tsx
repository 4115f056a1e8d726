/** A routine's items, hers to adjust, swap or take off the floor. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { movementById, movementOf } from '../../catalog';
import { useAppDispatch } from '../../hooks/store/useStore';
import { changeItem, swapItem } from '../../store/thunks/adjustments';
import { spacing } from '../../theme';
import type { MovementTarget, Routine } from '../../types/records';
import { IconButton } from '../ui';
import { ItemCard } from './ItemCard';
import { type NoFloorChange, NoFloorOffer } from './NoFloorOffer';
import { SwapSheet } from './SwapSheet';

export function RoutineItems({ routine }: { routine: Routine }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [swapping, setSwapping] = useState<number | null>(null);
  const [noFloor, setNoFloor] = useState<NoFloorChange | null>(null);

  const insteadOf = ({ movementId }: MovementTarget): string | undefined => {
    const from = noFloor?.replacements.find(({ to }) => to === movementId)?.from;
    return from && !routine.needsFloor
      ? t('routine.noFloor.instead', { name: movementById(from).name })
      : undefined;
  };

  return (
    <>
      <NoFloorOffer routine={routine} made={noFloor} onMade={setNoFloor} />
      <View role="list" style={styles.items}>
        {routine.items.map((item, index) => (
          <ItemCard
            key={item.id}
            item={item}
            detail={insteadOf(item)}
            onChange={(change) => dispatch(changeItem(routine.id, index, change))}
            action={
              <IconButton
                icon="swap-horizontal"
                label={t('routine.swap.title', { name: movementOf(item).name })}
                onPress={() => setSwapping(index)}
              />
            }
          />
        ))}
      </View>
      {swapping !== null && swapping < routine.items.length && (
        <SwapSheet
          items={routine.items}
          index={swapping}
          herOwn={routine.kind === 'custom'}
          onSwap={({ id }) => dispatch(swapItem(routine.id, swapping, id))}
          onClose={() => setSwapping(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ items: { gap: spacing.md } });
