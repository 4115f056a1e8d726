/** Saves her answer on what to go easy on. */
import { saveAnswers } from './profile';
import { turnsNoFloorOn } from '../../services/care/question';
import { timestamp } from '../../services/time/clock';
import type { Concern } from '../../types/care';
import { careAnswered } from '../slices/careSlice';
import type { AppThunk } from '../types';

export const answerCare =
  (concerns: Concern[]): AppThunk =>
  (dispatch, getState, { clock }) => {
    const { care, profile } = getState();
    dispatch(careAnswered({ concerns, at: timestamp(clock) }));
    if (profile && turnsNoFloorOn(care.concerns, concerns)) {
      dispatch(saveAnswers({ ...profile, noFloor: true }));
    }
  };
