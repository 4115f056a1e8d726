/** The store's types. Thunks get the Device as their third argument. */
import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { rootReducer } from './rootReducer';
import type { Device } from '../types/device';

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Device, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Device,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
