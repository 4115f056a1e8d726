/** Decides which planned cue begins when, and remembers what she has heard. It makes no sound. */
import { planCues, withoutStale } from './cues';
import { type Cue, type Heard, type Listener, speakingSeconds } from './cues/cue';
import { elapsedOf, phaseOf, type Playhead, segmentOf } from './progress';
import { isNight } from './session';
import { wordsOf } from './timeline';
import type { Care } from '../../types/care';
import type { Preferences } from '../../types/player';
import { SECOND } from '../time/units';

/** What the voice needs to know of her. The Redux state has this shape. */
export interface VoiceSettings {
  care: Care;
  preferences: Pick<Preferences, 'voiceDetail'>;
}

interface Narrator {
  /** The cue that begins now, if any. `time` is in milliseconds, on any steady clock. */
  cueAt(at: Playhead, time: number): Cue | undefined;
  /** The gap or the count has been made longer: what is still to come moves with its end. */
  replan(at: Playhead): void;
  /** The voice has been cut off, so that the next words are planned afresh. */
  reset(): void;
}

/** Cues are planned for a whole gap, or for all the phases of the work together. */
function planKeyOf(at: Playhead): string {
  const phase = phaseOf(at);
  return `${at.progress.segmentIndex} ${phase === 'gap' || phase === 'waiting' ? phase : 'work'}`;
}

export function createNarrator(settings: () => VoiceSettings): Narrator {
  let planKey = '';
  let coming: Cue[] | null = null;
  let saying: { until: number; cue: Cue } | null = null;
  let heard: Heard = {};

  function plan(at: Playhead): Cue[] {
    const { care, preferences } = settings();
    const segment = segmentOf(at);
    const isQuiet = preferences.voiceDetail === 'full' && isNight(segment.item);
    const listener: Listener = {
      care,
      detail: isQuiet ? 'night' : preferences.voiceDetail,
    };
    const cues = planCues(at, heard, listener);
    heard = { ...heard, segment };
    // Also after "Start now": she is in position, whatever she heard.
    if (phaseOf(at) !== 'gap') {
      heard.startingPosition = wordsOf(segment).steps[0];
    }
    return cues;
  }

  return {
    cueAt(at, time) {
      if (planKeyOf(at) !== planKey) {
        planKey = planKeyOf(at);
        coming = null;
      }
      if (saying && saying.until <= time) {
        heard = { ...heard, ...saying.cue.tells };
        saying = null;
      }
      // Planned only once the voice is free, so that the words fit the time really left.
      if (saying && !coming) {
        return undefined;
      }
      const now = elapsedOf(at) / SECOND;
      coming = withoutStale(coming ?? plan(at), now);
      const index = coming.findIndex(
        (cue) => cue.at <= now && (!saying || cue.interrupts)
      );
      if (index < 0) {
        return undefined;
      }
      const cue = coming[index];
      coming = coming.slice(index + 1);
      saying = { until: time + speakingSeconds(cue.text) * SECOND, cue };
      return cue;
    },
    replan(at) {
      const now = elapsedOf(at) / SECOND;
      coming &&= [
        ...coming.filter((cue) => cue.needsSeconds),
        ...plan(at).filter((cue) => !cue.needsSeconds && cue.at > now),
      ];
    },
    reset() {
      coming = null;
      saying = null;
    },
  };
}
