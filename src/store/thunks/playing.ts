/** Closes and rates the session being played. Loaded at launch, so it stays light. */
import { isAbandoned, sessionOf } from '../../services/player/session';
import { timestamp } from '../../services/time/clock';
import type { Outcome } from '../../types/player';
import type { Session } from '../../types/records';
import { editMarks } from '../edits';
import { saveNow } from '../persistence/saveNow';
import { selectSession } from '../selectors/sessions';
import { checkpointCleared } from '../slices/checkpointSlice';
import { sessionRated, sessionStored } from '../slices/sessionsSlice';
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
          ...session,
          id: checkpoint.sessionId,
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

export const rateSession =
  (id: string, changes: Partial<Pick<Session, 'feeling' | 'note'>>): AppThunk =>
  (dispatch, getState, { clock }) => {
    const session = selectSession(getState(), id);
    if (session) {
      const { feeling, note } = session;
      dispatch(sessionRated({ id, feeling, note, ...changes, at: timestamp(clock) }));
    }
  };

/** Stores her note at once, as the app may be about to close. */
export const keepNote =
  (id: string, typed: string): AppThunk =>
  (dispatch, getState) => {
    const note = typed.trim() || null;
    if (note !== selectSession(getState(), id)?.note) {
      dispatch(rateSession(id, { note }));
      void dispatch(saveNow());
    }
  };
