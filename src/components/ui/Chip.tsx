/** A choice that is on or off. A tick, and not only colour, shows which. */
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { corners, spacing } from '../../theme';
import { themedStyles } from '../../theme/useTheme';

interface Props extends Pick<TouchableProps, 'style' | 'aria-label'> {
  label: string;
  checked: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
}

export function Chip({
  label,
  checked,
  role = 'checkbox',
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={checked}
      style={[styles.chip, checked && styles.checked, style]}
      {...rest}
    >
      {checked && (
        <View style={styles.tick}>
          <Icon name="check" size={14} color="onFill" />
        </View>
      )}
      <Text preset="label" tone={checked ? 'primary' : 'text'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: corners.md,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  // On the corner, so that no chip changes width and moves the others under her finger.
  tick: {
    position: 'absolute',
    top: -1,
    right: -1,
    padding: 1,
    borderRadius: corners.pill,
    backgroundColor: colors.primary,
  },
  label: { flexShrink: 1 },
}));
