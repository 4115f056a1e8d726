/** Her reminder. */
import { createSlice } from '@reduxjs/toolkit';

export const reminderSlice = createSlice({
  name: 'reminder',
  initialState: {},
  reducers: {},
});
