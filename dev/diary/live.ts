/** Lives one woman's days through the real store, plan and Player, on a clock of its own. */
import noop from 'lodash-es/noop';

import type { DiaryRequest } from './request';
import { routineSeconds } from '../../src/services/player/timeline';
import { createSignal } from '../../src/services/signal';
import type { JustToday } from '../../src/services/suggestion/justToday';
import { SUGGESTED_ROUTINE_ID } from '../../src/services/suggestion/suggest';
import { createClock, timestamp } from '../../src/services/time/clock';
import { DAY, SECOND } from '../../src/services/time/units';
import { createAppStore } from '../../src/store';
import { entitlementChecked } from '../../src/store/slices/entitlementSlice';
import { preferencesChanged } from '../../src/store/slices/preferencesSlice';
import { sessionRated } from '../../src/store/slices/sessionsSlice';
import { answerCare } from '../../src/store/thunks/care';
import { openPlayer } from '../../src/store/thunks/openPlayer';
import { planFor } from '../../src/store/thunks/plans';
import { saveAnswers } from '../../src/store/thunks/profile';
import { startSession } from '../../src/store/thunks/startSession';
import { changeJustToday, refreshSuggestion } from '../../src/store/thunks/suggestion';
import type { RootState } from '../../src/store/types';
import type { Device } from '../../src/types/device';
import type { Plan } from '../../src/types/plan';
import type { LocalDay } from '../../src/types/records';

/** What a sweep can vary beyond the diary's input. */
export interface Life extends DiaryRequest {
  restSeconds?: number;
  /** She makes this change every day. */
  justToday?: JustToday;
}

export interface LivedDay {
  day: LocalDay;
  plan: Plan;
  /** The store as she pressed Start. */
  state: RootState;
}

export function liveDays(life: Life): LivedDay[] {
  const firstMorning = Date.parse(`${life.start}T09:00:00Z`);
  let now = firstMorning;
  const clock = createClock({
    now: () => now,
    monotonic: () => now,
    utcOffsetAt: () => 0,
  });
  const playerDevice: Partial<Device> = {
    clock,
    appActive: createSignal(true),
    screenReader: { on: createSignal(false), announce: noop },
    speech: { available: createSignal(false), speak: noop, stop: noop },
    chimes: { play: noop },
    haptics: { play: noop },
    keepAwake: noop,
  };
  const { dispatch, getState } = createAppStore(playerDevice as Device);

  const { care, place, effort, justToday } = life;
  const { restSeconds = getState().preferences.restSeconds } = life;
  const premium = life.premium ?? false;
  dispatch(preferencesChanged({ restSeconds }));
  // Before her profile, so that `noFloor` stays as given whatever her concerns.
  if (care) {
    dispatch(answerCare(care));
  }
  dispatch(
    saveAnswers({ ...life, noFloor: life.noFloor || !!place, place: place ?? undefined })
  );

  function play(plan: Plan): void {
    dispatch(startSession(plan));
    const player = dispatch(openPlayer())!;
    const detach = player.attach();
    now += Math.ceil(routineSeconds(plan.items, restSeconds)) * SECOND;
    // It catches up with the clock as it lets go, and so completes the session.
    detach();
    if (effort) {
      dispatch(sessionRated({ id: player.sessionId, effort, at: timestamp(clock) }));
    }
  }

  return Array.from({ length: life.days }, (_, index) => {
    now = firstMorning + index * DAY;
    const { day } = clock.localTime();
    dispatch(
      entitlementChecked({
        premium,
        plan: null,
        expiresAt: null,
        checkedAt: timestamp(clock),
      })
    );
    dispatch(refreshSuggestion({ day, premium }));
    if (justToday) {
      dispatch(changeJustToday(justToday));
    }
    const state = getState();
    const plan = dispatch(planFor({ routineId: SUGGESTED_ROUTINE_ID }));
    if (plan.refused) {
      throw new Error(`She was given nothing to play on ${day}: ${JSON.stringify(life)}`);
    }
    play(plan);
    // She comes back to Today, which offers her something more.
    dispatch(refreshSuggestion({ day, premium }));
    return { day, plan, state };
  });
}
