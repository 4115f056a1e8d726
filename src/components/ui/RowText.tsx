/** The title and second line of a row. It takes the room that is left. */
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import type { ColorName } from '../../theme';

export interface RowTextProps {
  title: string;
  detail?: string;
  color?: ColorName;
}

export function RowText({
  title,
  detail,
  color,
  children,
}: PropsWithChildren<RowTextProps>): ReactElement {
  return (
    <View style={styles.text}>
      <Text preset="emphasis" tone={color}>
        {title}
      </Text>
      {detail ? (
        <Text preset="caption" tone="textSecondary">
          {detail}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
