/** The stand-ins' switches. They live in localStorage, which the frame and its page share. */
import type { StoreBehaviour } from './billing';
import { createSignal } from '../../src/services/signal';
import type { SubscriptionPlanId } from '../../src/types/billing';
import type { PermissionAnswer, Signal } from '../../src/types/device';

const DEFAULTS = {
  background: false,
  offline: false,
  screenReader: false,
  speechEngine: true,
  textScale: 1,
  daysAhead: 0,
  clockSpeed: 1,
  storage: 'works' as 'works' | 'reads fail' | 'writes fail',
  camera: 'askable' as PermissionAnswer,
  notifications: 'askable' as PermissionAnswer,
  exactAlarms: true,
  schedulingWorks: true,
  store: 'succeed' as StoreBehaviour,
  /** What her store account has paid for. It outlives the app's own data. */
  subscription: 'none' as SubscriptionPlanId | 'none',
};

export type Switches = typeof DEFAULTS;

export const SWITCHES_KEY = 'lissom-switches';

export const switches = (): Switches => ({
  ...DEFAULTS,
  ...JSON.parse(localStorage.getItem(SWITCHES_KEY) ?? '{}'),
});

export function flip(changes: Partial<Switches>): void {
  localStorage.setItem(SWITCHES_KEY, JSON.stringify({ ...switches(), ...changes }));
  // The browser tells only the other frames.
  dispatchEvent(new Event('storage'));
}

/** A Signal that is read again when a switch flips or one of these window events fires. */
export function watch<Value>(read: () => Value, ...events: string[]): Signal<Value> {
  const signal = createSignal(read());
  for (const event of ['storage', ...events]) {
    addEventListener(event, () => signal.set(read()), { capture: true });
  }
  return signal;
}
