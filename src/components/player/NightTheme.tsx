/** Gives what is inside it, and its dialogs, the night colours, and hides the bright status bar. */
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StatusBar } from 'react-native';

import { type Theme, ThemeContext, useTextScale } from '../../theme/useTheme';
import { ConfirmProvider } from '../app/ConfirmProvider';

export function NightTheme({ children }: { children: ReactNode }): ReactElement {
  const textScale = useTextScale();
  const theme = useMemo((): Theme => ({ scheme: 'night', textScale }), [textScale]);
  return (
    <ThemeContext value={theme}>
      <StatusBar hidden />
      <ConfirmProvider>{children}</ConfirmProvider>
    </ThemeContext>
  );
}
