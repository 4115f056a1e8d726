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
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[color] }]}>
      <AppText variant="bodyStrong" color="onFill" maxScale={1.1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
