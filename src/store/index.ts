/** Makes the store. The app gets one that is kept in storage from persistence/openStore.ts. */
import { configureStore, type Reducer } from '@reduxjs/toolkit';

import type { Device } from '../types/device';
import { answerSaveNow, type Save } from './persistence/saveNow';
import { rootReducer } from './rootReducer';
import type { AppStore, RootState } from './types';

interface StoreOptions {
  preloadedState?: Partial<RootState>;
  /** The root reducer, wrapped by persistence. */
  reducer?: Reducer;
  save?: Save;
}

/** Without `reducer` and `save`, the store lives in memory alone. */
export const createAppStore = (
  device: Device,
  { preloadedState, reducer = rootReducer, save = async () => true }: StoreOptions = {}
): AppStore =>
  configureStore({
    reducer,
    preloadedState,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: device },
        // These development checks would walk her whole history after each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(answerSaveNow(save)),
  });
