/** Every way out of the Player: ending, going back, being taken away, and finishing. */
import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { usePlayer } from './usePlayer';
import { selectSession } from '../../store/selectors/sessions';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useSystemBack } from '../navigation/useSystemBack';
import { useAppSelector, useAppStore } from '../store/useStore';

/** What Android's back button and the iOS edge swipe dispatch. */
const BACK_ACTIONS = ['GO_BACK', 'POP'];

export function useWaysOut(): void {
  const { sessionId, send } = usePlayer();
  const navigation = useAppNavigation();
  const store = useAppStore();
  const focused = useIsFocused();
  const open = useAppSelector((state) => state.checkpoint?.sessionId === sessionId);

  usePreventRemove(open, ({ data: { action } }) => {
    if (BACK_ACTIONS.includes(action.type)) {
      send('askToEnd');
    } else {
      send('pause');
      navigation.dispatch(action);
    }
  });

  useSystemBack(focused, () => send('askToEnd'));

  useEffect(() => {
    if (!focused) {
      send('pause');
    }
  }, [focused, send]);

  useEffect(() => {
    if (open || !focused) {
      return;
    }
    if (store.getState().checkpoint) {
      navigation.replace('Player');
    } else if (selectSession(store.getState(), sessionId)) {
      navigation.replace('Finish', { sessionId });
    } else {
      navigation.goBack();
    }
  }, [focused, navigation, open, sessionId, store]);
}
