/** A labelled action. A screen has one `primary`; `text` is for everything quiet. */
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { type ColorName, corners, spacing, targetSize } from '../../theme';
import { themedStyles, useColors } from '../../theme/useTheme';

const INKS = {
  primary: 'onFill',
  secondary: 'primary',
  text: 'primary',
  danger: 'danger',
} satisfies Record<string, ColorName>;

interface Props extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof INKS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const ink = INKS[variant];
  const large = variant === 'primary' || variant === 'secondary';
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      onPress={() => busy || onPress()}
      style={[styles.button, large && [styles.large, styles[variant]], style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text
        preset={large ? 'action' : 'emphasis'}
        tone={ink}
        align="center"
        maxScale={large ? 1.35 : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: corners.md,
  },
  large: {
    minHeight: targetSize.main,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { borderWidth: 2, borderColor: colors.primary },
  label: { flexShrink: 1 },
}));
