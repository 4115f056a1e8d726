/** Deletions that an account has not been told about yet. */
import { createSlice } from '@reduxjs/toolkit';

export const deletionsSlice = createSlice({
  name: 'deletions',
  initialState: [],
  reducers: {},
});
