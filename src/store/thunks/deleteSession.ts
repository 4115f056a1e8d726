/** Deletes a session as it is now: sync may have given it an owner while she was deciding. */
import { saveNow } from '../persistence/saveNow';
import { selectSession } from '../selectors/sessions';
import { sessionDeleted } from '../slices/sessionsSlice';
import type { AppThunk } from '../types';

export const deleteSession =
  (id: string): AppThunk =>
  (dispatch, getState) => {
    const session = selectSession(getState(), id);
    if (session) {
      dispatch(sessionDeleted(session));
      void dispatch(saveNow());
    }
  };
