/** Something to say, and how long saying it takes. */
import type { Turn } from '../timeline';

/** An unhurried voice. The phone's is a little quicker, which leaves a margin. */
const WORDS_A_MINUTE = 150;

export interface Cue {
  /** Seconds into its gap or its work. */
  at: number;
  text: string;
  /** The id of the movement whose caution it holds. */
  cautionOf?: string;
  /** The turn that it gets her ready for. */
  introduces?: Turn;
}

/** What she has heard to its end, and so can do without. */
export interface Heard {
  /** Movement ids, from any session. */
  cautions: readonly string[];
  /** Turns that she was introduced to or has begun since the Player opened, the latest last. */
  introductions: readonly Turn[];
}

export const speakingSeconds = (text: string): number =>
  (text.split(' ').length * 60) / WORDS_A_MINUTE;

export const endOf = (cue: Cue): number => cue.at + speakingSeconds(cue.text);
