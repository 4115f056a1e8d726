/** Leaves the Player when its session closes, and guards it against Back and a reminder's tap. */
import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { usePlayer, usePlayerValue } from './usePlayer';
import { selectSession } from '../../store/selectors/sessions';
import { useDevice } from '../device/useDevice';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useSystemBack } from '../navigation/useSystemBack';
import { useAppSelector, useAppStore } from '../store/useStore';

/** What Android's back button and the iOS edge swipe dispatch. */
const BACK_ACTIONS = ['GO_BACK', 'POP'];

/** iOS can deliver the tap on a reminder this long after it has opened the app. */
const LATE_TAP_MS = 5000;

/** A session that ended in bed leaves the Player on screen, to fade out. */
export function usePlayerExit(): { endedInBed: boolean } {
  const { clock } = useDevice();
  const { sessionId, send } = usePlayer();
  const navigation = useAppNavigation();
  const store = useAppStore();
  const focused = useIsFocused();
  const open = useAppSelector((state) => state.checkpoint?.sessionId === sessionId);
  const endedInBed = useAppSelector(
    (state) => state.preferences.finishWaiting === sessionId
  );
  const paused = usePlayerValue((state) => state.paused);

  const openedOrResumedAt = useRef(0);
  useEffect(() => {
    if (!paused || openedOrResumedAt.current === 0) {
      openedOrResumedAt.current = clock.monotonic();
    }
  }, [clock, paused]);

  usePreventRemove(open, ({ data: { action } }) => {
    if (BACK_ACTIONS.includes(action.type)) {
      send('askToEnd');
    } else if (clock.monotonic() - openedOrResumedAt.current > LATE_TAP_MS) {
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
    if (open || endedInBed || !focused) {
      return;
    }
    if (store.getState().checkpoint) {
      navigation.replace('Player');
    } else if (selectSession(store.getState(), sessionId)) {
      navigation.replace('Finish', { sessionId });
    } else {
      navigation.goBack();
    }
  }, [endedInBed, focused, navigation, open, sessionId, store]);

  return { endedInBed };
}
