/** Names of photos that may be on the phone without a check-in. No other photo is ever swept. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const strayPhotosSlice = createSlice({
  name: 'strayPhotos',
  initialState: [] as string[],
  reducers: {
    straysNoted: (names, { payload }: PayloadAction<string[]>) => [...names, ...payload],
    straysSettled: (names, { payload }: PayloadAction<string[]>) =>
      names.filter((name) => !payload.includes(name)),
  },
});

export const { straysNoted, straysSettled } = strayPhotosSlice.actions;
