/** Today's suggested routine. */
import { createSlice } from '@reduxjs/toolkit';

export const suggestionSlice = createSlice({
  name: 'suggestion',
  initialState: null,
  reducers: {},
});
