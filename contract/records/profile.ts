/** Her answers and left-out movements. A new field must be optional. */
import * as z from 'zod/mini';

import { AREAS, FOCUSES, LENGTHS, PLACES } from '../values';
import { areas, editSchema, instant, reference, stampsSchema } from './fields';

/** Leaves room for the catalog to grow. */
const MAX_LEFT_OUT = 500;

export const answersSchema = z.object({
  focus: z.enum(FOCUSES),
  areas,
  preferredMinutes: z.literal(LENGTHS),
  noFloor: z.boolean(),
  /** Her usual place. It refines `noFloor`, and counts only while that is on. */
  place: z.optional(z.enum(PLACES)),
});

export const profileSchema = z.object({
  ...editSchema.shape,
  ...answersSchema.shape,
  createdAt: instant,
  /** Ids of movements that she never wants suggested. */
  leftOut: z.array(reference).check(z.maxLength(MAX_LEFT_OUT)),
  /** Suggestions learn nothing from sessions that started before this. */
  learningResetAt: z.optional(instant),
  stamps: stampsSchema,
});

export type ProfileEdit = z.infer<typeof profileSchema>;

/** What she gets by skipping onboarding. */
export const DEFAULT_ANSWERS: z.infer<typeof answersSchema> = {
  focus: 'move_freely',
  areas: [...AREAS],
  preferredMinutes: 10,
  noFloor: false,
};

export const PROFILE_FIELDS = {
  defaults: { ...DEFAULT_ANSWERS, leftOut: [] },
  sets: ['leftOut'],
};
