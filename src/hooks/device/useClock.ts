/** Values that depend on the time, kept fresh while the app stays open. */
import { useCallback, useSyncExternalStore } from 'react';

import { useDevice } from './useDevice';
import { MINUTE } from '../../services/time/units';
import type { Clock } from '../../types/device';
import type { LocalDay } from '../../types/records';

/** Reads again as each minute turns and on return, and renders only when the answer changes. */
export function useClockValue<Value extends string | number | boolean>(
  read: (clock: Clock) => Value
): Value {
  const { clock, appActive } = useDevice();
  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout>;
      const check = (): void => {
        clearTimeout(timer);
        timer = setTimeout(check, MINUTE - (clock.now() % MINUTE));
        onChange();
      };
      check();
      const unsubscribe = appActive.subscribe(check);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [clock, appActive]
  );
  return useSyncExternalStore(subscribe, () => read(clock));
}

export const useToday = (): LocalDay => useClockValue((clock) => clock.localTime().day);
