/** The time that her own clock showed when she began a session, wherever she is now. */
import { wallClockAt } from './clock';
import type { Clock } from '../../types/device';
import type { Session } from '../../types/records';

/**
 * As `HH:mm`. The first release kept no offset, so its sessions are read in her present zone.
 * Null when that puts one on another day than its own: she did it somewhere else.
 */
export function startTimeOf(
  {
    startedAt,
    localDay,
    utcOffset,
  }: Pick<Session, 'startedAt' | 'localDay' | 'utcOffset'>,
  clock: Clock
): string | null {
  const at = Date.parse(startedAt);
  const { day, time } = wallClockAt(at, utcOffset ?? clock.utcOffsetAt(at));
  return day === localDay ? time : null;
}
