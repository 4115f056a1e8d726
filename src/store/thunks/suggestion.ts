/** Keeps today's suggestion in step with the day, her profile and her wishes. */
import { withItems } from '../../services/routine/facts';
import { staysDown } from '../../services/routine/positions';
import { areasMissed } from '../../services/suggestion/coverage';
import { withoutLeftOut } from '../../services/suggestion/leftOut';
import { suggest } from '../../services/suggestion/suggest';
import { timestamp } from '../../services/time/clock';
import type { Profile } from '../../types/records';
import { routineAdjusted } from '../slices/adjustmentsSlice';
import { leftOutChanged } from '../slices/profileSlice';
import { suggestionMade, type KeptSuggestion } from '../slices/suggestionSlice';
import type { AppThunk } from '../types';

type Occasion = Pick<KeptSuggestion, 'day' | 'premium'>;

/** Changes with every edit, here or on another phone, but not when it is merely synced. */
const versionOf = (profile: Profile): string =>
  `${profile.editCount} ${profile.updatedAt}`;

const makeSuggestion =
  ({ day, premium }: Occasion, attempt: number): AppThunk =>
  (dispatch, getState) => {
    const { profile, preferences } = getState();
    if (profile) {
      const { restSeconds } = preferences;
      dispatch(
        suggestionMade({
          ...suggest({ answers: profile, day, premium, restSeconds, attempt }),
          day,
          premium,
          attempt,
          profileVersion: versionOf(profile),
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
      suggestion.profileVersion === versionOf(profile) &&
      (now.premium || !suggestion.premium);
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

/** She may be looking at the suggestion, so all of it stays but what is now left out. */
const mendSuggestion = (): AppThunk => (dispatch, getState) => {
  const { profile, suggestion, adjustments } = getState();
  if (!profile || !suggestion) {
    return;
  }
  const { id, items } = suggestion.routine;
  const routine = withItems(suggestion.routine, withoutLeftOut(items, profile));
  const isWhole =
    routine.items.length === items.length &&
    staysDown(routine.items) &&
    areasMissed(routine.items, profile.areas).length === 0;
  if (!isWhole) {
    dispatch(makeSuggestion(suggestion, suggestion.attempt));
    return;
  }
  dispatch(
    suggestionMade({ ...suggestion, routine, profileVersion: versionOf(profile) })
  );
  const swapped = adjustments.routines[id];
  // A swap that only made way for leaving it out is now part of the suggestion itself.
  if (swapped?.some((item, at) => item.movementId !== routine.items[at].movementId)) {
    dispatch(routineAdjusted({ routineId: id, items: withoutLeftOut(swapped, profile) }));
  }
};

/** Leaves a movement out of today's suggestion and all later ones. */
export const leaveOut =
  (movementId: string): AppThunk =>
  (dispatch, getState, { clock }) => {
    const { profile } = getState();
    if (profile && !profile.leftOut.includes(movementId)) {
      const leftOut = [...profile.leftOut, movementId];
      dispatch(leftOutChanged({ leftOut, at: timestamp(clock) }));
      dispatch(mendSuggestion());
    }
  };

/** Today's suggestion goes back to what it would have been, unless she has swaps in it. */
export const bringBack =
  (movementId: string): AppThunk =>
  (dispatch, getState, { clock }) => {
    const { profile, suggestion, adjustments } = getState();
    if (profile?.leftOut.includes(movementId)) {
      const leftOut = profile.leftOut.filter((id) => id !== movementId);
      dispatch(leftOutChanged({ leftOut, at: timestamp(clock) }));
      dispatch(
        suggestion && !adjustments.routines[suggestion.routine.id]
          ? makeSuggestion(suggestion, suggestion.attempt)
          : mendSuggestion()
      );
    }
  };
