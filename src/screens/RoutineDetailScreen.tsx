/** Routine Detail: its movements in order, hers to adjust, then Start. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findBuiltin, movementOf } from '../catalog';
import { ItemCard } from '../components/routine/ItemCard';
import { NoFloorOffer } from '../components/routine/NoFloorOffer';
import { RoutineTags } from '../components/routine/RoutineTags';
import { SwapSheet } from '../components/routine/SwapSheet';
import {
  AppText,
  BackButton,
  Button,
  EmptyState,
  IconButton,
  Screen,
} from '../components/ui';
import { useIsLocked } from '../hooks/usePremium';
import { useStartRoutine } from '../hooks/useStartRoutine';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { propsOf } from '../services/routine/facts';
import { selectIsAdjusted, selectRoutine } from '../store/selectors/routines';
import { changeItem, resetRoutine, swapItem } from '../store/thunks/adjustments';
import { spacing } from '../theme';
import type { ScreenProps } from '../types/routes';

export function RoutineDetailScreen({
  navigation,
  route,
}: ScreenProps<'RoutineDetail'>): ReactElement {
  const { routineId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const start = useStartRoutine();
  const isLocked = useIsLocked();
  const routine = useAppSelector((state) => selectRoutine(state, routineId));
  const adjusted = useAppSelector((state) => selectIsAdjusted(state, routineId));
  const [swapping, setSwapping] = useState<number | null>(null);

  if (!routine?.items.length) {
    return (
      <Screen bar={<BackButton />}>
        <EmptyState icon="playlist-remove" title={t('routine.gone')} />
      </Screen>
    );
  }

  const locked = isLocked(routine);
  return (
    <Screen
      title={routine.title}
      subtitle={findBuiltin(routineId)?.blurb}
      bar={
        <>
          <BackButton />
          {adjusted && (
            <Button
              variant="text"
              label={t('routine.reset')}
              onPress={() => dispatch(resetRoutine(routineId))}
            />
          )}
          {routine.kind === 'custom' && !locked && (
            <Button
              variant="text"
              label={t('routine.edit')}
              onPress={() => navigation.navigate('Builder', { routineId })}
            />
          )}
        </>
      }
      footer={
        locked ? (
          <Button
            icon="lock-outline"
            label={t('routine.unlock')}
            onPress={() => navigation.navigate('Paywall')}
          />
        ) : (
          <Button icon="play" label={t('common.start')} onPress={() => start(routine)} />
        )
      }
    >
      <RoutineTags routine={routine} />
      {propsOf(routine.items).includes('chair') && (
        <AppText variant="caption" color="textSecondary">
          {t('movement.steadyChair')}
        </AppText>
      )}
      <NoFloorOffer routine={routine} />
      <View role="list" style={styles.items}>
        {routine.items.map((item, index) => (
          <ItemCard
            key={item.id}
            item={item}
            onChange={(change) => dispatch(changeItem(routineId, index, change))}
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
          onSwap={({ id }) => dispatch(swapItem(routineId, swapping, id))}
          onClose={() => setSwapping(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ items: { gap: spacing.md } });
