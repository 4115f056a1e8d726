/** All of the app's text: one of the theme's type styles, at her text size. */
import memoize from 'lodash-es/memoize';
import { type ReactElement, useContext } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { type ColorName, palettes, type TextPreset, typeStyle } from '../../theme';
import { ThemeContext } from '../../theme/useTheme';

type Alignment = 'center' | 'right';

interface Props extends TextProps {
  preset?: TextPreset;
  tone?: ColorName;
  align?: Alignment;
  /** For text in a space that cannot grow, such as a ring or a tab. */
  maxScale?: number;
}

/** Texts that look alike share one style object, which React then need not compare. */
const sharedStyle = memoize(
  (preset: TextPreset, scale: number, color: string, textAlign?: Alignment) =>
    StyleSheet.create({
      text: {
        ...typeStyle(preset, scale),
        color,
        textAlign,
        // Lets a browser break a long word inside a row, as a phone does.
        minWidth: 0,
      },
    }).text,
  (...look) => look.join()
);

export function Text({
  preset = 'body',
  tone = 'text',
  align,
  maxScale = Infinity,
  ...native
}: Props): ReactElement {
  const { scheme, textScale } = useContext(ThemeContext);
  const scale = Math.min(textScale, maxScale);
  const look = sharedStyle(preset, scale, palettes[scheme][tone], align);
  return <NativeText {...native} allowFontScaling={false} style={[look, native.style]} />;
}
