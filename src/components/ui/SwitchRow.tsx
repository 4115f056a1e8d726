/** A setting that is on or off. The whole row is the switch, so it is easy to hit. */
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionRow } from './ActionRow';
import { Icon, type IconName } from './Icon';
import { corners } from '../../theme';
import { themedStyles } from '../../theme/useTheme';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...text }: Props): ReactElement {
  const styles = useStyles();
  return (
    <ActionRow
      {...text}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb}>
            {value && <Icon name="check" size={16} color="primary" />}
          </View>
        </View>
      }
    />
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    width: 52,
    padding: 3,
    borderRadius: corners.pill,
    backgroundColor: colors.outline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.pill,
    backgroundColor: colors.surface,
  },
}));
