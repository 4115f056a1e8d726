/** The whole app. An entry point hands it the Device. */
import { type ReactElement, useState } from 'react';
import { Provider } from 'react-redux';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmProvider } from './components/app/ConfirmProvider';
import { ErrorBoundary } from './components/app/ErrorBoundary';
import { createAppStore } from './store';
import { DeviceContext } from './hooks/useDevice';
import { useScheme } from './hooks/useTheme';
import { i18n } from './i18n';
import { AppNavigation } from './navigation/AppNavigation';
import type { Device } from './types/device';

export function App({ device }: { device: Device }): ReactElement {
  const [store] = useState(() => createAppStore(device));
  return (
    <DeviceContext value={device}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar
            barStyle={useScheme() === 'dark' ? 'light-content' : 'dark-content'}
          />
          <ConfirmProvider>
            <Provider store={store}>
              <ErrorBoundary onError={(error) => device.crashReports.report(error)}>
                <AppNavigation />
              </ErrorBoundary>
            </Provider>
          </ConfirmProvider>
        </SafeAreaProvider>
      </I18nextProvider>
    </DeviceContext>
  );
}
