/** A movement in the picker: tick it to add it, or read about it first. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { movementLine } from '../../services/routine/labels';
import { spacing } from '../../theme';
import type { Movement } from '../../types/movement';
import { Still } from '../figure/Still';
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
  return (
    <Row style={styles.line}>
      <PictureRow
        role="checkbox"
        picture={<Still movementId={movementId} />}
        pictureSize={64}
        title={name}
        detail={movementLine(movement)}
        checked={checked}
        onPress={onPress}
        style={styles.row}
      />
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
