/** Gives the Player's parts the running session. */
import {
  createContext,
  startTransition,
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';

import { wordsFor } from '../../catalog/movements';
import { currentPhase } from '../../services/player/display';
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

/**
 * The state changes on every tick, and a part renders only when what it reads has changed.
 * A gap redraws the whole screen, so it renders as a transition, in short slices, which
 * `useSyncExternalStore` cannot do. `read` must depend on the state alone.
 */
export function usePlayerValue<Value>(read: (state: PlayerState) => Value): Value {
  const { state } = usePlayer();
  const [value, setValue] = useState(() => read(state.get()));
  const latest = useRef(value);

  const update = useEffectEvent(() => {
    const next = read(state.get());
    if (next === latest.current) {
      return;
    }
    latest.current = next;
    if (currentPhase(state.get()) === 'gap') {
      startTransition(() => setValue(next));
    } else {
      // The moving figure would keep interrupting a transition.
      setValue(next);
    }
  });

  useEffect(() => {
    update();
    return state.subscribe(() => update());
  }, [state]);
  return value;
}

export function useTurnWords(): MovementWords {
  const { movement, side } = usePlayerValue(turnOf);
  return useMemo(() => wordsFor(movement.id, side ?? undefined), [movement, side]);
}
