/** One piece of advice about a movement, under its heading. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, spacing } from '../../theme';
import { Text, Icon, type IconName, Row } from '../ui';

interface Props {
  icon: IconName;
  title: string;
  text: string;
  color?: ColorName;
}

export function Tip({ icon, title, text, color = 'primary' }: Props): ReactElement {
  return (
    <View style={styles.tip}>
      <Row>
        <Icon name={icon} size={20} color={color} />
        <Text role="heading" preset="label" tone={color} style={styles.title}>
          {title}
        </Text>
      </Row>
      <Text>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ tip: { gap: spacing.xs }, title: { flex: 1 } });
