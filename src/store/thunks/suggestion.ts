/** Keeps today's suggestion in step with the day, her profile and her wishes. */
import { withDefaults } from '../../services/profile/answers';
import { suggest } from '../../services/suggestion/suggest';
import { selectLimits, selectPlan } from '../selectors/plans';
import { suggestionMade, type KeptSuggestion } from '../slices/suggestionSlice';
import type { AppThunk, RootState } from '../types';

type Occasion = Pick<KeptSuggestion, 'day' | 'premium'>;

/** Leaving a movement out is no part of it: the plan replaces just that item. */
const versionOf = ({ profile, care }: RootState): string =>
  JSON.stringify([profile && withDefaults(profile), care.concerns]);

const makeSuggestion =
  ({ day, premium }: Occasion, attempt: number): AppThunk =>
  (dispatch, getState) => {
    const { profile, preferences } = getState();
    if (profile) {
      const { restSeconds } = preferences;
      dispatch(
        suggestionMade({
          ...suggest({
            answers: profile,
            limits: selectLimits(getState()),
            day,
            premium,
            restSeconds,
            attempt,
          }),
          day,
          premium,
          attempt,
          profileVersion: versionOf(getState()),
        })
      );
    }
  };

/** Makes a new one on a new day, for a changed profile, and when premium has ended. */
export const refreshSuggestion =
  (now: Occasion): AppThunk =>
  (dispatch, getState) => {
    const { profile, suggestion } = getState();
    const isFresh =
      profile &&
      suggestion?.day === now.day &&
      suggestion.profileVersion === versionOf(getState()) &&
      selectPlan(getState(), { routineId: suggestion.routine.id }, now.premium)
        .refused !== 'locked';
    if (!isFresh) {
      dispatch(makeSuggestion(now, 0));
    }
  };

export const tryAnother = (): AppThunk => (dispatch, getState) => {
  const { suggestion } = getState();
  if (suggestion) {
    dispatch(makeSuggestion(suggestion, suggestion.attempt + 1));
  }
};
