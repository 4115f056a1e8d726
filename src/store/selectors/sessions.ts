/** Questions about her history. */
import { createSelector } from '@reduxjs/toolkit';

import { entriesByDate } from '../../services/history/byDate';
import { streakOn, weeklyMinutes, weekMarks } from '../../services/history/days';
import { findSession, sessionsBetween } from '../../services/history/sessions';
import type { LocalDay, Session } from '../../types/records';
import type { RootState } from '../types';

const CHART_WEEKS = 6;

/** Newest first. */
export const selectSessions = (state: RootState): Session[] => state.sessions;
const givenDay = (_state: RootState, day: LocalDay): LocalDay => day;
const givenId = (_state: RootState, id: string): string => id;

export const selectSession = createSelector([selectSessions, givenId], findSession);

export const selectHistoryEntries = createSelector([selectSessions], entriesByDate);

export const selectSessionsOfDay = createSelector(
  [selectSessions, givenDay],
  (history, day) => sessionsBetween(history, day, day)
);

export const selectStreak = createSelector([selectSessions, givenDay], streakOn);

export const selectWeekMarks = createSelector([selectSessions, givenDay], weekMarks);

export const selectWeeklyMinutes = createSelector(
  [selectSessions, givenDay],
  (history, weekStart) => weeklyMinutes(history, weekStart, CHART_WEEKS)
);

export const selectLastFeeling = createSelector(
  [selectSessions],
  (history) => history.find(({ feeling }) => feeling !== null)?.feeling ?? null
);
