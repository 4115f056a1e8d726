/** Lays its children side by side. */
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../../theme';

interface Props extends ViewProps {
  gap?: keyof typeof spacing;
  /** Lets children move to the next line, as long texts and large type need. */
  wrap?: boolean;
  /** Pushes children to the two ends. */
  spread?: boolean;
}

export function Row({ gap = 'sm', wrap, spread, style, ...rest }: Props): ReactElement {
  return (
    <View
      style={[
        styles.row,
        { gap: spacing[gap] },
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
