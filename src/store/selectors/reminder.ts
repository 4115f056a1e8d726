/** Her reminder, or the choices that a first one starts from. */
import { NO_REMINDER } from '../../services/reminders/plan';
import type { ReminderChoices } from '../../types/reminder';
import type { RootState } from '../types';

export const selectReminder = (state: RootState): ReminderChoices =>
  state.reminder ?? NO_REMINDER;
