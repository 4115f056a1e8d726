/** Builds a Clock from a source of time and of her zone's offset. */
import { DAY, MINUTE } from './units';
import type { Clock, LocalTime } from '../../types/device';
import type { DateTime } from '../../types/records';

export type TimeSource = Pick<Clock, 'now' | 'monotonic' | 'utcOffsetAt'>;

/** An instant on a wall clock that is `utcOffset` minutes ahead of UTC. */
export function wallClockAt(at: number, utcOffset: number): LocalTime {
  const wall = new Date(at + utcOffset * MINUTE).toISOString();
  return { day: wall.slice(0, 10), time: wall.slice(11, 16) };
}

export function createClock({ now, monotonic, utcOffsetAt }: TimeSource): Clock {
  const wallAt = (at: number): number => at + utcOffsetAt(at) * MINUTE;
  return {
    now,
    monotonic,
    utcOffsetAt,
    localTime: (at = now()) => wallClockAt(at, utcOffsetAt(at)),
    // A time that happens twice takes the first; one that is skipped moves later.
    instantOf({ day, time }) {
      const wall = Date.parse(`${day}T${time}:00Z`);
      const guesses = [wall - DAY, wall + DAY].map(
        (near) => wall - utcOffsetAt(near) * MINUTE
      );
      return guesses.find((at) => wallAt(at) === wall) ?? guesses[0];
    },
  };
}

export const timestamp = (clock: Clock): DateTime => new Date(clock.now()).toISOString();
