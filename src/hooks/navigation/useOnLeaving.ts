/** Runs work when she leaves the screen or the app, which may then be killed unwarned. */
import { useEffect, useEffectEvent } from 'react';

import { useDevice } from '../device/useDevice';

export function useOnLeaving(work: () => void): void {
  const { appActive } = useDevice();
  const run = useEffectEvent(work);
  useEffect(() => {
    const unsubscribe = appActive.subscribe(() => appActive.get() || run());
    return () => {
      unsubscribe();
      run();
    };
  }, [appActive]);
}
