/** An action shown as an icon alone. Its label is for screen readers. */
import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { type ColorName, corners } from '../../theme';
import { themedStyles } from '../../theme/useTheme';

interface Props extends Pick<TouchableProps, 'disabled' | 'repeatable'> {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  filled?: boolean;
}

export function IconButton({
  icon,
  label,
  color = 'primary',
  filled,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, filled && styles.filled]}
      {...rest}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: corners.md },
  filled: { backgroundColor: colors.primarySoft },
}));
