/** A word on the stage. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, corners, spacing } from '../../theme';
import { useColors, useScheme } from '../../theme/useTheme';
import { Text } from '../ui';

interface Props {
  label: string;
  color: ColorName;
  small: boolean;
}

export function Badge({ label, color, small }: Props): ReactElement {
  const colors = useColors();
  const dim = useScheme() === 'night';
  return (
    <View
      style={[
        styles.badge,
        small && styles.small,
        { backgroundColor: colors[dim ? 'ground' : color], borderColor: colors.stage },
      ]}
    >
      <Text
        preset={small ? 'small' : 'emphasis'}
        tone={dim ? color : 'onFill'}
        maxScale={1}
      >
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
    borderRadius: corners.pill,
  },
  small: { paddingHorizontal: spacing.sm },
});
