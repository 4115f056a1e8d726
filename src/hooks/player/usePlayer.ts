/** Gives the Player's parts the running session. */
import { createContext, useContext, useMemo } from 'react';

import { wordsFor } from '../../catalog/movements';
import { type PlayerState } from '../../services/player/machine';
import type { Player } from '../../services/player/player';
import { segmentOf } from '../../services/player/progress';
import type { MovementWords } from '../../types/movement';
import { useSignalInTransition } from '../device/useSignalInTransition';

export const PlayerContext = createContext<Player | null>(null);

export function usePlayer(): Player {
  const player = useContext(PlayerContext);
  if (!player) {
    throw new Error('usePlayer needs a PlayerContext above it');
  }
  return player;
}

/** A part renders only when what it reads has changed. `read` must depend on the state alone. */
export const usePlayerValue = <Value>(read: (state: PlayerState) => Value): Value =>
  useSignalInTransition(usePlayer().state, read);

export function useSegmentWords(): MovementWords {
  const { movement, side } = usePlayerValue(segmentOf);
  return useMemo(
    () => wordsFor(movement.id, { side: side ?? undefined }),
    [movement, side]
  );
}
