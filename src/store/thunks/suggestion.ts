/** Keeps today's suggestion in step with the day, her profile and her wishes. */
import isEmpty from 'lodash-es/isEmpty';
import isEqual from 'lodash-es/isEqual';

import { hasPremium } from './plans';
import {
  differences,
  type JustToday,
  usualChoices,
} from '../../services/suggestion/justToday';
import { timestamp } from '../../services/time/clock';
import {
  asShown,
  dueSuggestion,
  newSuggestion,
  type DayAndPremium,
  selectSuggestionPlace,
  selectWishes,
} from '../selectors/suggestion';
import { profileChanged } from '../slices/profileSlice';
import { type KeptSuggestion, suggestionMade } from '../slices/suggestionSlice';
import type { AppThunk, RootState } from '../types';

export const refreshSuggestion =
  (now: DayAndPremium): AppThunk =>
  (dispatch, getState) => {
    const due = dueSuggestion(getState(), now);
    if (due && due !== getState().suggestion) {
      dispatch(suggestionMade(due));
    }
  };

type Revision = (
  kept: KeptSuggestion,
  state: RootState,
  now: DayAndPremium & { time: string }
) => KeptSuggestion | null;

const revise =
  (revised: Revision): AppThunk =>
  (dispatch, getState, { clock }) => {
    const kept = getState().suggestion;
    if (!kept) {
      return;
    }
    const now = { day: kept.day, premium: dispatch(hasPremium()) };
    const next = revised(kept, getState(), { ...now, time: clock.localTime().time });
    if (next) {
      dispatch(suggestionMade(next));
      // One that she gets back may be from before her rests changed, or premium ended.
      dispatch(refreshSuggestion(now));
    }
  };

const unusual = (
  wanted: JustToday,
  ...[kept, { profile }, now]: Parameters<Revision>
): JustToday =>
  profile
    ? differences(wanted, usualChoices(profile, kept.basis.sessionsDone > 0), now.time)
    : {};

/** If she has moved this one to another place, the next is for there too. */
export const tryAnother = (): AppThunk =>
  revise((kept, state, now) => {
    const place = selectSuggestionPlace(state);
    const isMoved = place !== selectWishes(state)?.limits.place;
    return newSuggestion(state, now, {
      ...kept,
      justToday: isMoved
        ? unusual({ ...kept.justToday, place }, kept, state, now)
        : kept.justToday,
      passedOver: [...kept.passedOver, asShown(state, kept)],
    });
  });

export const backToFirst = (): AppThunk =>
  revise((kept) => ({ ...kept, ...kept.passedOver[0], passedOver: [] }));

/** With no changes, she gets back the routine that she had. */
export const changeJustToday = (wanted: JustToday): AppThunk =>
  revise((kept, state, now) => {
    const justToday = unusual(wanted, kept, state, now);
    const staysPut = !wanted.place || wanted.place === selectSuggestionPlace(state);
    if (staysPut && isEqual(justToday, kept.justToday)) {
      return null;
    }
    const changed = { ...kept, justToday, passedOver: [] };
    if (isEmpty(justToday) && kept.usual) {
      return { ...changed, ...kept.usual, usual: null };
    }
    const usual = isEmpty(kept.justToday) ? asShown(state, kept) : kept.usual;
    return newSuggestion(state, now, {
      ...changed,
      usual: isEmpty(justToday) ? null : usual,
    });
  });

/** The mark is part of her profile, so that her other phones forget too. */
export const resetLearning =
  (): AppThunk =>
  (dispatch, _getState, { clock }) => {
    const at = timestamp(clock);
    dispatch(profileChanged({ changes: { learningResetAt: at }, at }));
  };
