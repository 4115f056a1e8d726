/** A raised surface on the ground. */
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { cardShadow, corners, spacing } from '../../theme';
import { themedStyles } from '../../theme/useTheme';

export function Card({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[useStyles().card, style]} {...rest} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: corners.lg,
    backgroundColor: colors.surface,
    boxShadow: cardShadow,
  },
}));
