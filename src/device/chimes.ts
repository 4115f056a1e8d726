/** The chimes of assets/sounds, with react-native-sound. */
import { Platform } from 'react-native';
import type Sound from 'react-native-sound';

import type { Chimes } from '../types/device';
import NativeSystem from './specs/NativeSystem';

/** Longer than any chime. One that a call interrupts never reports its end. */
const GIVE_UP_MS = 4000;

let endCurrent: (() => void) | null = null;

export const chimes: Chimes = {
  play(kind, volume = 1) {
    endCurrent?.();
    const Player: typeof Sound = require('react-native-sound').default;
    const folder = Platform.OS === 'ios' ? Player.MAIN_BUNDLE : 'asset:/sounds';

    const sound = new Player(`${kind}.wav`, folder, (error) => {
      if (error || endCurrent !== end) {
        end();
      } else {
        sound.setVolume(volume).play(end);
      }
    });
    const timer = setTimeout(end, GIVE_UP_MS);
    endCurrent = end;
    NativeSystem.lowerMusic(true);

    function end(): void {
      clearTimeout(timer);
      // On iOS a sound that stays loaded plays again whenever the audio route changes.
      sound.release();
      if (endCurrent === end) {
        endCurrent = null;
        NativeSystem.lowerMusic(false);
      }
    }
  },
};
