/** Routine Detail: the movements that she would get, hers to adjust, then Start. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { blurbOf } from '../catalog';
import { CopyRoutineButton } from '../components/builder/CopyRoutineButton';
import { PlaceActions } from '../components/routine/PlaceActions';
import { ResetButton } from '../components/routine/ResetButton';
import { RoutineItems } from '../components/routine/RoutineItems';
import { RoutineTags } from '../components/routine/RoutineTags';
import { BackButton, Button, EmptyState, Notice, Row, Screen } from '../components/ui';
import { useAnnouncement } from '../hooks/device/useAnnouncement';
import { usePlan } from '../hooks/routine/usePlan';
import { useStartRoutine } from '../hooks/routine/useStartRoutine';
import { useAppSelector } from '../hooks/store/useStore';
import { suitsHer } from '../services/plan/listing';
import { changesText } from '../services/plan/wording';
import { areasAmong } from '../services/routine/facts';
import { selectSource } from '../store/selectors/plans';
import type { ScreenProps } from '../types/routes';

export function RoutineDetailScreen({
  navigation,
  route: { params: routine },
}: ScreenProps<'RoutineDetail'>): ReactElement {
  const { routineId } = routine;
  const { t } = useTranslation();
  const start = useStartRoutine();
  const plan = usePlan(routine);
  const { title, areas = [] } =
    useAppSelector((state) => selectSource(state, routine)) ?? {};
  const changes = plan.refused ? '' : changesText(plan);
  useAnnouncement(changes);

  const bar = (
    <>
      <BackButton />
      <Row>
        <ResetButton routine={routine} />
        {!plan.refused && plan.origin.kind === 'custom' && (
          <Button
            variant="text"
            label={t('routine.edit')}
            onPress={() => navigation.navigate('Builder', { routineId })}
          />
        )}
      </Row>
    </>
  );

  if (plan.refused) {
    const isLocked = plan.refused === 'locked';
    return (
      <Screen
        title={title}
        bar={bar}
        footer={
          isLocked && (
            <Button
              icon="lock-outline"
              label={t('routine.unlock')}
              onPress={() => navigation.navigate('Paywall')}
            />
          )
        }
      >
        <EmptyState
          icon={isLocked ? 'lock-outline' : 'playlist-remove'}
          title={t(`routine.refused.${plan.refused}`)}
        />
      </Screen>
    );
  }

  // Its blurb may speak of the mat, or of movements that have gone.
  const isAsWritten =
    suitsHer(plan) && plan.replacements.every(({ reason }) => reason !== 'place');
  return (
    <Screen
      title={title}
      subtitle={isAsWritten ? blurbOf(routineId) : undefined}
      bar={bar}
      footer={
        <Button icon="play" label={t('common.start')} onPress={() => start(routine)} />
      }
    >
      <RoutineTags
        plan={plan}
        areas={
          plan.origin.kind === 'suggested' ? areasAmong(plan.items, areas) : undefined
        }
      />
      {changes !== '' && <Notice icon="swap-horizontal" message={changes} />}
      <PlaceActions routine={routine} plan={plan} />
      <RoutineItems routine={routine} plan={plan} />
      <CopyRoutineButton routine={routine} />
    </Screen>
  );
}
