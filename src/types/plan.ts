/** What she may play: her limits, and the checked plan that every session starts from. */
import * as z from 'zod/mini';

import { CONCERNS, type Concern } from './care';
import { POSITIONS, type Place } from './movement';
import type { MovementTarget } from './records';
import { movementTargetSchema } from '../../contract/records/fields';
import { originSchema } from '../../contract/records/session';
import { PLACES } from '../../contract/values';

export interface Limits {
  place: Place;
  concerns: readonly Concern[];
  /** Movement ids. */
  leftOut: readonly string[];
  /** By movement id: whether she has chosen its gentler form, or its full one. */
  gentler: Readonly<Record<string, boolean>>;
}

/** Why a movement is outside her limits. */
const objection = z.enum([...CONCERNS, 'place', 'left_out']);
export type Objection = z.infer<typeof objection>;

/** An item of a routine, before her limits are applied. */
export const sourceItemSchema = z.extend(movementTargetSchema, {
  id: z.string(),
  /** The form that the routine asks for. Her concerns and her own choice come first. */
  gentler: z.optional(z.boolean()),
});
export type SourceItem = z.infer<typeof sourceItemSchema>;

const planItem = z.extend(sourceItemSchema, {
  gentler: z.boolean(),
  place: z.enum(PLACES),
  /** The position that it is done in here. */
  bodyPosition: z.enum(POSITIONS),
  /** Her concerns that it is adapted for. With any, it is always gentler. */
  cautions: z.array(z.enum(CONCERNS)),
  /** What speaks against it, where she has chosen to do it all the same. */
  objections: z.array(objection),
});
export type PlanItem = z.infer<typeof planItem>;

/** An item that may or may not have been through a plan. */
export type AnyItem = MovementTarget & Partial<PlanItem>;

const replacement = z.object({
  itemId: z.string(),
  /** Movement ids. `to` is null where nothing could take the item's place. */
  from: z.string(),
  to: z.nullable(z.string()),
  reason: objection,
});
export type Replacement = z.infer<typeof replacement>;

/** A plan as it is stored. It shows her concerns, so it never leaves the phone. */
export const storedPlanSchema = z.object({
  routineId: z.string(),
  title: z.string(),
  origin: originSchema,
  place: z.enum(PLACES),
  items: z.array(planItem),
  replacements: z.array(replacement),
  /** Ids of the movements that she swapped out. None comes back unless she picks it. */
  swappedAway: z.array(z.string()),
});
export type StoredPlan = z.infer<typeof storedPlanSchema>;

declare const checked: unique symbol;

/** Only `makePlan` makes one, so whatever takes a Plan knows that it keeps to her limits. */
export type Plan = StoredPlan & { readonly [checked]: true; refused?: undefined };

export interface Refusal {
  refused: 'locked' | 'empty' | 'gone';
}

export interface RoutineRef {
  routineId: string;
  /** The place that she was looking for when she opened it. */
  place?: Place;
}

/** Something that she can start: a routine of any kind, or a past session. */
export type PlanRef = RoutineRef | { sessionId: string };

export const itemChangeSchema = z.partial(
  z.pick(movementTargetSchema, { target: true, side: true })
);
export type ItemChange = z.infer<typeof itemChangeSchema>;

/** Her changes to one routine. They say nothing of why a movement was replaced. */
export const routineChangesSchema = z.partial(
  z.object({
    /** Its items with her swaps. */
    items: z.array(sourceItemSchema),
    place: z.enum(PLACES),
    /** By movement id. */
    targets: z.record(z.string(), itemChangeSchema),
    /** By item id: the substitute that she has seen there, so that one edit changes one item. */
    substitutes: z.record(z.string(), z.string()),
    swappedAway: z.array(z.string()),
  })
);
export type RoutineChanges = z.infer<typeof routineChangesSchema>;
