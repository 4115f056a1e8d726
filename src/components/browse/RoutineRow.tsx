/** A routine in Browse. A locked one opens the Paywall; if it is hers, she can still delete it. */
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useDeleteRoutine } from '../../hooks/routine/useDeleteRoutine';
import { useAppSelector } from '../../hooks/store/useStore';
import { coverOf } from '../../services/routine/facts';
import { routineLine } from '../../services/routine/labels';
import type { Routine } from '../../types/records';
import { Still } from '../figure/Still';
import { IconButton, PictureRow, Row } from '../ui';

interface Props {
  routine: Routine;
  locked: boolean;
}

export const RoutineRow = memo(({ routine, locked }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const deleteRoutine = useDeleteRoutine();
  const restSeconds = useAppSelector((state) => state.preferences.restSeconds);
  const { id: routineId, title } = routine;
  const detail = routineLine(routine, restSeconds);
  const label = `${title}, ${detail}`;

  return (
    <Row gap="xs">
      <PictureRow
        picture={<Still movementId={coverOf(routine)} />}
        title={title}
        detail={detail}
        icon={locked ? 'lock-outline' : undefined}
        aria-label={locked ? t('routine.locked', { label }) : label}
        onPress={() =>
          locked
            ? navigation.navigate('Paywall', { wanted: { routineId } })
            : navigation.navigate('RoutineDetail', { routineId })
        }
        style={styles.row}
      />
      {locked && routine.kind === 'custom' && (
        <IconButton
          icon="trash-can-outline"
          color="danger"
          label={t('builder.delete.named', { title })}
          onPress={() => deleteRoutine(routine)}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({ row: { flex: 1 } });
