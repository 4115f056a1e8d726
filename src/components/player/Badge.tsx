/** A word on the stage, bold enough to read across a room. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, radii, spacing } from '../../theme';
import { useColors, useScheme } from '../../theme/useTheme';
import { Text } from '../ui';

export function Badge({
  label,
  color,
}: {
  label: string;
  color: ColorName;
}): ReactElement {
  const colors = useColors();
  const dim = useScheme() === 'night';
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: colors[dim ? 'ground' : color], borderColor: colors.stage },
      ]}
    >
      <Text preset="emphasis" tone={dim ? color : 'onFill'} maxScale={1}>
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
