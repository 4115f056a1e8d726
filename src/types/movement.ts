/** A movement of the bundled catalog. */
import type { Concern } from './care';
import type { AREAS, PLACES, TARGET_LIMITS } from '../../contract/values';

export type Area = (typeof AREAS)[number];
export type Place = (typeof PLACES)[number];
export type TargetType = keyof typeof TARGET_LIMITS;
export type BodySide = 'left' | 'right';
/** What she sits on, holds or leans against. */
export type Prop = 'chair' | 'wall' | 'worktop' | 'desk';
/** Something soft that she fetches before she starts. */
export type Aid = 'cushion' | 'pillow' | 'towel';
export type AidCounts = Partial<Record<Aid, number>>;
export type MovementKind = 'stretch' | 'mobility' | 'strength' | 'breathing';

export const POSITIONS = [
  'standing',
  'chair',
  'kneeling',
  'floor_seated',
  'side_lying',
  'front_lying',
  'back_lying',
] as const;
export type Position = (typeof POSITIONS)[number];

export interface MovementFacts {
  id: string;
  /** `either` is done standing or on a chair, whichever she is already in. */
  position: Position | 'either';
  prop?: Prop;
  kind: MovementKind;
  /** The main area comes first. */
  areas: Area[];
  sided: boolean;
  /** She must roll over or turn round to change sides. */
  turnsToSwitch?: boolean;
  defaultTargetType: TargetType;
  defaultTarget: number;
  /**
   * A cycle repeats its steps. A hold goes through them once: she eases in, stays on the last
   * step but one for her target, and the last is the way out.
   */
  rhythm: 'hold' | 'cycle';
  /**
   * Seconds for each step after the first, which is the starting position. Figure, lit
   * step and voice all follow these. Their sum is one rep, or one breath, of a cycle.
   */
  beats: number[];
  /** For a floor movement, the id of its counterpart that needs no floor. */
  withoutFloor?: string;
  /** Where else it can be done. `desk` means shoes, no wall and a chair that may roll. */
  places: Extract<Place, 'seated' | 'desk' | 'bed'>[];
  /** With one of these concerns it is never offered. */
  avoid: Concern[];
  /** With one of these it is played in its gentler form, with a caution. */
  adapt: Concern[];
  /** The gentler form's support, where it is not `prop`. */
  gentlerProp?: Prop;
  /** How many of each the full form needs. */
  aids?: AidCounts;
  /** The gentler form's, where they are not `aids`. */
  gentlerAids?: AidCounts;
}

/** One way of doing a movement. All share its beats, so each takes the same time. */
export interface Variant {
  /** The left by default. */
  side?: BodySide;
  gentler?: boolean;
  /** Only `desk` and `bed` change the words and the picture. */
  place?: Place;
}

/** What is written and spoken for one variant. */
export interface MovementWords {
  name: string;
  /** The first step gets her into the starting position. */
  steps: string[];
  feel: string;
  breath: string;
  slip: string;
  /** The gentler form in one line. */
  easier: string;
  /** One for each concern in `adapt`, said before the gentler form. None names the concern. */
  cautions?: Partial<Record<Concern, string>>;
  /** The picture, for screen readers. */
  description: string;
}

/** How a variant's words differ. Steps go by their written numbers, from 1. */
export interface WordChanges extends Partial<
  Pick<MovementWords, 'feel' | 'breath' | 'slip' | 'easier' | 'description'>
> {
  steps?: Partial<Record<number, string>>;
}

interface PlaceChanges extends WordChanges {
  gentler?: WordChanges;
}

/**
 * A movement's translation: the full form, then changes that apply in the order gentler, place,
 * the place's gentler. docs/movement-words.md lists the placeholders.
 */
export interface MovementText extends MovementWords {
  gentler: WordChanges;
  desk?: PlaceChanges;
  bed?: PlaceChanges;
}

export interface Movement extends MovementFacts {
  readonly name: string;
  /** Worded for the left side. `wordsFor` gives either side. */
  readonly steps: string[];
  /** The still's path under assets/. */
  illustration: string;
  needsFloor: boolean;
  isStrength: boolean;
}
