/** A Signal that its maker can set. Adapters and stand-ins publish their state with it. */
import type { Signal } from '../../types/device';

export interface WritableSignal<Value> extends Signal<Value> {
  set: (value: Value) => void;
}

export function createSignal<Value>(initial: Value): WritableSignal<Value> {
  const listeners = new Set<() => void>();
  let current = initial;
  return {
    get: () => current,
    set(value) {
      if (value !== current) {
        current = value;
        [...listeners].forEach((listener) => listener());
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
