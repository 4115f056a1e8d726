/** Stands in for content that is not there, with what to do next as its children. */
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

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
      <AppText role="heading" variant="heading" center>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" center>
          {message}
        </AppText>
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
    borderRadius: radii.pill,
    backgroundColor: colors.primarySoft,
  },
}));
