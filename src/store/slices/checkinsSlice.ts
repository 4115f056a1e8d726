/** Her posture check-ins. */
import { createSlice } from '@reduxjs/toolkit';

export const checkinsSlice = createSlice({
  name: 'checkins',
  initialState: {},
  reducers: {},
});
