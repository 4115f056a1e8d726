/** Her posture check-ins, newest first. They are never synced. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PostureCheckin } from '../../types/posture';

export const checkinsSlice = createSlice({
  name: 'checkins',
  initialState: [] as PostureCheckin[],
  reducers: {
    checkinAdded(checkins, { payload }: PayloadAction<PostureCheckin>) {
      checkins.unshift(payload);
      checkins.sort((a, b) => Date.parse(b.takenAt) - Date.parse(a.takenAt));
    },
    checkinRemoved: (checkins, { payload: id }: PayloadAction<string>) =>
      checkins.filter((checkin) => checkin.id !== id),
  },
});

export const { checkinAdded, checkinRemoved } = checkinsSlice.actions;
