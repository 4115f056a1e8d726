/** A message in the flow of a screen, with what to do about it as its children. */
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from '../../hooks/device/useAnnouncement';
import { corners, spacing } from '../../theme';
import { themedStyles } from '../../theme/useTheme';

interface Props {
  message: string;
  /** Something failed: it is red, and read out when it appears. */
  error?: boolean;
  icon?: IconName;
  children?: ReactNode;
}

export function Notice({
  message,
  error,
  icon = error ? 'alert-circle-outline' : 'information-outline',
  children,
}: Props): ReactElement {
  const styles = useStyles();
  useAnnouncement(error ? message : undefined);
  return (
    <View style={[styles.notice, error && styles.error]}>
      <View style={styles.line}>
        <Icon name={icon} size={22} color={error ? 'danger' : 'primary'} />
        <Text role={error ? 'alert' : undefined} preset="caption" style={styles.message}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: corners.md,
    backgroundColor: colors.primarySoft,
  },
  error: { backgroundColor: colors.dangerSoft },
  line: { flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1 },
}));
