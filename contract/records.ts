/** Records as they travel. Other fields are dropped, so nothing else can be stored. */
import * as z from 'zod/mini';

import { visibleLength } from './text';
import {
  AREAS,
  FOCUSES,
  LENGTHS,
  MAX_NOTE_LENGTH,
  MAX_ROUTINE_ITEMS,
  MAX_TITLE_LENGTH,
  SIDES,
  TARGET_LIMITS,
} from './values';

/** Outer spaces do not count as characters, so they need a bound of their own. */
const MAX_CODE_UNITS = 5000;
/** Leaves room for the catalog to grow. */
const MAX_LEFT_OUT = 500;

const typedText = (min: number, max: number): z.ZodMiniString<string> =>
  z.string().check(
    z.maxLength(MAX_CODE_UNITS, { abort: true }),
    z.refine((text) => {
      const length = visibleLength(text);
      return length >= min && length <= max;
    }, `must be ${min} to ${max} characters`)
  );

const id = z.guid().check(z.toLowerCase());
/** The id of something that the server does not keep, such as a movement. */
const reference = z.string().check(z.minLength(1), z.maxLength(64));
const instant = z.iso.datetime().check(z.maxLength(30));
const count = z.int().check(z.nonnegative());
const areas = z.array(z.enum(AREAS)).check(z.minLength(1), z.maxLength(AREAS.length));

const edit = { id, editCount: count, updatedAt: instant };

export const markerSchema = z.object({ id, deleted: z.literal(true) });

export const profileSchema = z.object({
  ...edit,
  createdAt: instant,
  focus: z.enum(FOCUSES),
  areas,
  preferredMinutes: z.literal(LENGTHS),
  noFloor: z.boolean(),
  leftOut: z.array(reference).check(z.maxLength(MAX_LEFT_OUT)),
});

const itemSchema = z
  .object({
    id: reference,
    routineId: reference,
    movementId: reference,
    position: count,
    targetType: z.enum(['seconds', 'reps']),
    target: z.int(),
    side: z.enum(SIDES),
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
  ...edit,
  createdAt: instant,
  title: typedText(1, MAX_TITLE_LENGTH),
  areas,
  needsFloor: z.boolean(),
  items: z.array(itemSchema).check(z.minLength(1), z.maxLength(MAX_ROUTINE_ITEMS)),
});

export const sessionSchema = z.object({
  ...edit,
  routineId: reference,
  routineTitle: typedText(1, MAX_TITLE_LENGTH),
  // Not compared with each other: her clock may have been set back in between.
  startedAt: instant,
  endedAt: instant,
  localDay: z.iso.date(),
  activeSeconds: count,
  itemsCompleted: count,
  itemsTotal: count,
  status: z.enum(['completed', 'ended_early']),
  feeling: z.nullable(z.literal([1, 2, 3, 4, 5])),
  note: z.nullable(typedText(0, MAX_NOTE_LENGTH)),
});

export type ProfileEdit = z.infer<typeof profileSchema>;
export type RoutineEdit = z.infer<typeof routineSchema>;
export type SessionEdit = z.infer<typeof sessionSchema>;
