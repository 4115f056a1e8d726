/** A small fact with its icon, such as "10 min". It has no frame, so that it cannot pass for a control. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { spacing } from '../../theme';

export function Tag({ icon, label }: { icon: IconName; label: string }): ReactElement {
  return (
    <Row gap="xs" style={styles.tag}>
      <Icon name={icon} size={18} color="textSecondary" />
      <Text preset="small" tone="textSecondary" style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { maxWidth: '100%', paddingRight: spacing.xs },
  label: { flexShrink: 1 },
});
