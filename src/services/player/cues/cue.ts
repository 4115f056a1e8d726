/** Something to say, whom it is said to, and how long saying it takes. */
import type { Care } from '../../../types/care';
import type { Segment } from '../timeline';

/** An unhurried voice. The phone's is a little quicker, which leaves a margin. */
const WORDS_A_MINUTE = 150;

export interface Listener {
  /** `night` gives each step once, and no counts or tips. `brief` gives no steps. */
  detail: 'full' | 'night' | 'brief';
  care: Care;
}

/** What she has heard since the Player opened, and so can do without. */
export interface Heard {
  /** The segment that the voice last spoke of. */
  segment?: Segment;
  /** The latest of each that was said to its end. */
  caution?: { segment: Segment; text: string };
  startingPosition?: string;
  steadyChair?: boolean;
}

export interface Cue {
  /** Seconds into its gap or its work. */
  at: number;
  text: string;
  /** What she has heard once it is over. */
  tells?: Heard;
  /** For a cue that she must hear before the work: the gap grows until this many seconds are left. */
  needsSeconds?: number;
  /** It cannot wait for another cue to end. */
  interrupts?: boolean;
}

export const speakingSeconds = (text: string): number =>
  (text.split(' ').length * 60) / WORDS_A_MINUTE;

export const endOf = (cue: Cue): number => cue.at + speakingSeconds(cue.text);
