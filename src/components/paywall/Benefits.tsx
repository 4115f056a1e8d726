/** What Premium adds. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Still } from '../figure/Still';
import { Text, Card, Icon, Row, Stage } from '../ui';

const BENEFITS = ['routines', 'builder', 'posture'] as const;
const PICTURES = ['low-lunge', 'hip-abduction', 'butterfly'];

export function Benefits(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Stage aria-hidden style={styles.stage}>
        {PICTURES.map((movementId) => (
          <View key={movementId} style={styles.fill}>
            <Still movementId={movementId} />
          </View>
        ))}
      </Stage>
      {BENEFITS.map((benefit) => (
        <Row key={benefit}>
          <Icon name="check" color="primary" />
          <Text style={styles.fill}>{t(`paywall.benefits.${benefit}`)}</Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  stage: { flexDirection: 'row', height: 124, padding: spacing.sm },
  fill: { flex: 1 },
});
