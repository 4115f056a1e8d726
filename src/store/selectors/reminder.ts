/** Her reminder, and what decides when it is due. */
import { createSelector } from '@reduxjs/toolkit';

import { selectSessions } from './sessions';
import { NO_REMINDER, type ReminderSchedule } from '../../services/reminders/plan';
import type { ReminderChoices } from '../../types/reminder';
import type { RootState } from '../types';

/** Before she has one, the choices that a first one starts from. */
export const selectReminder = (state: RootState): ReminderChoices =>
  state.reminder ?? NO_REMINDER;

export const selectReminderSchedule = createSelector(
  [selectReminder, selectSessions],
  (reminder, newestFirst): ReminderSchedule => ({
    ...reminder,
    lastCompleted: newestFirst.find(({ status }) => status === 'completed'),
  })
);
