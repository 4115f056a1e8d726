/** How a session begins as a checkpoint, and what History keeps of it. */
import type { Clock } from '../../types/device';
import type { Checkpoint, Outcome, PlayableRoutine } from '../../types/player';
import type { ItemPlan, Session, Syncable } from '../../types/records';
import { timestamp } from '../time/clock';
import {
  activeSeconds,
  completedItems,
  isWorthKeeping,
  SECOND,
  startOf,
} from './progress';
import { timelineOf } from './timeline';

const LONGEST_BREAK = 3 * 60 * 60 * SECOND;

const planOf = ({ movementId, targetType, target, side }: ItemPlan): ItemPlan => ({
  movementId,
  targetType,
  target,
  side,
});

export function openCheckpoint(
  sessionId: string,
  { id, title, items }: PlayableRoutine,
  restSeconds: number,
  clock: Clock
): Checkpoint {
  const startedAt = timestamp(clock);
  return {
    sessionId,
    routine: { id, title, items: items.map(planOf) },
    restSeconds,
    startedAt,
    localDay: clock.localTime().day,
    savedAt: startedAt,
    progress: startOf(timelineOf(items, restSeconds)),
  };
}

export const isAbandoned = ({ savedAt }: Checkpoint, now: number): boolean =>
  now - Date.parse(savedAt) >= LONGEST_BREAK;

/** Null for an early end that is too short to keep. */
export function sessionOf(
  { routine, restSeconds, startedAt, savedAt, localDay, progress }: Checkpoint,
  status: Outcome
): Omit<Session, keyof Syncable | 'ownerId'> | null {
  if (status === 'ended_early' && !isWorthKeeping(progress)) {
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
    itemsCompleted: completedItems(progress, timelineOf(routine.items, restSeconds))
      .length,
    itemsTotal: routine.items.length,
    status,
    feeling: null,
    note: null,
  };
}
