/** The browser's clock, moved on or sped up by its switches. */
import { switches } from './switches';
import { createClock } from '../../src/services/time/clock';
import type { Clock } from '../../src/types/device';

const DAY = 24 * 60 * 60_000;

export function createBrowserClock(): Clock {
  // Read once: the preview restarts the app when either changes.
  const { daysAhead, clockSpeed } = switches();
  return createClock({
    now: () => Date.now() + daysAhead * DAY,
    monotonic: () => performance.now() * clockSpeed,
    utcOffsetAt: (at) => -new Date(at).getTimezoneOffset(),
  });
}
