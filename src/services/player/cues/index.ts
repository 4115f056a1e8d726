/** Plans what the voice says, from the timeline and her place in it. */
import { wordsFor } from '../../../catalog/movements';
import { i18n } from '../../../i18n';
import type { Progress } from '../../../types/player';
import { phaseOf, SECOND, workLength } from '../progress';
import type { Turn } from '../timeline';
import { type Cue, endOf, type Heard } from './cue';
import { gapCues } from './gapCues';
import { workCues } from './workCues';

export { type Cue, speakingSeconds } from './cue';

/** A cue that cannot be started within this many seconds of its time is dropped. */
const STALE_AFTER = 1;

/** Her place in the current phase, on the scale of its cues' `at`. */
export function secondsIntoPhase(timeline: readonly Turn[], progress: Progress): number {
  const { gap, worked, waited } = progress;
  const elapsed = { gap: gap.length - gap.left, work: worked, waiting: waited };
  return elapsed[phaseOf(progress, timeline)] / SECOND;
}

export const withoutStale = (cues: Cue[], seconds: number): Cue[] =>
  cues.filter((cue) => cue.at + STALE_AFTER >= seconds);

/**
 * For a caution that "Start now" cut off. A hold's steps are said only once, so they wait for
 * it. A cycle's come round again, and would be out of time with the figure.
 */
function openingWith(first: Cue, cues: Cue[], { movement }: Turn): Cue[] {
  const said = [first];
  for (const cue of cues) {
    const at = Math.max(cue.at, endOf(said[said.length - 1]));
    if (at === cue.at || movement.rhythm === 'hold') {
      said.push({ ...cue, at });
    }
  }
  return said;
}

/** The cues from here to the end of the phase that she is in. */
export function planCues(
  timeline: readonly Turn[],
  progress: Progress,
  heard: Heard
): Cue[] {
  const turn = timeline[progress.turnIndex];
  const now = secondsIntoPhase(timeline, progress);
  const caution = heard.cautions.includes(turn.movement.id)
    ? undefined
    : wordsFor(turn.movement.id, { side: turn.side ?? undefined }).caution?.spoken;
  switch (phaseOf(progress, timeline)) {
    case 'gap':
      return gapCues(timeline, progress, heard, caution);
    case 'waiting':
      return [{ at: now, text: i18n.t('voice.tapDone') }];
    case 'work': {
      const seconds = workLength(progress, timeline) / SECOND;
      const cues = withoutStale(workCues(turn, seconds), now);
      if (caution) {
        const first = { at: now, text: caution, cautionOf: turn.movement.id };
        return openingWith(first, cues, turn).filter((cue) => endOf(cue) <= seconds);
      }
      // After a pause no step may be due, and she still needs to hear when to go on.
      const carryOn = { at: now, text: i18n.t(`voice.carryOn.${turn.movement.rhythm}`) };
      const isWanted =
        progress.gap.kind === 'resume' && endOf(carryOn) <= (cues[0]?.at ?? seconds);
      return isWanted ? [carryOn, ...cues] : cues;
    }
  }
}
