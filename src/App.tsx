/** The whole app. An entry point hands it the Device. */
import { type ReactElement, useLayoutEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmProvider } from './components/app/ConfirmProvider';
import { ErrorBoundary } from './components/app/ErrorBoundary';
import { ThemeProvider } from './components/app/ThemeProvider';
import { ToastProvider } from './components/app/ToastProvider';
import { StoreProvider } from './components/storage/StoreProvider';
import { DeviceContext, useSignal } from './hooks/device/useDevice';
import { i18n } from './i18n';
import { setDateRegion } from './i18n/format/dates';
import { Root } from './navigation/Root';
import type { Device } from './types/device';

export function App({ device }: { device: Device }): ReactElement {
  const region = useSignal(device.region);
  useLayoutEffect(() => setDateRegion(region), [region]);
  return (
    <DeviceContext value={device}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            <ConfirmProvider>
              <StoreProvider>
                <ErrorBoundary onError={(error) => device.crashReports.report(error)}>
                  <ToastProvider>
                    <Root />
                  </ToastProvider>
                </ErrorBoundary>
              </StoreProvider>
            </ConfirmProvider>
          </ThemeProvider>
        </SafeAreaProvider>
      </I18nextProvider>
    </DeviceContext>
  );
}
