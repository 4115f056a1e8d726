/** A small fact with its icon, such as "10 min". It is not a control. */
import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { radii, spacing } from '../../theme';
import { themedStyles } from '../../theme/useTheme';

export function Tag({ icon, label }: { icon: IconName; label: string }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.tag}>
      <Icon name={icon} size={18} />
      <Text preset="small" style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  tag: {
    maxWidth: '100%',
    paddingVertical: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.muted,
  },
  label: { flexShrink: 1 },
}));
