/** A new session's first checkpoint. */
import { startOf } from './progress';
import { timelineOf } from './timeline';
import type { Clock } from '../../types/device';
import type { Checkpoint, PlayableRoutine } from '../../types/player';
import type { MovementTarget } from '../../types/records';
import { timestamp } from '../time/clock';

const planOf = ({
  movementId,
  targetType,
  target,
  side,
}: MovementTarget): MovementTarget => ({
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
    itemsCompleted: 0,
  };
}
