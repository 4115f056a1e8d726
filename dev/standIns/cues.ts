/** Voice, chimes, haptics and keep-awake, on the browser's own APIs. */
import type { Chimes, Haptics, Speech } from '../../src/types/device';
import { note } from './activity';
import { switches, watch } from './switches';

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

export const chimes: Chimes = { play: (kind) => note('chime', kind) };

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
