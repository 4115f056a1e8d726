/** Android's back button, pressed by sending the window an event. */
import type { BackButton } from '../../src/types/device';

export const BACK_EVENT = 'lissom-back';

export const backButton: BackButton = {
  subscribe(handler) {
    addEventListener(BACK_EVENT, handler);
    return () => removeEventListener(BACK_EVENT, handler);
  },
};
