/** Her onboarding answers and left-out movements. Null until onboarding is over. */
import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';

import { PROFILE_FIELDS, type ProfileEdit } from '../../../contract/records/profile';
import type { Answers, DateTime, Profile } from '../../types/records';
import { editFields } from '../edits';

const edited = (profile: Profile, changes: Partial<ProfileEdit>, at: DateTime): Profile =>
  editFields<Profile>(profile, changes, at, PROFILE_FIELDS);

const untouched = (id: string, at: DateTime): Profile => ({
  ...PROFILE_FIELDS.defaults,
  id,
  userId: null,
  createdAt: at,
  editCount: 0,
  updatedAt: at,
  syncedAt: null,
});

export const profileSlice = createSlice({
  name: 'profile',
  initialState: null as Profile | null,
  reducers: {
    /** `newId` is used only when she has no profile yet. */
    answersSaved: (
      profile,
      {
        payload: { answers, newId, at },
      }: PayloadAction<{ answers: Answers; newId: string; at: DateTime }>
    ) => edited(profile ? current(profile) : untouched(newId, at), answers, at),
    profileChanged: (
      profile,
      {
        payload: { changes, at },
      }: PayloadAction<{ changes: Partial<ProfileEdit>; at: DateTime }>
    ) => profile && edited(current(profile), changes, at),
  },
});

export const { answersSaved, profileChanged } = profileSlice.actions;
