/** A tap that she can feel at each change, with react-native-haptic-feedback. */
import { type HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';

import type { ChangeKind, Haptics } from '../types/device';

const FEEL: Record<ChangeKind, keyof typeof HapticFeedbackTypes> = {
  start: 'impactHeavy',
  switch: 'notificationWarning',
  rest: 'impactLight',
  finish: 'notificationSuccess',
};

export const haptics: Haptics = {
  // Or Android gives none while the ringer is silent, which is when she needs them.
  play: (kind) => trigger(FEEL[kind], { ignoreAndroidSystemSettings: true }),
};
