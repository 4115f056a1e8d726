/** A step's title and hint. They grow only a little with her text size, to leave room for the photo. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Text } from '../../ui';

interface Props {
  title: string;
  hint: string;
  /** Beside the text. */
  children?: ReactNode;
}

export function StepHeading({ title, hint, children }: Props): ReactElement {
  return (
    <Row gap="md">
      <View style={styles.text}>
        <Text role="heading" preset="heading" maxScale={1.1}>
          {title}
        </Text>
        <Text preset="caption" tone="textSecondary" maxScale={1.25}>
          {hint}
        </Text>
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
