/** A tap that she can feel at each change, with react-native-haptic-feedback. */
import { type HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';

import type { ChangeKind, Haptics } from '../types/device';

const FEEL: Record<ChangeKind, keyof typeof HapticFeedbackTypes> = {
  start: 'impactHeavy',
  switch: 'notificationWarning',
  rest: 'impactLight',
  finish: 'notificationSuccess',
};

export const haptics: Haptics = { play: (kind) => trigger(FEEL[kind]) };
