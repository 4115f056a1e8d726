/** The phone's time. */
import { createClock } from '../services/time/clock';
import NativeSystem from './specs/NativeSystem';

export const clock = createClock({
  now: () => Date.now(),
  monotonic: () => performance.now(),
  // Hermes keeps the zone in which it started, so Date is wrong after she travels.
  utcOffsetAt: (at) => NativeSystem.utcOffsetAt(at),
});
