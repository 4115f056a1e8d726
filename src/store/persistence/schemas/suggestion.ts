/** Today's suggestion, as stored. One that cannot be read is made again. */
import * as z from 'zod/mini';

import { originSchema } from '../../../../contract/records/session';
import { AREAS, PLACES } from '../../../../contract/values';
import { sourceItemSchema } from '../../../types/plan';

const areas = z.array(z.enum(AREAS));
const source = { sourceId: z.nullable(z.string()), cover: z.optional(z.string()) };

const offer = z.object({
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
  basis: z.object({
    answers: z.string(),
    concerns: z.string(),
    sessionsDone: z.number(),
    restSeconds: z.number(),
    level: z.number(),
  }),
});

export const suggestionSchema = z.extend(offer, {
  day: z.iso.date(),
  justToday: z.partial(z.object({ minutes: z.number(), areas, place: z.enum(PLACES) })),
  usual: z.nullable(offer),
  passedOver: z.array(offer),
  given: z.array(
    z.object({
      ...source,
      day: z.iso.date(),
      title: z.string(),
      movementIds: z.array(z.string()),
    })
  ),
});
