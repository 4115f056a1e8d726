/** Voice, chimes, haptics and keep-awake, on the browser's own APIs. */
import { note } from './activity';
import { switches, watch } from './switches';
import { rankedVoices } from '../../src/services/player/voices';
import type { ChangeKind, Chimes, Haptics, Speech } from '../../src/types/device';

const SOUNDS: Record<ChangeKind, string> = {
  start: require('../../assets/sounds/start.wav'),
  switch: require('../../assets/sounds/switch.wav'),
  rest: require('../../assets/sounds/rest.wav'),
  finish: require('../../assets/sounds/finish.wav'),
};

function bestVoice(): SpeechSynthesisVoice | null {
  const installed = speechSynthesis
    .getVoices()
    .filter((voice) => voice.localService)
    .map((voice) => ({ voice, identifier: voice.voiceURI, language: voice.lang }));
  const { region } = new Intl.Locale(navigator.language);
  return rankedVoices(installed, region).at(0)?.voice ?? null;
}

export const speech: Speech = {
  available: watch(() => switches().speechEngine),
  speak(text, volume = 1) {
    if (switches().speechEngine) {
      note('speech', text);
      const utterance = new SpeechSynthesisUtterance(text);
      speechSynthesis.speak(Object.assign(utterance, { volume, voice: bestVoice() }));
    }
  },
  stop: () => speechSynthesis.cancel(),
};

let audio: AudioContext | undefined;

export const chimes: Chimes = {
  async play(kind, gain = 1) {
    note('chime', kind);
    audio ??= new AudioContext();
    const file = await fetch(SOUNDS[kind]);
    const source = new AudioBufferSourceNode(audio, {
      buffer: await audio.decodeAudioData(await file.arrayBuffer()),
    });
    source.connect(new GainNode(audio, { gain })).connect(audio.destination);
    source.start();
  },
};

export const haptics: Haptics = {
  play(kind) {
    note('haptic', kind);
    navigator.vibrate?.(30);
  },
};

let wakeLock: Promise<WakeLockSentinel | null> = Promise.resolve(null);

export function keepAwake(on: boolean): void {
  note('awake', on ? 'on' : 'off');
  void wakeLock.then((held) => held?.release());
  // A browser may refuse, as it does for a hidden page.
  wakeLock = on ? navigator.wakeLock.request().catch(() => null) : Promise.resolve(null);
}
