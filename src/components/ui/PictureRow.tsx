/** A tappable card with a thumbnail: a routine, a movement or a choice. */
import type { ReactElement, ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { RowText } from './RowText';
import { Stage } from './Stage';
import { Touchable, type TouchableProps } from './Touchable';
import { cardShadow, corners, spacing } from '../../theme';
import { useIsCramped, themedStyles } from '../../theme/useTheme';

interface Props extends Pick<
  TouchableProps,
  'role' | 'aria-label' | 'disabled' | 'style'
> {
  picture?: ReactNode;
  pictureSize?: number;
  title: string;
  detail?: string;
  icon?: IconName;
  /** Only with the role of a radio or a checkbox. */
  checked?: boolean;
  onPress: () => void;
  /** Under the detail. */
  children?: ReactNode;
}

export function PictureRow({
  picture,
  pictureSize = 80,
  title,
  detail,
  icon,
  checked,
  onPress,
  style,
  children,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const size = useIsCramped() ? 48 : pictureSize;
  const mark = checked ? 'check-circle' : 'circle-outline';
  return (
    <Touchable
      aria-label={detail ? `${title}, ${detail}` : title}
      aria-checked={checked}
      onPress={() => onPress()}
      style={[styles.row, !picture && styles.plain, checked && styles.checked, style]}
      {...rest}
    >
      {picture ? (
        <Stage aria-hidden size={size}>
          {picture}
        </Stage>
      ) : null}
      <RowText title={title} detail={detail}>
        {children}
      </RowText>
      <Icon
        name={icon ?? (checked === undefined ? 'chevron-right' : mark)}
        color={checked ? 'primary' : 'textSecondary'}
      />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderWidth: 2,
    borderRadius: corners.lg,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    boxShadow: cardShadow,
  },
  plain: { paddingLeft: spacing.lg },
  checked: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
}));
