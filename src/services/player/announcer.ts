/** Plays a session's voice cues, chimes and haptics. */
import { closingWords } from './cues';
import { type MachineState, withGapFor } from './machine';
import { createNarrator, type VoiceSettings } from './narrator';
import { isSwitching, phaseOf } from './progress';
import { i18n } from '../../i18n';
import type { ChangeKind, Device } from '../../types/device';
import type { Preferences } from '../../types/player';

const NIGHT_VOLUME = 0.5;

export type CueDevice = Pick<
  Device,
  'clock' | 'speech' | 'chimes' | 'haptics' | 'screenReader'
>;

export interface PlayerSettings extends VoiceSettings {
  preferences: Preferences;
}

type Voice = 'speech' | 'screenReader';

interface Announcer {
  /** To be called on every tick. The state comes back with a gap long enough for what is said. */
  follow(state: MachineState): MachineState;
  replan(state: MachineState): void;
  /** Falls silent, so that whatever comes next is introduced afresh. */
  silence(): void;
  /** For a pause that she did not ask for. */
  sayPaused(): void;
  finish(state: MachineState): void;
}

/** A hold's rest is marked as its count ends, which is when she should come out. */
function changeKindOf(state: MachineState): ChangeKind {
  const phase = phaseOf(state);
  if (phase === 'easeIn' || phase === 'counting') {
    return 'start';
  }
  return isSwitching(state) ? 'switch' : 'rest';
}

export function createAnnouncer(
  device: CueDevice,
  settings: () => PlayerSettings,
  night: boolean
): Announcer {
  const { clock, speech, chimes, haptics, screenReader } = device;
  const narrator = createNarrator(settings);
  const volume = night ? NIGHT_VOLUME : 1;
  let marked: ChangeKind | null = null;
  let lastVoice: Voice | null = null;

  function voice(): Voice | null {
    if (settings().preferences.sound !== 'voice') {
      return null;
    }
    // Her screen reader says the cues itself, so that there is only ever one voice.
    if (screenReader.on.get()) {
      return 'screenReader';
    }
    return speech.available.get() ? 'speech' : null;
  }

  /** At night every change gets the rest's mark: one low note, and the lightest tap. */
  function mark(change: ChangeKind): void {
    const kind = night ? 'rest' : change;
    haptics.play(kind);
    if (!voice() && settings().preferences.sound !== 'silent') {
      chimes.play(kind, volume);
    }
  }

  function say(text: string): void {
    if (voice() === 'speech') {
      speech.speak(text, volume);
    } else if (voice() === 'screenReader') {
      screenReader.announce(text);
    }
  }

  function cutOff(): void {
    speech.stop();
    narrator.reset();
  }

  return {
    follow(state) {
      if (changeKindOf(state) !== marked) {
        marked = changeKindOf(state);
        mark(marked);
      }
      if (lastVoice && lastVoice !== voice()) {
        cutOff();
      }
      lastVoice = voice();
      const cue = lastVoice && narrator.cueAt(state, clock.monotonic());
      if (!cue) {
        return state;
      }
      if (cue.interrupts) {
        speech.stop();
      }
      say(cue.text);
      return withGapFor(state, cue.needsSeconds ?? 0);
    },
    replan: narrator.replan,
    silence() {
      marked = null;
      cutOff();
    },
    sayPaused() {
      mark('rest');
      say(i18n.t('voice.paused'));
    },
    finish(state) {
      mark('finish');
      say(closingWords(state, settings()));
    },
  };
}
