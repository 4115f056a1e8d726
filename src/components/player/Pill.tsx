/** An action for the moment, in the strip above the Player's controls. */
import type { ReactElement } from 'react';

import { radii, spacing } from '../../theme';
import { themedStyles } from '../../theme/useTheme';
import { Text, Icon, type IconName, Touchable } from '../ui';

interface Props {
  icon: IconName;
  label: string;
  /** Shown in place of the label where room is short. */
  shortLabel?: string;
  onPress: () => void;
  grow?: boolean;
  /** It is the one thing to do now. */
  main?: boolean;
}

export function Pill({
  icon,
  label,
  shortLabel,
  onPress,
  grow,
  main,
}: Props): ReactElement {
  const styles = useStyles();
  const ink = main ? 'onFill' : 'primary';
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.pill, grow && styles.grow, main && styles.main]}
    >
      <Icon name={icon} size={main ? 24 : 20} color={ink} />
      <Text preset={main ? 'action' : 'label'} tone={ink} maxScale={1.2}>
        {shortLabel ?? label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    gap: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.primarySoft,
  },
  grow: { flexGrow: 1 },
  main: { backgroundColor: colors.primary },
}));
