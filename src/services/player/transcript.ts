/** All that is spoken in a session that she never touches, from the Player's own machine and cues. */
import { closingWords } from './cues';
import { advance, playingFrom, withGapFor } from './machine';
import { createNarrator, type VoiceSettings } from './narrator';
import { startOf } from './progress';
import { timelineOf } from './timeline';
import type { StoredPlan } from '../../types/plan';
import type { Preferences } from '../../types/player';
import { SECOND } from '../time/units';

const TICK = 100;

export interface SpokenLine {
  /** Seconds since Start. */
  at: number;
  text: string;
}

/** `settings` may be the store's state. */
export function transcriptOf(
  { items }: Pick<StoredPlan, 'items'>,
  settings: VoiceSettings & { preferences: Pick<Preferences, 'restSeconds'> }
): SpokenLine[] {
  const narrator = createNarrator(() => settings);
  const timeline = timelineOf(items, settings.preferences.restSeconds);
  const lines: SpokenLine[] = [];
  let state = playingFrom({ timeline, progress: startOf(timeline) });
  while (!state.outcome) {
    const cue = narrator.cueAt(state, state.progress.active);
    if (cue) {
      lines.push({ at: state.progress.active / SECOND, text: cue.text });
    }
    state = advance(withGapFor(state, cue?.needsSeconds ?? 0), TICK, false);
  }
  const closing = {
    at: state.progress.active / SECOND,
    text: closingWords(state, settings),
  };
  return [...lines, closing];
}
