/** The navigation container, in our colours. It tells crash reports which screen is open. */
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useDevice } from '../hooks/device/useDevice';
import { useBackgroundWork } from '../hooks/store/useBackgroundWork';
import { type Colors, palettes } from '../theme';
import { RootStack } from './RootStack';
import { useScheme } from '../theme/useTheme';
import type { StackRoutes } from '../types/routes';

const grounded = (theme: Theme, { ground }: Colors): Theme => ({
  ...theme,
  colors: { ...theme.colors, background: ground },
});

const THEMES = {
  light: grounded(DefaultTheme, palettes.light),
  dark: grounded(DarkTheme, palettes.dark),
};

export function AppNavigation(): ReactElement {
  const { crashReports } = useDevice();
  const navigation = useNavigationContainerRef<StackRoutes>();
  useBackgroundWork();

  const noteScreen = (): void => {
    const route = navigation.getCurrentRoute();
    if (route) {
      crashReports.screenShown(route.name);
    }
  };

  return (
    <NavigationContainer
      ref={navigation}
      theme={useScheme() === 'light' ? THEMES.light : THEMES.dark}
      documentTitle={{ enabled: false }}
      onReady={noteScreen}
      onStateChange={noteScreen}
    >
      <RootStack />
    </NavigationContainer>
  );
}
