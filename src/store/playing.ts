/** Opens and closes the session being played. */
import { v4 as uuid } from 'uuid';

import { isAbandoned, openCheckpoint, sessionOf } from '../services/player/session';
import { timestamp } from '../services/time/clock';
import type { Unsubscribe } from '../types/device';
import type { Outcome, PlayableRoutine } from '../types/player';
import { editMarks } from './edits';
import { saveNow } from './persistence/saveNow';
import { checkpointCleared, checkpointOpened } from './slices/checkpointSlice';
import { sessionStored } from './slices/sessionsSlice';
import type { AppThunk } from './types';

/** Moves the session to History, unless it ended too early to keep. */
export const closeSession =
  (outcome: Outcome): AppThunk =>
  (dispatch, getState, { clock }) => {
    const { checkpoint, account } = getState();
    if (!checkpoint) {
      return;
    }
    const session = sessionOf(checkpoint, outcome);
    if (session) {
      dispatch(
        sessionStored({
          ...session,
          id: checkpoint.sessionId,
          ownerId: account.id,
          ...editMarks(null, timestamp(clock)),
        })
      );
    }
    dispatch(checkpointCleared());
    void dispatch(saveNow());
  };

/** A session that is still open is closed first, as "End" would. */
export const startSession =
  (routine: PlayableRoutine): AppThunk =>
  (dispatch, getState, { clock }) => {
    dispatch(closeSession('ended_early'));
    const { restSeconds } = getState().preferences;
    dispatch(checkpointOpened(openCheckpoint(uuid(), routine, restSeconds, clock)));
  };

export const closeIfAbandoned =
  (): AppThunk =>
  (dispatch, getState, { clock }) => {
    const { checkpoint } = getState();
    if (checkpoint && isAbandoned(checkpoint, clock.now())) {
      dispatch(closeSession('ended_early'));
    }
  };

/** Closes a session that she left three hours ago: now, and whenever she returns. */
export const watchBreaks =
  (): AppThunk<Unsubscribe> =>
  (dispatch, _getState, { appActive }) => {
    dispatch(closeIfAbandoned());
    return appActive.subscribe(() => {
      if (appActive.get()) {
        dispatch(closeIfAbandoned());
      }
    });
  };
