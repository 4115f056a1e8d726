/** Saves her onboarding answers. */
import { v4 as uuid } from 'uuid';

import { type DraftAnswers, withDefaults } from '../../services/profile/answers';
import { timestamp } from '../../services/time/clock';
import { answersSaved } from '../slices/profileSlice';
import type { AppThunk } from '../types';

export const saveAnswers =
  (draft: DraftAnswers): AppThunk =>
  (dispatch, _getState, { clock }) => {
    dispatch(
      answersSaved({ answers: withDefaults(draft), newId: uuid(), at: timestamp(clock) })
    );
  };
