/** Gives components the manager of her stored data. */
import { createContext, useContext } from 'react';

import type { StorageManager } from '../../store/persistence/storageManager';

export const StorageManagerContext = createContext<StorageManager | null>(null);

export function useStorageManager(): StorageManager {
  const storage = useContext(StorageManagerContext);
  if (!storage) {
    throw new Error('useStorageManager needs a StoreProvider above it');
  }
  return storage;
}
