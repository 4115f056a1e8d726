/** Shows the app only once her data has loaded, and afresh whenever the store is replaced. */
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { LoadTrouble } from './LoadTrouble';
import { SaveWarning } from './SaveWarning';
import { useDevice, useSignal } from '../../hooks/device/useDevice';
import { StorageManagerContext } from '../../hooks/store/useStorageManager';
import { createStorageManager } from '../../store/persistence/storageManager';
import { themedStyles } from '../../theme/useTheme';
import { Loading } from '../ui';

export function StoreProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const device = useDevice();
  const [storage] = useState(() => createStorageManager(device));
  const phase = useSignal(storage.phase);

  useEffect(() => {
    void storage.open();
    return () => {
      void storage.close();
    };
  }, [storage]);

  return (
    <StorageManagerContext value={storage}>
      <View style={styles.app}>
        {phase.name === 'busy' && <Loading />}
        {phase.name === 'trouble' && <LoadTrouble trouble={phase.trouble} />}
        {phase.name === 'ready' && (
          <Provider key={phase.opened.setId} store={phase.opened.store}>
            <SaveWarning failing={phase.opened.saveFailing} />
            {/* Under the warning, screens need no room for the status bar. */}
            <SafeAreaProvider>{children}</SafeAreaProvider>
          </Provider>
        )}
      </View>
    </StorageManagerContext>
  );
}

const useStyles = themedStyles((colors) => ({
  app: { flex: 1, backgroundColor: colors.ground },
}));
