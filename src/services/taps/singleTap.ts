/**
 * Makes a double tap act once. Its second half lands on whatever has moved under her finger,
 * which may be another row, screen or dialog, so every control shares one memory of the last tap.
 */
import type { GestureResponderEvent } from 'react-native';

import type { ScreenReader } from '../../types/device';

/** A tap this soon after another, and this near it, was on its way before the screen changed. */
const DOUBLE_TAP_MS = 350;
const DOUBLE_TAP_POINTS = 32;

interface Tap {
  x: number;
  y: number;
  at: number;
  repeatable: boolean;
}

let lastTap: Tap | null = null;

/** Null for a press with no place on the screen, such as a keyboard's. */
function tapOf(
  event: GestureResponderEvent | undefined,
  repeatable: boolean
): Tap | null {
  if (!event?.nativeEvent?.pageX && !event?.nativeEvent?.pageY) {
    return null;
  }
  // The event's own time, since the first tap's work can hold the second one up.
  // A touch has `timestamp`, and a browser's click has `timeStamp`.
  const { pageX, pageY, timestamp = event.timeStamp } = event.nativeEvent;
  return { x: pageX, y: pageY, at: timestamp, repeatable };
}

const isSecondHalf = (first: Tap, second: Tap): boolean =>
  !(first.repeatable && second.repeatable) &&
  Math.abs(second.at - first.at) < DOUBLE_TAP_MS &&
  Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP_POINTS;

/** A `repeatable` control, such as a stepper, takes every one of a run of quick taps. */
export function singleTap(
  onPress: (() => void) | undefined,
  screenReader: ScreenReader,
  repeatable = false
): (event?: GestureResponderEvent) => void {
  return (event) => {
    // VoiceOver presses a control by touching its centre.
    const tap = screenReader.on.get() ? null : tapOf(event, repeatable);
    if (!(tap && lastTap && isSecondHalf(lastTap, tap))) {
      lastTap = tap;
      onPress?.();
    }
  };
}
