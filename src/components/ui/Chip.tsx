/** A choice that is on or off. A tick, and not only colour, shows which. */
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { radii, spacing } from '../../theme';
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
      {checked && <Icon name="check" size={18} color="primary" />}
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
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.md,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  label: { flexShrink: 1 },
}));
