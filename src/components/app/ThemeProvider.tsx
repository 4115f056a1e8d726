/** Follows the system's colour scheme and text size, for everything below it. */
import { type ReactElement, type ReactNode, useMemo, useSyncExternalStore } from 'react';
import { Appearance, StatusBar } from 'react-native';

import { useDevice, useSignal } from '../../hooks/device/useDevice';
import { MAX_TEXT_SCALE } from '../../theme';
import { type Theme, ThemeContext } from '../../theme/useTheme';

function onSchemeChange(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  // react-native-web's `useColorScheme` subscribes anew at each render, and can miss a change.
  const isDark =
    useSyncExternalStore(onSchemeChange, Appearance.getColorScheme) === 'dark';
  const textScale = Math.min(useSignal(useDevice().textScale), MAX_TEXT_SCALE);
  const theme = useMemo(
    (): Theme => ({ scheme: isDark ? 'dark' : 'light', textScale }),
    [isDark, textScale]
  );
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
