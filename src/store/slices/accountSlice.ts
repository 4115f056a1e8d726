/** Who is signed in, and how far sync has come. */
import { createSlice } from '@reduxjs/toolkit';

export const accountSlice = createSlice({
  name: 'account',
  initialState: { id: null as string | null },
  reducers: {},
});
