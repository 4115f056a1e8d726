/** A word on the stage, bold enough to read across a room. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, radii, spacing } from '../../theme';
import { useColors } from '../../theme/useTheme';
import { Text } from '../ui';

export function Badge({
  label,
  color,
}: {
  label: string;
  color: ColorName;
}): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: colors[color], borderColor: colors.stage },
      ]}
    >
      <Text preset="emphasis" tone="onFill" maxScale={1.1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    // Sets it off from a close-up that runs behind it.
    borderWidth: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
