/** Her choices for the Player in format 1. */
import * as z from 'zod/mini';

import type { Preferences } from '../../../types/player';
import { preferencesSlice } from '../../slices/preferencesSlice';

const FORMAT_1_REST_SECONDS = 10;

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
    // Waiting was the default, and was stored just like a choice. It counts as hers only if she
    // changed the rest length, which stood right under the switch, and left the switch off.
    waitAfterReps: !handsFree && kept.restSeconds !== FORMAT_1_REST_SECONDS,
  }))
);
