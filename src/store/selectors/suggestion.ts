/** What the suggestion is made from, and the one that she should have now. */
import { createSelector } from '@reduxjs/toolkit';
import differenceBy from 'lodash-es/differenceBy';
import omit from 'lodash-es/omit';

import { selectLimits, selectPlan } from './plans';
import { selectSessions, selectSessionsOfDay } from './sessions';
import { learn } from '../../services/learning/learn';
import { isPlaceOffered, offeredPlace } from '../../services/plan/limits';
import { withItems } from '../../services/routine/facts';
import { usualChoices } from '../../services/suggestion/justToday';
import { asPast, isRemembered, recentRoutines } from '../../services/suggestion/recent';
import { suggest } from '../../services/suggestion/suggest';
import type { Wishes } from '../../services/suggestion/types';
import type { Concern } from '../../types/care';
import type { Place } from '../../types/movement';
import type { Answers, LocalDay, Profile } from '../../types/records';
import { answersSaved, profileSlice } from '../slices/profileSlice';
import type { KeptSuggestion, Offer } from '../slices/suggestionSlice';
import type { RootState } from '../types';

/** Both depend on the time, so they are handed in. */
export interface DayAndPremium {
  day: LocalDay;
  premium: boolean;
}

/** What one suggestion hands on to the next. */
type Memory = Pick<KeptSuggestion, 'justToday' | 'usual' | 'passedOver' | 'given'>;
type Onboarded = RootState & { profile: Profile };

const isOnboarded = (state: RootState): state is Onboarded => state.profile !== null;

export const selectLearnt = createSelector(
  [
    selectSessions,
    (_: RootState, day: LocalDay) => day,
    (state: RootState) => state.profile?.learningResetAt,
  ],
  learn
);

export const selectLastNoted = createSelector([selectSessions], (sessions) =>
  sessions.find(({ note }) => note !== null)
);

const basisOf = (state: Onboarded, day: LocalDay): KeptSuggestion['basis'] => ({
  answers: JSON.stringify(usualChoices(state.profile, false)),
  concerns: JSON.stringify([...state.care.concerns].sort()),
  sessionsDone: selectSessionsOfDay(state, day).filter(
    ({ status }) => status === 'completed'
  ).length,
  restSeconds: state.preferences.restSeconds,
  level: selectLearnt(state, day).level,
});

function wishesOf(
  state: Onboarded,
  { day, justToday, basis }: Pick<KeptSuggestion, 'day' | 'justToday' | 'basis'>
): Wishes {
  const limits = selectLimits(state);
  const { place, ...choices } = {
    ...usualChoices(state.profile, basis.sessionsDone > 0),
    ...justToday,
  };
  return {
    ...choices,
    restSeconds: basis.restSeconds,
    limits: { ...limits, place: offeredPlace(place, limits.concerns) },
    level: basis.level,
    rested: selectLearnt(state, day).rested.map(({ movementId }) => movementId),
    ownTargets: state.adjustments.movements,
  };
}

/** Those behind the kept suggestion. A new object each time, so compare it deeply. */
export const selectWishes = (state: RootState): Wishes | null =>
  state.suggestion && isOnboarded(state) ? wishesOf(state, state.suggestion) : null;

/** The place that the suggestion was made for, or that she has moved it to in its preview. */
export const selectSuggestionPlace = ({
  suggestion,
  adjustments,
}: RootState): Place | undefined =>
  suggestion
    ? (adjustments.routines[suggestion.routine.id]?.place ?? suggestion.place)
    : undefined;

/** The kept suggestion as she sees it, with her swaps and any place that she has moved it to. */
export function asShown(state: RootState, kept: KeptSuggestion): Offer {
  const { routine, sourceId, cover, basis } = kept;
  const plan = selectPlan(state, { routineId: routine.id }, true);
  const { items, place } = plan.refused ? { items: [], place: kept.place } : plan;
  return { routine: withItems(routine, items), sourceId, cover, place, basis };
}

/** A new suggestion. Null before onboarding. */
export function newSuggestion(
  state: RootState,
  now: DayAndPremium,
  memory: Memory
): KeptSuggestion | null {
  if (!isOnboarded(state)) {
    return null;
  }
  const { day } = now;
  const { justToday, passedOver, given } = memory;
  const basis = basisOf(state, day);
  const setAside = passedOver.map((other) => asPast(other, day)).reverse();
  const suggestion = suggest({
    ...now,
    wishes: wishesOf(state, { day, justToday, basis }),
    recent: recentRoutines([...setAside, ...given], selectSessions(state), day),
  });
  return { ...memory, ...suggestion, day, basis };
}

/** The same routine, with her swaps, brought back to her length. */
function refitted(
  state: Onboarded,
  now: DayAndPremium,
  kept: KeptSuggestion
): KeptSuggestion {
  const shown = asShown(state, kept);
  const { limits, rested, ...wishes } = wishesOf(state, kept);
  const swappedAway = state.adjustments.routines[kept.routine.id]?.swappedAway ?? [];
  const request = {
    ...now,
    wishes: {
      ...wishes,
      limits: { ...limits, place: shown.place },
      rested: [...rested, ...swappedAway],
    },
    recent: recentRoutines(kept.given, [], now.day),
  };
  const swappedIn = differenceBy(shown.routine.items, kept.routine.items, 'movementId');
  return { ...kept, ...suggest(request, { ...shown, swappedIn }) };
}

/**
 * The kept suggestion itself, for as long as it holds. Leaving a movement out does not renew it:
 * the plan replaces just that item.
 */
export function dueSuggestion(
  state: RootState,
  now: DayAndPremium
): KeptSuggestion | null {
  const kept = state.suggestion;
  const afresh = { justToday: {}, usual: null, passedOver: [], given: kept?.given ?? [] };
  if (!kept || !isOnboarded(state)) {
    return newSuggestion(state, now, afresh);
  }
  const { justToday, basis: before } = kept;
  const basis = basisOf(state, now.day);
  const renewed = (memory: Partial<Memory>): KeptSuggestion | null =>
    newSuggestion(state, now, { ...afresh, ...memory });
  const givenWithKept = (): Memory['given'] => {
    const past = asPast(asShown(state, kept), kept.day);
    // The short suggestion that follows a session is remembered only by its title and picture.
    // If she did it, her history has its movements.
    const entry =
      before.sessionsDone > 0 ? { ...past, sourceId: null, movementIds: [] } : past;
    return [entry, ...kept.given].filter(({ day }) => isRemembered(day, now.day));
  };

  if (kept.day !== now.day) {
    return renewed({ given: givenWithKept() });
  }
  if (basis.answers !== before.answers) {
    return renewed({});
  }
  if (basis.sessionsDone > before.sessionsDone) {
    return renewed({ justToday: omit(justToday, 'minutes'), given: givenWithKept() });
  }
  if (basis.sessionsDone < before.sessionsDone) {
    return renewed({ justToday, given: kept.given.filter(({ day }) => day !== now.day) });
  }
  if (
    basis.concerns !== before.concerns ||
    selectPlan(state, { routineId: kept.routine.id }, now.premium).refused
  ) {
    const keepsPlace = isPlaceOffered(justToday.place ?? 'anywhere', state.care.concerns);
    return renewed({ justToday: keepsPlace ? justToday : omit(justToday, 'place') });
  }
  return basis.restSeconds === before.restSeconds && basis.level === before.level
    ? kept
    : refitted(state, now, { ...kept, basis });
}

/** What `dueSuggestion` will give once she has saved these. */
export function suggestionAfterSaving(
  state: RootState,
  { answers, concerns }: { answers: Answers; concerns: Concern[] },
  now: DayAndPremium
): KeptSuggestion | null {
  const at = new Date(now.day).toISOString();
  return dueSuggestion(
    {
      ...state,
      profile: profileSlice.reducer(
        state.profile,
        answersSaved({ answers, newId: '', at })
      ),
      care: { ...state.care, concerns },
    },
    now
  );
}
