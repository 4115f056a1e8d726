/** Gives components the keeper of her stored data. */
import { createContext, useContext } from 'react';

import type { Keeper } from '../../store/persistence/createKeeper';

export const KeeperContext = createContext<Keeper | null>(null);

export function useKeeper(): Keeper {
  const keeper = useContext(KeeperContext);
  if (!keeper) {
    throw new Error('useKeeper needs a StoreProvider above it');
  }
  return keeper;
}
