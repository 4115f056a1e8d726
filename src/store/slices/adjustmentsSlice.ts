/** Her changes to built-in routines and suggested movements. */
import { createSlice } from '@reduxjs/toolkit';

export const adjustmentsSlice = createSlice({
  name: 'adjustments',
  initialState: {},
  reducers: {},
});
