/** An action shown as an icon alone. Its label is for screen readers. */
import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { type ColorName, radii } from '../../theme';
import { themedStyles } from '../../theme/useTheme';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  filled?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'primary',
  filled,
  disabled,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, filled && styles.filled]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.md },
  filled: { backgroundColor: colors.primarySoft },
}));
