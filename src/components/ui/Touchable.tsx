/** The base of every control: large enough for a thumb, and it shows that it was pressed. */
import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useSingleTap } from '../../hooks/ui/useSingleTap';
import { targetSize } from '../../theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  /** Takes every quick tap. On any other control a double tap acts once. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({
  style,
  disabled,
  onPress,
  repeatable,
  ...rest
}: TouchableProps): ReactElement {
  const press = useSingleTap(onPress, repeatable);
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
      onPress={press}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: targetSize.min, minWidth: targetSize.min },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
