/** Reads one value from a Signal that changes on every tick, and renders only when it differs. */
import { startTransition, useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Signal } from '../../types/device';

/**
 * A transition renders in short slices, so her taps get through while the figure moves or the
 * whole screen changes. `useSyncExternalStore` always renders in one go.
 */
export function useSignalInTransition<Source, Value>(
  signal: Signal<Source>,
  read: (source: Source) => Value
): Value {
  // The source is kept, not its value: `read` may depend on props that have since changed.
  const [source, setSource] = useState(signal.get);
  const latest = useRef(source);

  const update = useEffectEvent(() => {
    const next = signal.get();
    if (read(next) !== read(latest.current)) {
      latest.current = next;
      startTransition(() => setSource(next));
    }
  });

  useEffect(() => {
    update();
    return signal.subscribe(() => update());
  }, [signal]);
  return read(source);
}
