/** Her choices for the Player. */
import { createSlice } from '@reduxjs/toolkit';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { restSeconds: 10 },
  reducers: {},
});
