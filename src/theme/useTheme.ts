/** The colours and type sizes in force. ThemeProvider sets them from the system's settings. */
import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle, useWindowDimensions } from 'react-native';

import { type Colors, palettes, type Scheme, type TextPreset, typeStyle } from '.';

export interface Theme {
  scheme: Scheme;
  /** 1 is the standard size. At most MAX_TEXT_SCALE. */
  textScale: number;
}

export const ThemeContext = createContext<Theme>({ scheme: 'light', textScale: 1 });

export const useScheme = (): Scheme => useContext(ThemeContext).scheme;

export const useColors = (): Colors => palettes[useScheme()];

/** Makes a hook that returns these styles in the current colours. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  make: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  return function useStyles() {
    const scheme = useScheme();
    return (sheets[scheme] ??= StyleSheet.create(make(palettes[scheme])));
  };
}

export const useTextScale = (): number => useContext(ThemeContext).textScale;

/** True when large text leaves a line room for only a few words. */
export const useIsCramped = (): boolean =>
  useWindowDimensions().width / useTextScale() < 280;

export const useTypeStyle = (preset: TextPreset): TextStyle =>
  typeStyle(preset, useTextScale());
