/** Reads one value from a Signal that changes on every tick, and renders only when it differs. */
import { startTransition, useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Signal } from '../types/device';

/**
 * A transition renders in short slices, so her taps get through while the figure moves or the
 * whole screen changes. `useSyncExternalStore` always renders in one go.
 */
export function useSignalInTransition<Source, Value>(
  signal: Signal<Source>,
  read: (source: Source) => Value
): Value {
  const [value, setValue] = useState(() => read(signal.get()));
  const latest = useRef(value);

  const update = useEffectEvent(() => {
    const next = read(signal.get());
    if (next !== latest.current) {
      latest.current = next;
      startTransition(() => setValue(next));
    }
  });

  useEffect(() => {
    update();
    return signal.subscribe(() => update());
  }, [signal]);
  return value;
}
