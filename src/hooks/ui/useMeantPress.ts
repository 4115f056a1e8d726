/** Keeps the second half of a double tap off a control that has just taken the first one's place. */
import { useLayoutEffect, useRef } from 'react';
import type { PressableProps } from 'react-native';

import { useDevice } from '../device/useDevice';

/** A finger that lands sooner was on its way before the control could be read. */
const TIME_TO_READ_MS = 350;

type Handlers = Pick<PressableProps, 'onTouchStart' | 'onPress'>;

/** A control is new when it appears, and when its `label` changes. */
export function useMeantPress(
  label: string | undefined,
  onPress: Handlers['onPress']
): Handlers {
  const { clock } = useDevice();
  const shownAt = useRef(0);
  const hasty = useRef(false);
  useLayoutEffect(() => {
    shownAt.current = clock.monotonic();
  }, [clock, label]);

  return {
    onTouchStart() {
      hasty.current = clock.monotonic() - shownAt.current < TIME_TO_READ_MS;
    },
    onPress(event) {
      if (!hasty.current) {
        onPress?.(event);
      }
      hasty.current = false;
    },
  };
}
