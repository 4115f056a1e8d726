/** While she reads Today, loads the Player's code and its first scene, so that Start waits for neither. */
import noop from 'lodash-es/noop';
import { useEffect } from 'react';

import { loadScene } from '../catalog/poses';
import { useAppSelector } from '../hooks/store/useStore';

/** Launch has painted by then, and she has not yet tapped. */
const DELAY_MS = 500;

export function usePlayerPreload(): void {
  const firstId = useAppSelector(
    (state) => state.suggestion?.routine.items[0]?.movementId
  );
  useEffect(() => {
    const timer = setTimeout(() => {
      require('../screens/PlayerScreen');
      if (firstId) {
        // The figure loads it again, and shows a still if that fails too.
        loadScene(firstId).catch(noop);
      }
    }, DELAY_MS);
    return () => clearTimeout(timer);
  }, [firstId]);
}
