/** Lets a thunk wait until what it has dispatched is in storage. */
import { createAction, type Middleware } from '@reduxjs/toolkit';

import type { AppThunk } from '../types';

/** Resolves with whether the state is now in storage. It never rejects. */
export type Save = () => Promise<boolean>;

const saveAsked = createAction<(saved: Promise<boolean>) => void>('storage/saveAsked');

/** After a false, the change stays in memory and the write is tried again by itself. */
export const saveNow = (): AppThunk<Promise<boolean>> => (dispatch) =>
  new Promise((resolve) => dispatch(saveAsked(resolve)));

export const answerSaveNow =
  (save: Save): Middleware =>
  () =>
  (next) =>
  (action) =>
    saveAsked.match(action) ? action.payload(save()) : next(action);
