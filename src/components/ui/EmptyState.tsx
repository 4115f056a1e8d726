/** Stands in for content that is not there, with what to do next as its children. */
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { corners, spacing } from '../../theme';
import { themedStyles } from '../../theme/useTheme';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <View style={styles.badge}>
        <Icon name={icon} size={40} color="primary" />
      </View>
      <Text role="heading" preset="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text tone="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  empty: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xxl,
  },
  badge: {
    alignSelf: 'center',
    padding: spacing.xl,
    borderRadius: corners.pill,
    backgroundColor: colors.primarySoft,
  },
}));
