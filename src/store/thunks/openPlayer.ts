/** Joins a Player to the store. Apart from playing.ts, which is loaded at launch. */
import { planToResume } from './plans';
import { closeSession } from './playing';
import { createPlayer, type Player } from '../../services/player/player';
import { checkpointSaved } from '../slices/checkpointSlice';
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
      if (getState().checkpoint?.sessionId === checkpoint.sessionId) {
        dispatch(closeSession(outcome));
      }
    },
  });
};
