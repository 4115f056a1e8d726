/** A word on the stage, bold enough to read across a room. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../hooks/useTheme';
import { type ColorName, radii, spacing } from '../../theme';
import { AppText } from '../ui';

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
      <AppText variant="bodyStrong" color="onFill" maxScale={1.1}>
        {label}
      </AppText>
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
