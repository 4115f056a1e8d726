/** Says what speaks against a movement that she may choose all the same. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text } from '../ui';

export function Mark({ text }: { text: string }): ReactElement {
  return (
    <Row gap="xs">
      <Icon name="alert-circle-outline" size={18} color="accent" />
      <Text preset="caption" tone="accent" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
