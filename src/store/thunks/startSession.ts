/** Opens a session of a routine. */
import { v4 as uuid } from 'uuid';

import { closeSession } from './playing';
import { openCheckpoint } from '../../services/player/checkpoint';
import type { PlayableRoutine } from '../../types/player';
import { checkpointOpened } from '../slices/checkpointSlice';
import type { AppThunk } from '../types';

/** A session that is still open is closed first, as "End" would. */
export const startSession =
  (routine: PlayableRoutine): AppThunk =>
  (dispatch, getState, { clock }) => {
    dispatch(closeSession('ended_early'));
    const { restSeconds } = getState().preferences;
    dispatch(checkpointOpened(openCheckpoint(uuid(), routine, restSeconds, clock)));
  };
