/** The session being played, as last saved. */
import { createSlice } from '@reduxjs/toolkit';

export const checkpointSlice = createSlice({
  name: 'checkpoint',
  initialState: null,
  reducers: {},
});
