/** Something to say, and how long saying it takes. */

/** An unhurried voice. The phone's is a little quicker, which leaves a margin. */
const WORDS_A_MINUTE = 150;

export interface Cue {
  /** Seconds into its gap or its work. */
  at: number;
  text: string;
  hasCaution?: boolean;
}

export const speakingSeconds = (text: string): number =>
  (text.split(' ').length * 60) / WORDS_A_MINUTE;

export const endOf = (cue: Cue): number => cue.at + speakingSeconds(cue.text);
