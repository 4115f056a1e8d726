/** Routine Detail: its movements in order, hers to adjust, then Start. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findBuiltin } from '../catalog';
import { RoutineItems } from '../components/routine/RoutineItems';
import { RoutineTags } from '../components/routine/RoutineTags';
import { Text, BackButton, Button, EmptyState, Screen } from '../components/ui';
import { useIsLocked } from '../hooks/billing/usePremium';
import { useStartRoutine } from '../hooks/routine/useStartRoutine';
import { useAppDispatch, useAppSelector } from '../hooks/store/useStore';
import { propsOf } from '../services/routine/facts';
import { selectIsAdjusted, selectRoutine } from '../store/selectors/routines';
import { resetRoutine } from '../store/thunks/adjustments';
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

  if (!routine?.items.length) {
    return (
      <Screen bar={<BackButton />}>
        <EmptyState icon="playlist-remove" title={t('routine.gone')} />
      </Screen>
    );
  }

  // Its blurb may speak of the mat that she has just done away with.
  const builtin = findBuiltin(routineId);
  const locked = isLocked(routine);
  return (
    <Screen
      title={routine.title}
      subtitle={builtin?.needsFloor === routine.needsFloor ? builtin.blurb : undefined}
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
        <Text preset="caption" tone="textSecondary">
          {t('movement.steadyChair')}
        </Text>
      )}
      {locked ? (
        <EmptyState icon="lock-outline" title={t('routine.needsPremium')} />
      ) : (
        <RoutineItems routine={routine} />
      )}
    </Screen>
  );
}
