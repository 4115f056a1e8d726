/** Opens a session. */
import { v4 as uuid } from 'uuid';

import { closeSession } from './playing';
import { openCheckpoint } from '../../services/player/checkpoint';
import type { Plan } from '../../types/plan';
import { checkpointOpened } from '../slices/checkpointSlice';
import type { AppThunk } from '../types';

/** A session that is still open is closed first, as "End" would. */
export const startSession =
  (plan: Plan): AppThunk =>
  (dispatch, getState, { clock }) => {
    dispatch(closeSession('ended_early'));
    const { restSeconds } = getState().preferences;
    dispatch(checkpointOpened(openCheckpoint(uuid(), plan, restSeconds, clock)));
  };
