/** Today's suggested routine, kept so that it stays all day and across restarts. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod/mini';

import { originSchema } from '../../../contract/records/session';
import { AREAS, FOCUSES, PLACES } from '../../../contract/values';
import { sourceItemSchema } from '../../types/plan';

const areas = z.array(z.enum(AREAS));
const source = { sourceId: z.nullable(z.string()), cover: z.optional(z.string()) };

const offerSchema = z.object({
  ...source,
  routine: z.object({
    id: z.string(),
    title: z.string(),
    kind: originSchema.shape.kind,
    areas,
    needsFloor: z.boolean(),
    premium: z.boolean(),
    ownerId: z.nullable(z.string()),
    updatedAt: z.string(),
    items: z.array(
      z.extend(sourceItemSchema, { routineId: z.string(), position: z.number() })
    ),
  }),
  place: z.enum(PLACES),
  /** What it was made for. The first two are JSON, only ever compared. */
  basis: z.object({
    answers: z.string(),
    concerns: z.string(),
    sessionsDone: z.number(),
    restSeconds: z.number(),
    level: z.number(),
  }),
});

/** One that cannot be read is made again. */
export const suggestionSchema = z.extend(offerSchema, {
  day: z.iso.date(),
  justToday: z.partial(
    z.object({
      focus: z.enum(FOCUSES),
      minutes: z.number(),
      areas,
      place: z.enum(PLACES),
    })
  ),
  /** What she had before she changed anything just for today. */
  usual: z.nullable(offerSchema),
  /** What "Try another" has set aside, the first one first. */
  passedOver: z.array(offerSchema),
  /** Her earlier suggestions of the last fortnight, newest first. */
  given: z.array(
    z.object({
      ...source,
      day: z.iso.date(),
      title: z.string(),
      movementIds: z.array(z.string()),
    })
  ),
});

export type Offer = z.infer<typeof offerSchema>;
export type KeptSuggestion = z.infer<typeof suggestionSchema>;

export const suggestionSlice = createSlice({
  name: 'suggestion',
  initialState: null as KeptSuggestion | null,
  reducers: {
    suggestionMade: (_previous, { payload }: PayloadAction<KeptSuggestion>) => payload,
  },
});

export const { suggestionMade } = suggestionSlice.actions;
