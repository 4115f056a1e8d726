/** A row of a Section that does something when tapped. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { RowText, type RowTextProps } from './RowText';
import { Touchable, type TouchableProps } from './Touchable';
import { spacing } from '../../theme';

interface Props
  extends RowTextProps, Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> {
  icon?: IconName;
  onPress: () => void;
  /** A chevron by default. Pass null for a row that opens no screen. */
  trailing?: ReactNode;
}

export function ActionRow({
  icon,
  title,
  detail,
  color,
  trailing = <Icon name="chevron-right" color="textSecondary" />,
  ...rest
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={detail ? `${title}, ${detail}` : title}
      style={styles.row}
      {...rest}
    >
      {icon && <Icon name={icon} color={color ?? 'primary'} />}
      <RowText title={title} detail={detail} color={color} />
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
