/** A movement in the picker: tick it to add it, or read about it first. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useAppSelector } from '../../hooks/store/useStore';
import { objectionsTo } from '../../services/plan/limits';
import { markText } from '../../services/plan/wording';
import { movementLine } from '../../services/routine/labels';
import { selectLimits } from '../../store/selectors/plans';
import { spacing } from '../../theme';
import type { Movement } from '../../types/movement';
import { Still } from '../figure/Still';
import { Mark } from '../routine/Mark';
import { IconButton, PictureRow, Row } from '../ui';

interface Props {
  movement: Movement;
  checked: boolean;
  onPress: () => void;
}

export function PickerRow({ movement, checked, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: movementId, name } = movement;
  const mark = markText(objectionsTo(movement, useAppSelector(selectLimits)));
  const detail = movementLine(movement);
  return (
    <Row style={styles.line}>
      <PictureRow
        role="checkbox"
        picture={<Still movementId={movementId} />}
        pictureSize={64}
        title={name}
        detail={detail}
        aria-label={[name, detail, mark].filter(Boolean).join(', ')}
        checked={checked}
        onPress={onPress}
        style={styles.row}
      >
        {mark !== '' && <Mark text={mark} />}
      </PictureRow>
      <IconButton
        icon="information-outline"
        label={t('routine.about', { name })}
        onPress={() => navigation.navigate('MovementDetail', { movementId })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { gap: 0, marginRight: -spacing.lg },
  row: { flex: 1 },
});
