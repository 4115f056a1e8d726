/** Loads a movement's scene ahead of need, so that the stage is never empty when it comes. */
import noop from 'lodash-es/noop';
import { useEffect } from 'react';

import { loadScene } from '../../catalog/poses';

/** Lets the screen that is opening paint first. */
const DELAY_MS = 500;

export function useScenePreload(movementId: string | undefined): void {
  useEffect(() => {
    // The figure tries again after a failure.
    const timer = setTimeout(
      () => movementId && loadScene(movementId).catch(noop),
      DELAY_MS
    );
    return () => clearTimeout(timer);
  }, [movementId]);
}
