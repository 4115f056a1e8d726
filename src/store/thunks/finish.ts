/** The Finish screen's answers, and the Finish that a session in bed puts off. */
import { firstCharacters } from '../../../contract/text';
import { MAX_NOTE_LENGTH } from '../../../contract/values';
import { timestamp } from '../../services/time/clock';
import type { Session } from '../../types/records';
import { saveNow } from '../persistence/saveNow';
import { selectSession } from '../selectors/sessions';
import { preferencesChanged } from '../slices/preferencesSlice';
import { sessionRated } from '../slices/sessionsSlice';
import type { AppThunk } from '../types';

/** The id of a session whose Finish screen has waited for this visit. It is given out once. */
export const takeWaitingFinish =
  (): AppThunk<string | undefined> => (dispatch, getState) => {
    const { preferences, checkpoint } = getState();
    if (!preferences.finishWaiting || checkpoint) {
      return undefined;
    }
    dispatch(preferencesChanged({ finishWaiting: null }));
    return selectSession(getState(), preferences.finishWaiting)?.id;
  };

export const rateSession =
  (id: string, changes: Partial<Pick<Session, 'feeling' | 'effort'>>): AppThunk =>
  (dispatch, _, { clock }) => {
    dispatch(sessionRated({ id, ...changes, at: timestamp(clock) }));
  };

/** Stores as much of her note as fits, and at once, as the app may be about to close. */
export const keepNote =
  (id: string, typed: string, visit: string): AppThunk =>
  (dispatch, getState, { clock }) => {
    const note = firstCharacters(typed, MAX_NOTE_LENGTH) || null;
    if (note !== selectSession(getState(), id)?.note) {
      dispatch(sessionRated({ id, note, visit, at: timestamp(clock) }));
      void dispatch(saveNow());
    }
  };
