/** Whether the phone has a connection, with NetInfo. */
import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';

import { createSignal } from '../services/signal';

/** False until NetInfo answers, so that nothing trusts an app store's cached "no" meanwhile. */
export const online = createSignal(false);

// On iOS NetInfo would otherwise call a server of Google's once a minute.
NetInfo.configure({ reachabilityShouldRun: () => false });

NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
  online.set(Boolean(Platform.OS === 'ios' ? isConnected : isInternetReachable))
);
