/** Voice, chimes, haptics and keep-awake, on the browser's own APIs. */
import { note } from './activity';
import { switches, watch } from './switches';
import type { ChangeKind, Chimes, Haptics, Speech } from '../../src/types/device';

const SOUNDS: Record<ChangeKind, string> = {
  start: require('../../assets/sounds/start.wav'),
  switch: require('../../assets/sounds/switch.wav'),
  rest: require('../../assets/sounds/rest.wav'),
  finish: require('../../assets/sounds/finish.wav'),
};

export const speech: Speech = {
  available: watch(() => switches().speechEngine),
  speak(text) {
    if (switches().speechEngine) {
      note('speech', text);
      speechSynthesis.speak(new SpeechSynthesisUtterance(text));
    }
  },
  stop: () => speechSynthesis.cancel(),
};

let audio: AudioContext | undefined;

export const chimes: Chimes = {
  async play(kind) {
    note('chime', kind);
    audio ??= new AudioContext();
    const file = await fetch(SOUNDS[kind]);
    const source = new AudioBufferSourceNode(audio, {
      buffer: await audio.decodeAudioData(await file.arrayBuffer()),
    });
    source.connect(audio.destination);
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
