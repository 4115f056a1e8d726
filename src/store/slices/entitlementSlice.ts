/** The app store's last answer about her subscription. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Entitlement } from '../../types/billing';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: null as Entitlement | null,
  reducers: {
    entitlementChecked: (_previous, { payload }: PayloadAction<Entitlement>) => payload,
  },
});

export const { entitlementChecked } = entitlementSlice.actions;
