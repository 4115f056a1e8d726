/** A movement's scene, once its group has loaded. */
import { startTransition, useEffect, useState } from 'react';

import { loadedScene, loadScene } from '../../catalog/poses';
import type { Scene } from '../../types/figure';

export function useScene(movementId: string): { scene?: Scene; isLoading: boolean } {
  const [settledId, setSettledId] = useState<string>();
  const scene = loadedScene(movementId);
  useEffect(() => {
    let isWanted = true;
    const settle = (): void => {
      if (isWanted) {
        // In slices, as a first drawing is the slowest.
        startTransition(() => setSettledId(movementId));
      }
    };
    if (!scene) {
      loadScene(movementId).then(settle, settle);
    }
    return () => {
      isWanted = false;
    };
  }, [movementId, scene]);
  return { scene, isLoading: !scene && settledId !== movementId };
}
