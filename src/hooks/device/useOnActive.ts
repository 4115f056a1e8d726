/** Runs work at launch and each time she comes back to the app. */
import { useEffect, useEffectEvent } from 'react';

import { useDevice } from './useDevice';

export function useOnActive(work: () => void): void {
  const { appActive } = useDevice();
  const run = useEffectEvent(work);
  useEffect(() => {
    run();
    return appActive.subscribe(() => appActive.get() && run());
  }, [appActive]);
}
