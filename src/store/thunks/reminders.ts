/** Keeps the phone's pending notifications in step with her reminder. */
import { v4 as uuid } from 'uuid';

import { planReminders } from '../../services/reminders/plan';
import type { ReminderChoices } from '../../types/reminder';
import { selectReminder } from '../selectors/reminder';
import { reminderSet } from '../slices/reminderSlice';
import type { AppThunk } from '../types';

/** Resolves with false when the phone would not schedule them. Her choices are kept either way. */
export const changeReminder =
  (changes: Partial<ReminderChoices>): AppThunk<Promise<boolean>> =>
  (dispatch, getState, { clock, notifications }) => {
    const reminder = { id: uuid(), ...selectReminder(getState()), ...changes };
    const planned = planReminders(reminder, clock);
    dispatch(reminderSet({ ...reminder, notificationIds: planned.map(({ id }) => id) }));
    return notifications.replaceAll(planned).then(
      () => true,
      () => false
    );
  };

/** Plans afresh from today, in the time zone that she is in now. */
export const topUpReminders = (): AppThunk => (dispatch, getState) => {
  if (getState().reminder) {
    void dispatch(changeReminder({}));
  }
};
