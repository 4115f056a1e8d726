/** Closes the session being played. Loaded at launch, so it stays light. */
import { isAbandoned, sessionOf } from '../../services/player/session';
import { timestamp } from '../../services/time/clock';
import type { Outcome } from '../../types/player';
import { editMarks } from '../edits';
import { saveNow } from '../persistence/saveNow';
import { checkpointCleared } from '../slices/checkpointSlice';
import { sessionStored } from '../slices/sessionsSlice';
import type { AppThunk } from '../types';

/** Moves the session to History, unless it ended too early to keep. */
export const closeSession =
  (outcome: Outcome): AppThunk =>
  (dispatch, getState, { clock }) => {
    const { checkpoint } = getState();
    if (!checkpoint) {
      return;
    }
    const session = sessionOf(checkpoint, outcome);
    if (session) {
      dispatch(
        sessionStored({
          id: checkpoint.sessionId,
          ...session,
          ...editMarks(null, timestamp(clock)),
        })
      );
    }
    dispatch(checkpointCleared());
    void dispatch(saveNow());
  };

/** After a break of three hours, a session is closed as "End" would. */
export const closeIfAbandoned =
  (): AppThunk =>
  (dispatch, getState, { clock }) => {
    const { checkpoint } = getState();
    if (checkpoint && isAbandoned(checkpoint, clock.now())) {
      dispatch(closeSession('ended_early'));
    }
  };
