/** Records from her account that need a newer version of the app. Only sync changes them. */
import { createSlice } from '@reduxjs/toolkit';

import type { Parked } from '../../services/sync/library';

export const parkedSlice = createSlice({
  name: 'parked',
  initialState: [] as Parked[],
  reducers: {},
});
