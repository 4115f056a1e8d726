/** The colours and type sizes that follow her system settings. */
import { useSyncExternalStore } from 'react';
import {
  Appearance,
  StyleSheet,
  type TextStyle,
  useWindowDimensions,
} from 'react-native';

import {
  type Colors,
  MAX_TEXT_SCALE,
  palettes,
  type TextVariant,
  typography,
} from '../theme';
import { useDevice, useSignal } from './useDevice';

function onSchemeChange(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

/** react-native-web's `useColorScheme` subscribes anew at each render, and can miss a change. */
export const useScheme = (): keyof typeof palettes =>
  useSyncExternalStore(onSchemeChange, Appearance.getColorScheme) === 'dark'
    ? 'dark'
    : 'light';

export const useColors = (): Colors => palettes[useScheme()];

/** Makes a hook that returns these styles in the current colours. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  make: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>
): () => Styles {
  const sheets: Partial<Record<keyof typeof palettes, Styles>> = {};
  return function useStyles() {
    const scheme = useScheme();
    return (sheets[scheme] ??= StyleSheet.create(make(palettes[scheme])));
  };
}

export const useTextScale = (): number =>
  Math.min(useSignal(useDevice().textScale), MAX_TEXT_SCALE);

/** True when large text leaves a line room for only a few words. */
export const useIsCramped = (): boolean =>
  useWindowDimensions().width / useTextScale() < 280;

/**
 * A type style at her text size. We scale it, in place of `allowFontScaling`, so that text
 * and the layouts that make room for it follow one number on every platform.
 */
export function useTypeStyle(
  variant: TextVariant,
  maxScale: number = MAX_TEXT_SCALE
): TextStyle {
  const scale = Math.min(useTextScale(), maxScale);
  const { fontFamily, fontSize, lineHeight } = typography[variant];
  return { fontFamily, fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}
