/** All of the app's text: one of the theme's type styles, at her text size. */
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useColors, useTypeStyle } from '../../hooks/useTheme';
import type { ColorName, TextVariant } from '../../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  center?: boolean;
  /** For text in a space that cannot grow, such as a ring or a tab. */
  maxScale?: number;
}

export function AppText({
  variant = 'body',
  color = 'text',
  center,
  maxScale,
  style,
  ...rest
}: Props): ReactElement {
  const colors = useColors();
  const type = useTypeStyle(variant, maxScale);
  return (
    <Text
      allowFontScaling={false}
      style={[type, { color: colors[color] }, center && styles.center, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ center: { textAlign: 'center' } });
