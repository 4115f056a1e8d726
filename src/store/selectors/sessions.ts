/** Questions about her history. */
import { createSelector } from '@reduxjs/toolkit';

import { entriesByDate } from '../../services/history/byDate';
import { streakOn, weeklyMinutes, weekMarks } from '../../services/history/days';
import {
  findNewest,
  findSession,
  listSessions,
  sessionsBetween,
  type History,
} from '../../services/history/pages';
import type { LocalDay } from '../../types/records';
import type { RootState } from '../types';

const CHART_WEEKS = 6;

const selectHistory = (state: RootState): History => state.sessions;
const givenDay = (_state: RootState, day: LocalDay): LocalDay => day;
const givenId = (_state: RootState, id: string): string => id;

export const selectSession = createSelector([selectHistory, givenId], findSession);

/** Newest first. */
export const selectSessions = createSelector([selectHistory], listSessions);

export const selectHistoryEntries = createSelector([selectSessions], entriesByDate);

export const selectSessionsOfDay = createSelector(
  [selectHistory, givenDay],
  (history, day) => sessionsBetween(history, day, day)
);

export const selectStreak = createSelector([selectHistory, givenDay], streakOn);

export const selectWeekMarks = createSelector([selectHistory, givenDay], weekMarks);

export const selectWeeklyMinutes = createSelector(
  [selectHistory, givenDay],
  (history, today) => weeklyMinutes(history, today, CHART_WEEKS)
);

export const selectLastFeeling = createSelector(
  [selectHistory],
  (history) => findNewest(history, ({ feeling }) => feeling !== null)?.feeling ?? null
);
