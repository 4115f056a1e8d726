/** The title and second line of a row. It takes the room that is left. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme';
import { AppText } from './AppText';

export interface RowTextProps {
  title: string;
  detail?: string;
  color?: ColorName;
}

export function RowText({ title, detail, color }: RowTextProps): ReactElement {
  return (
    <View style={styles.text}>
      <AppText variant="bodyStrong" color={color}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
