/** Runs sync behind the screens. The app mounts it once, inside the store. */
import { useEffect } from 'react';

import { watchSync } from '../../store/sync/watchSync';
import { useDevice } from '../device/useDevice';
import { useAppStore } from '../store/useStore';

export function useSync(): void {
  const store = useAppStore();
  const device = useDevice();
  useEffect(() => watchSync(store, device), [store, device]);
}
