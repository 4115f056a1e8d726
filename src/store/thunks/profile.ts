/** Saves her onboarding answers. */
import { v4 as uuid } from 'uuid';

import { type DraftAnswers, withDefaults } from '../../services/profile/answers';
import { timestamp } from '../../services/time/clock';
import { answersSaved } from '../slices/profileSlice';
import type { AppThunk } from '../types';

export const saveAnswers =
  (draft: DraftAnswers): AppThunk =>
  (dispatch, getState, { clock }) => {
    const answers = withDefaults(draft);
    const { profile } = getState();
    // Saving the same answers would needlessly replace today's routine.
    if (!profile || JSON.stringify(answers) !== JSON.stringify(withDefaults(profile))) {
      dispatch(answersSaved({ answers, newId: uuid(), at: timestamp(clock) }));
    }
  };
