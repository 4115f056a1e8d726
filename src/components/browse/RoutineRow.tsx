/** A routine in Browse. A locked one opens the Paywall; if it is hers, she can still delete it. */
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useDeleteRoutine } from '../../hooks/routine/useDeleteRoutine';
import { coverOf } from '../../services/routine/facts';
import { routineLine } from '../../services/routine/labels';
import type { FindableRoutine } from '../../services/search/relevance';
import type { Place } from '../../types/movement';
import type { AnyItem } from '../../types/plan';
import { Still } from '../figure/Still';
import { Mark } from '../routine/Mark';
import { IconButton, PictureRow, Row } from '../ui';

interface Props {
  routine: FindableRoutine;
  locked: boolean;
  /** The place that she has filtered by. */
  place: Place;
}

function DeleteButton({ routine }: Pick<Props, 'routine'>): ReactElement {
  const { t } = useTranslation();
  const deleteRoutine = useDeleteRoutine();
  return (
    <IconButton
      icon="trash-can-outline"
      color="danger"
      label={t('builder.delete.named', { title: routine.title })}
      onPress={() => deleteRoutine(routine)}
    />
  );
}

export const RoutineRow = memo(({ routine, locked, place }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: routineId, title } = routine;
  const detail = routineLine(routine);
  const mark = routine.suitsHer ? '' : t('browse.unsuited');
  const label = [title, detail, mark].filter(Boolean).join(', ');
  const cover = coverOf(routine);
  const pictured: AnyItem | undefined = routine.items.find(
    ({ movementId }) => movementId === cover
  );

  return (
    <Row gap="xs">
      <PictureRow
        picture={
          pictured && (
            <Still movementId={cover} gentler={pictured.gentler} place={routine.place} />
          )
        }
        title={title}
        detail={detail}
        icon={locked ? 'lock-outline' : undefined}
        aria-label={locked ? t('routine.locked', { label }) : label}
        onPress={() =>
          locked
            ? navigation.navigate('Paywall', { wanted: { routineId, place } })
            : navigation.navigate('RoutineDetail', { routineId, place })
        }
        style={styles.row}
      >
        {mark !== '' && <Mark text={mark} />}
      </PictureRow>
      {locked && routine.kind === 'custom' && <DeleteButton routine={routine} />}
    </Row>
  );
});

const styles = StyleSheet.create({ row: { flex: 1 } });
