/** The base of every control: large enough for a thumb, and it shows that it was pressed. */
import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useMeantPress } from '../../hooks/ui/useMeantPress';
import { touch } from '../../theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

export function Touchable({
  style,
  disabled,
  onPress,
  ...rest
}: TouchableProps): ReactElement {
  const meant = useMeantPress(rest['aria-label'], onPress);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...meant}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: touch.min, minWidth: touch.min },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
