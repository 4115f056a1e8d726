/** Delivers the planned cues as she reaches them: by voice or chime, and by touch. */
import {
  type Cue,
  planCues,
  secondsIntoPhase,
  speakingSeconds,
  withoutStale,
} from './cues';
import { currentPhase, isSwitching } from './display';
import { type PlayerState, turnOf } from './machine';
import { SECOND } from './progress';
import type { Turn } from './timeline';
import { i18n } from '../../i18n';
import type { ChangeKind, Device } from '../../types/device';
import type { Preferences } from '../../types/player';

export type CueDevice = Pick<
  Device,
  'clock' | 'speech' | 'chimes' | 'haptics' | 'screenReader'
>;

export interface Listener {
  preferences(): Preferences;
  cautionHeard(movementId: string): void;
}

type Voice = 'speech' | 'screenReader';

interface Announcer {
  /** To be called on every tick while the Player runs. Returns a cue that it has just begun. */
  follow(state: PlayerState): Cue | undefined;
  /** The phase has been made longer: what is still to come moves with its end. */
  replan(state: PlayerState): void;
  /** Falls silent and forgets the phase, so that the next one is introduced afresh. */
  hush(): void;
  finish(): void;
}

function changeKindOf(state: PlayerState): ChangeKind {
  if (currentPhase(state) === 'work') {
    return 'start';
  }
  return isSwitching(state) ? 'switch' : 'rest';
}

export function createAnnouncer(device: CueDevice, listener: Listener): Announcer {
  const { clock, speech, chimes, haptics, screenReader } = device;
  let place: string | null = null;
  let coming: Cue[] | null = null;
  let saying: { until: number; through: Voice; cue: Cue } | null = null;
  const introductions: Turn[] = [];

  function voice(): Voice | null {
    if (listener.preferences().sound !== 'voice') {
      return null;
    }
    // Her screen reader says the cues itself, so that there is only ever one voice.
    if (screenReader.on.get()) {
      return 'screenReader';
    }
    return speech.available.get() ? 'speech' : null;
  }

  function mark(kind: ChangeKind): void {
    haptics.play(kind);
    if (!voice() && listener.preferences().sound !== 'silent') {
      chimes.play(kind);
    }
  }

  function say(cue: Cue): void {
    const { text } = cue;
    const through = voice();
    if (through === 'speech') {
      speech.speak(text);
    } else if (through === 'screenReader') {
      screenReader.announce(text);
    }
    const until = clock.monotonic() + speakingSeconds(text) * SECOND;
    saying = through && { until, through, cue };
  }

  function cutOff(): void {
    speech.stop();
    saying = null;
  }

  /** A cue counts as heard only once it has been said to its end. */
  function settleVoice(): void {
    if (saying && saying.through !== voice()) {
      cutOff();
    } else if (saying && saying.until <= clock.monotonic()) {
      const { cautionOf, introduces } = saying.cue;
      if (cautionOf) {
        listener.cautionHeard(cautionOf);
      }
      if (introduces) {
        introductions.push(introduces);
      }
      saying = null;
    }
  }

  const plan = ({ timeline, progress }: PlayerState): Cue[] =>
    planCues(timeline, progress, {
      cautions: listener.preferences().cautionsMet,
      introductions,
    });

  return {
    follow(state) {
      const { timeline, progress } = state;
      const here = `${progress.turnIndex} ${currentPhase(state)}`;
      if (here !== place) {
        place = here;
        coming = null;
        mark(changeKindOf(state));
        // Also after "Start now": she is in position, whatever she heard.
        if (currentPhase(state) === 'work') {
          introductions.push(turnOf(state));
        }
      }
      settleVoice();
      if (saying || !voice()) {
        return undefined;
      }
      // Planned only once the voice is free, so that the words fit the time really left.
      const now = secondsIntoPhase(timeline, progress);
      coming = withoutStale(coming ?? plan(state), now);
      const due = coming[0]?.at <= now ? coming.shift() : undefined;
      if (due) {
        say(due);
      }
      return due;
    },
    replan(state) {
      const now = secondsIntoPhase(state.timeline, state.progress);
      coming &&= plan(state).filter((cue) => cue.at > now);
    },
    hush() {
      place = null;
      cutOff();
    },
    finish() {
      place = null;
      mark('finish');
      say({ at: 0, text: i18n.t('voice.finished') });
    },
  };
}
