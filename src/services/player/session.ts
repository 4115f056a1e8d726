/** When a session is over, and what History keeps of it. Runs at launch, without the catalog. */
import { activeSeconds, isLongEnoughToSave, SECOND } from './progress';
import type { Checkpoint, Outcome } from '../../types/player';
import type { Session, Syncable } from '../../types/records';

const LONGEST_BREAK = 3 * 60 * 60 * SECOND;

export const isAbandoned = ({ savedAt }: Checkpoint, now: number): boolean =>
  now - Date.parse(savedAt) >= LONGEST_BREAK;

/** Null for an early end that is too short to keep. */
export function sessionOf(
  { routine, itemsCompleted, startedAt, savedAt, localDay, progress }: Checkpoint,
  status: Outcome
): Omit<Session, keyof Syncable | 'ownerId'> | null {
  if (status === 'ended_early' && !isLongEnoughToSave(progress)) {
    return null;
  }
  return {
    routineId: routine.id,
    routineTitle: routine.title,
    startedAt,
    // The phone's date may have been set back meanwhile.
    endedAt: savedAt < startedAt ? startedAt : savedAt,
    localDay,
    activeSeconds: activeSeconds(progress),
    itemsCompleted,
    itemsTotal: routine.items.length,
    status,
    feeling: null,
    note: null,
  };
}
