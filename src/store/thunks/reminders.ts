/** Keeps the phone's pending notifications in step with her reminder. */
import { v4 as uuid } from 'uuid';

import { planReminders } from '../../services/reminders/plan';
import { timestamp } from '../../services/time/clock';
import type { Reminder, ReminderChoices } from '../../types/reminder';
import { selectReminder, selectReminderSchedule } from '../selectors/reminder';
import { reminderSet, schedulingEnded } from '../slices/reminderSlice';
import type { AppThunk } from '../types';

/** Her choices are kept even when the phone will not schedule them. */
const schedule =
  (changes: Partial<Reminder>): AppThunk<Promise<void>> =>
  async (dispatch, getState, { clock, notifications }) => {
    const planned = planReminders(
      { ...selectReminderSchedule(getState()), ...changes },
      clock
    );
    const notificationIds = planned.map(({ id }) => id);
    dispatch(
      reminderSet({
        id: uuid(),
        ...selectReminder(getState()),
        ...changes,
        notificationIds,
      })
    );
    const failed = await notifications.replaceAll(planned).then(
      () => false,
      () => true
    );
    dispatch(schedulingEnded({ failed }));
  };

export const changeReminder =
  (changes: Partial<ReminderChoices>): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { clock, permissions }) => {
    // A refusal leaves the switch on, so that allowing them in system settings is all it takes.
    if (changes.enabled) {
      await permissions.request('notifications');
    }
    await dispatch(schedule({ ...changes, changedAt: timestamp(clock) }));
  };

/** Plans afresh from today, in the time zone that she is in now. */
export const topUpReminders =
  (): AppThunk =>
  (dispatch, getState, { notifications, crashReports }) => {
    if (getState().reminder) {
      void dispatch(schedule({}));
    } else {
      // Some may be left from data that was deleted, damaged or set aside.
      notifications.replaceAll([]).catch(crashReports.report);
    }
  };
