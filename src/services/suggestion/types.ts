/** What a suggestion is made from, and what it holds. */
import type { Area, Place } from '../../types/movement';
import type { Limits } from '../../types/plan';
import type { Answers, Focus, Routine } from '../../types/records';

/** All that she has asked of a routine. */
export interface Wishes extends Omit<Answers, 'place'>, Limits {
  restSeconds: number;
}

/** Only what is true of the routine. `reasonText` puts it into words. */
export interface Reason {
  /** Those of her areas that it works. */
  areas: Area[];
  /** Null when it was written for another focus than hers. */
  focus: Focus | null;
}

export interface Suggestion {
  /** Has no items only when she has left out every movement that she could do. */
  routine: Routine;
  /** The built-in routine that it was copied from. Null when it was composed. */
  sourceId: string | null;
  place: Place;
  /** The movement whose picture stands for it. */
  cover?: string;
}
