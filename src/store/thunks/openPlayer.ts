/** Joins a Player to the store. Apart from playing.ts, which is loaded at launch. */
import { planToResume } from './plans';
import { closeSession } from './playing';
import { createPlayer, type Player } from '../../services/player/player';
import { isNight, sessionOf } from '../../services/player/session';
import { checkpointSaved } from '../slices/checkpointSlice';
import { preferencesChanged } from '../slices/preferencesSlice';
import type { AppThunk } from '../types';

/** Null when there is no session that she may resume. It changes nothing until it is attached. */
export const openPlayer = (): AppThunk<Player | null> => (dispatch, getState, device) => {
  const { checkpoint } = getState();
  const plan = dispatch(planToResume());
  if (!checkpoint || plan.refused) {
    return null;
  }
  return createPlayer(checkpoint, plan, device, {
    settings: getState,
    save: (saved) => dispatch(checkpointSaved(saved)),
    close(outcome) {
      const last = getState().checkpoint;
      if (last?.sessionId !== checkpoint.sessionId) {
        return;
      }
      if (isNight(plan) && sessionOf(last, outcome)) {
        dispatch(preferencesChanged({ finishWaiting: last.sessionId }));
      }
      dispatch(closeSession(outcome));
    },
  });
};
