/** The voice, chimes, haptics and the lock on the screen. Each notes what it was asked to do. */
import {
  constants,
  EMITTER,
  ignoring,
  neverEmitted,
  promised,
  resolving,
} from './replies';
import { later, uptime } from '../runtime/clock';

const MS_A_LETTER = 60;
const CHIME_MS = 600;

export const cues = {
  spoken: [] as string[],
  chimes: [] as string[],
  haptics: [] as string[],
  isScreenKeptOn: false,
};

let speaksUntil = 0;

export const cueModules: object = {
  RNSpeech: {
    ...constants({ maxInputLength: 4000 }),
    ...ignoring('configure'),
    getAvailableVoices: resolving([
      { identifier: 'british', name: 'British', language: 'en-GB', quality: 'Default' },
    ]),
    onError: neverEmitted,
    isSpeaking: promised(() => uptime() < speaksUntil),
    speak: promised((text: string) => {
      speaksUntil = uptime() + text.length * MS_A_LETTER;
      return String(cues.spoken.push(text));
    }),
    stop: promised(() => {
      speaksUntil = 0;
    }),
  },
  RNSound: {
    ...EMITTER,
    ...ignoring('setVolume', 'release'),
    getDirectories: () => ({ MainBundlePath: '/Lissom.app' }),
    prepare(
      file: string,
      _key: number,
      _options: object,
      ready: (error: null, sound: object) => void
    ) {
      cues.chimes.push(file);
      later(() => ready(null, { duration: CHIME_MS / 1000 }));
    },
    play: (_key: number, ended: (isWhole: boolean) => void) =>
      later(() => ended(true), CHIME_MS),
  },
  RNHapticFeedback: { trigger: (kind: string) => cues.haptics.push(kind) },
  ReactNativeKCKeepAwake: {
    activate: () => (cues.isScreenKeptOn = true),
    deactivate: () => (cues.isScreenKeptOn = false),
  },
};
