/** What she may play: her limits, and the checked plan that every session starts from. */
import type { Concern } from './care';
import type { Place, Position } from './movement';
import type { MovementTarget, Origin } from './records';

export interface Limits {
  place: Place;
  concerns: readonly Concern[];
  /** Movement ids. */
  leftOut: readonly string[];
  /** By movement id: whether she has chosen its gentler form, or its full one. */
  gentler: Readonly<Record<string, boolean>>;
}

/** Why a movement is outside her limits. */
export type Objection = Concern | 'place' | 'left_out';

/** An item of a routine, before her limits are applied. */
export interface SourceItem extends MovementTarget {
  id: string;
  /** The form that the routine asks for. Her concerns and her own choice come first. */
  gentler?: boolean;
}

export interface PlanItem extends SourceItem {
  gentler: boolean;
  place: Place;
  /** The position that it is done in here. */
  bodyPosition: Position;
  /** Her concerns that it is adapted for. With any, it is always gentler. */
  cautions: Concern[];
  /** What speaks against it, where she has chosen to do it all the same. */
  objections: Objection[];
}

/** An item that may or may not have been through a plan. */
export type AnyItem = MovementTarget & Partial<PlanItem>;

export interface Replacement {
  itemId: string;
  /** Movement ids. `to` is null where nothing could take the item's place. */
  from: string;
  to: string | null;
  reason: Objection;
}

/** A plan as it is stored. It shows her concerns, so it never leaves the phone. */
export interface StoredPlan {
  routineId: string;
  title: string;
  origin: Origin;
  place: Place;
  items: PlanItem[];
  replacements: Replacement[];
  /** Ids of the movements that she swapped out. None comes back unless she picks it. */
  swappedAway: string[];
}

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

export type ItemChange = Partial<Pick<MovementTarget, 'target' | 'side'>>;

/** Her changes to one routine. They say nothing of why a movement was replaced. */
export interface RoutineChanges {
  /** Its items with her swaps. */
  items?: SourceItem[];
  place?: Place;
  /** By movement id. */
  targets?: Record<string, ItemChange>;
  /** By item id: the substitute that she has seen there, so that one edit changes one item. */
  substitutes?: Record<string, string>;
  swappedAway?: string[];
}
