/** Gives components the Device that the entry point handed in. */
import { createContext, useContext, useSyncExternalStore } from 'react';

import type { Device, Signal } from '../../types/device';

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = useContext(DeviceContext);
  if (!device) {
    throw new Error('useDevice needs a DeviceContext above it');
  }
  return device;
}

export function useSignal<Value>(signal: Signal<Value>): Value {
  return useSyncExternalStore(signal.subscribe, signal.get);
}
