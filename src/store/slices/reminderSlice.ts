/** Her reminder. Null until she first sets one. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Reminder } from '../../types/reminder';

export const reminderSlice = createSlice({
  name: 'reminder',
  initialState: null as Reminder | null,
  reducers: {
    reminderSet: (_previous, { payload }: PayloadAction<Reminder>) => payload,
    schedulingEnded(reminder, { payload }: PayloadAction<{ failed: boolean }>) {
      if (reminder) {
        reminder.schedulingFailed = payload.failed;
      }
    },
  },
});

export const { reminderSet, schedulingEnded } = reminderSlice.actions;
