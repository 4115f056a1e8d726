/** What every "Start" button does. */
import { closeIfAbandoned } from '../../store/thunks/playing';
import { startSession } from '../../store/thunks/startSession';
import type { PlayableRoutine } from '../../types/player';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useAppStore } from '../store/useStore';

export function useStartRoutine(): (routine: PlayableRoutine) => void {
  const navigation = useAppNavigation();
  const store = useAppStore();
  return (routine) => {
    // The first of two quick taps has already taken the focus away.
    if (!navigation.isFocused()) {
      return;
    }
    store.dispatch(closeIfAbandoned());
    const unfinished = store.getState().checkpoint !== null;
    if (!unfinished) {
      store.dispatch(startSession(routine));
    }
    // With a session unfinished, the Player opens on that one and asks which she wants.
    navigation.navigate('Player', unfinished ? { instead: routine } : undefined);
  };
}
