/** Gives the Player's parts the running session. */
import { createContext, useContext, useMemo, useSyncExternalStore } from 'react';

import { wordsFor } from '../../catalog/movements';
import { type PlayerState, turnOf } from '../../services/player/machine';
import type { Player } from '../../services/player/player';
import type { MovementWords } from '../../types/movement';

export const PlayerContext = createContext<Player | null>(null);

export function usePlayer(): Player {
  const player = useContext(PlayerContext);
  if (!player) {
    throw new Error('usePlayer needs a PlayerContext above it');
  }
  return player;
}

/** The state changes on every tick. A part renders only when what it reads has changed. */
export function usePlayerValue<Value>(read: (state: PlayerState) => Value): Value {
  const { state } = usePlayer();
  return useSyncExternalStore(state.subscribe, () => read(state.get()));
}

export function useTurnWords(): MovementWords {
  const { movement, side } = usePlayerValue(turnOf);
  return useMemo(() => wordsFor(movement.id, side ?? undefined), [movement, side]);
}
