/** A routine that she has built. A new field must be optional. */
import * as z from 'zod/mini';

import { MAX_ROUTINE_ITEMS, MAX_TITLE_LENGTH, TARGET_LIMITS } from '../values';
import {
  areas,
  count,
  editSchema,
  instant,
  movementTargetSchema,
  reference,
  typedText,
  versionsSchema,
} from './fields';

export const routineItemSchema = z
  .object({
    ...movementTargetSchema.shape,
    id: reference,
    routineId: reference,
    position: count,
  })
  .check(
    z.refine(
      ({ targetType, target }) => {
        const { min, max, step } = TARGET_LIMITS[targetType];
        return target >= min && target <= max && target % step === 0;
      },
      { path: ['target'], error: 'is outside the limits or steps of its type' }
    )
  );

export const routineSchema = z.object({
  ...editSchema.shape,
  createdAt: instant,
  title: typedText(1, MAX_TITLE_LENGTH),
  areas,
  needsFloor: z.boolean(),
  items: z.array(routineItemSchema).check(z.minLength(1), z.maxLength(MAX_ROUTINE_ITEMS)),
  versions: versionsSchema,
  /** The routine that this is a kept version of, after two phones changed it. */
  copyOf: z.optional(reference),
});

export type RoutineEdit = z.infer<typeof routineSchema>;
