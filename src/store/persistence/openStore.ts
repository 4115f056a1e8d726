/**
 * Makes the store that redux-persist keeps in storage. It takes data that has already
 * loaded, because after a failed load of its own redux-persist saves defaults over hers.
 */
import {
  persistReducer,
  persistStore,
  type PersistedState,
  type Storage,
} from 'redux-persist';

import { createAppStore } from '..';
import type { Device, Signal } from '../../types/device';
import { rootReducer } from '../rootReducer';
import type { AppStore, RootState } from '../types';
import { createWriter } from './createWriter';
import { FORMAT_VERSION } from './keys';
import type { LoadedData } from './loadData';
import { createWriteQueue } from './writeQueue';

export interface OpenStore {
  setId: string;
  store: AppStore;
  saveFailing: Signal<boolean>;
  /** Saves what is pending. Whatever is dispatched afterwards never reaches storage. */
  close(): Promise<void>;
}

export async function openStore(device: Device, loaded: LoadedData): Promise<OpenStore> {
  const writes = createWriteQueue(createWriter(device.storage, loaded));

  // With `getStoredState` given and `purge` unused, redux-persist only ever writes.
  const engine: Pick<Storage, 'setItem'> = {
    setItem: (_key, { _persist, ...state }: RootState & PersistedState) =>
      writes.offer(state),
  };
  const reducer = persistReducer<RootState>(
    {
      key: 'root',
      version: FORMAT_VERSION,
      storage: engine as Storage,
      getStoredState: async () => ({
        ...loaded.state,
        _persist: { version: FORMAT_VERSION, rehydrated: false },
      }),
      serialize: false,
      timeout: 0,
    },
    rootReducer
  );
  const store = createAppStore(device, { reducer, save });
  const persistor = persistStore(store);
  await new Promise<void>((rehydrated) => persistor.subscribe(rehydrated));

  function save(): Promise<boolean> {
    void persistor.flush();
    return writes.flush();
  }

  // Left alone, redux-persist writes from a timer, and Android stops timers in the
  // background. Flushing dispatches, so `due` also keeps this from calling itself.
  let due = false;
  async function flushAfterThisTick(): Promise<void> {
    if (!due) {
      due = true;
      await Promise.resolve();
      void persistor.flush();
      due = false;
    }
  }
  const subscriptions = [
    store.subscribe(flushAfterThisTick),
    // Leaving may be the last chance for a write that has failed.
    device.appActive.subscribe(save),
  ];

  return {
    setId: loaded.setId,
    store,
    saveFailing: writes.failing,
    close() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      void save();
      persistor.pause();
      return writes.close();
    },
  };
}
