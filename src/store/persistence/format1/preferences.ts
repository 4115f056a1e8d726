/** Her choices for the Player in format 1. */
import * as z from 'zod/mini';

import type { Preferences } from '../../../types/player';
import { preferencesSlice } from '../../slices/preferencesSlice';

export const format1Preferences = z.pipe(
  z.object({
    sound: z.enum(['voice', 'chimes', 'silent']),
    handsFree: z.boolean(),
    restSeconds: z.number(),
    wellnessNoticeSeen: z.boolean(),
  }),
  z.transform(({ handsFree, ...kept }): Preferences => ({
    ...preferencesSlice.getInitialState(),
    ...kept,
    waitAfterReps: !handsFree,
  }))
);
