/** Keeps the screen on, with react-native-keep-awake. */
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

import { appActive } from './system';

let wanted = false;

export function keepAwake(on: boolean): void {
  wanted = on;
  if (on) {
    activateKeepAwake();
  } else {
    deactivateKeepAwake();
  }
}

// Android sets a flag on a window, which may have been away or made anew since.
appActive.subscribe(() => appActive.get() && keepAwake(wanted));
