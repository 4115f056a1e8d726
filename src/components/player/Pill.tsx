/** An action for the moment, on the stage or above the Player's controls. */
import type { ReactElement } from 'react';

import { corners, spacing } from '../../theme';
import { themedStyles } from '../../theme/useTheme';
import { Icon, type IconName, Text, Touchable } from '../ui';
import type { TouchableProps } from '../ui/Touchable';

export interface PlayerAction extends Omit<TouchableProps, 'style' | 'children'> {
  icon: IconName;
  label: string;
}

interface Props extends PlayerAction {
  /** It is the one thing to do now. */
  main?: boolean;
}

export function Pill({ icon, label, main, ...touchable }: Props): ReactElement {
  const styles = useStyles();
  const ink = main ? 'onFill' : 'primary';
  return (
    <Touchable
      aria-label={label}
      style={[styles.pill, main && styles.main]}
      {...touchable}
    >
      <Icon name={icon} size={20} color={ink} />
      <Text
        preset={main ? 'action' : 'label'}
        tone={ink}
        maxScale={1.1}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    gap: spacing.xs,
    borderRadius: corners.md,
    backgroundColor: colors.primarySoft,
  },
  main: { flexGrow: 1, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
