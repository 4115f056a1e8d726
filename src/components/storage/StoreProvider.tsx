/** Shows the app only once her data has loaded, and afresh after it has been cleared. */
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { LoadTrouble } from './LoadTrouble';
import { SaveWarning } from './SaveWarning';
import { useDevice, useSignal } from '../../hooks/device/useDevice';
import { KeeperContext } from '../../hooks/store/useKeeper';
import { createKeeper } from '../../store/persistence/createKeeper';
import { themedStyles } from '../../theme/useTheme';
import { Loading } from '../ui';

export function StoreProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const device = useDevice();
  const [keeper] = useState(() => createKeeper(device));
  const phase = useSignal(keeper.phase);

  useEffect(() => {
    void keeper.open();
    return () => {
      void keeper.close();
    };
  }, [keeper]);

  return (
    <KeeperContext value={keeper}>
      <View style={styles.app}>
        {phase.name === 'busy' && <Loading />}
        {phase.name === 'trouble' && <LoadTrouble trouble={phase.trouble} />}
        {phase.name === 'ready' && (
          <Provider store={phase.opened.store}>
            <SaveWarning failing={phase.opened.saveFailing} />
            {/* Under the warning, screens need no room for the status bar. */}
            <SafeAreaProvider>{children}</SafeAreaProvider>
          </Provider>
        )}
      </View>
    </KeeperContext>
  );
}

const useStyles = themedStyles((colors) => ({
  app: { flex: 1, backgroundColor: colors.ground },
}));
