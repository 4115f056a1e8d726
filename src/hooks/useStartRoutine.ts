/** What every "Start" button does. */
import { closeIfAbandoned, startSession } from '../store/playing';
import type { PlayableRoutine } from '../types/player';
import { useAppNavigation } from './useAppNavigation';
import { useAppStore } from './useStore';

export function useStartRoutine(): (routine: PlayableRoutine) => void {
  const navigation = useAppNavigation();
  const store = useAppStore();
  return (routine) => {
    // The first of two quick taps has already taken the focus away.
    if (!navigation.isFocused()) {
      return;
    }
    store.dispatch(closeIfAbandoned());
    if (!store.getState().checkpoint) {
      store.dispatch(startSession(routine));
    }
    navigation.navigate('Player');
  };
}
