/** The phone's time. */
import NativeSystem from './specs/NativeSystem';
import { createClock } from '../services/time/clock';

export const clock = createClock({
  now: () => Date.now(),
  monotonic: () => performance.now(),
  // Hermes keeps the zone in which it started, so Date is wrong after she travels.
  utcOffsetAt: (at) => NativeSystem.utcOffsetAt(at),
});
