/** Gives the Player's parts the running session. */
import { createContext, useContext } from 'react';

import { type MachineState } from '../../services/player/machine';
import type { Player } from '../../services/player/player';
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
export const usePlayerValue = <Value>(read: (state: MachineState) => Value): Value =>
  useSignalInTransition(usePlayer().state, read);
