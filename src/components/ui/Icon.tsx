/** A Material Design icon. The package's own component needs expo-font, so this draws its font. */
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { ColorName } from '../../theme';
import { glyphs } from '../../theme/glyphs';
import { useColors } from '../../theme/useTheme';

export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export const Icon = memo(({ name, size = 24, color = 'text' }: Props): ReactElement => {
  const colors = useColors();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[
        styles.glyph,
        { color: colors[color], fontSize: size, lineHeight: size, width: size },
      ]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
});

const styles = StyleSheet.create({
  glyph: { fontFamily: 'MaterialDesignIcons', textAlign: 'center', userSelect: 'none' },
});
