/** The checkpoint of a session: opening it, and noting what she has done and swapped. */
import { completedItems, startOf } from './progress';
import { timelineOf, type Turn } from './timeline';
import type { Clock } from '../../types/device';
import type { Plan, PlanItem } from '../../types/plan';
import type { Checkpoint, ItemResult, Progress } from '../../types/player';
import { timestamp } from '../time/clock';

export function openCheckpoint(
  sessionId: string,
  plan: Plan,
  restSeconds: number,
  clock: Clock
): Checkpoint {
  const startedAt = timestamp(clock);
  return {
    sessionId,
    plan,
    restSeconds,
    startedAt,
    localDay: clock.localTime().day,
    utcOffset: clock.utcOffsetAt(clock.now()),
    savedAt: startedAt,
    progress: startOf(timelineOf(plan.items, restSeconds)),
    results: [],
    itemsPassed: 0,
  };
}

/** Adds a result for each of these items that she has not done already. */
const withResults = (
  results: ItemResult[],
  items: PlanItem[],
  outcome: ItemResult['outcome']
): ItemResult[] => [
  ...results,
  ...items
    .filter(
      ({ id }) => !results.some((result) => result.id === id && result.outcome === 'done')
    )
    .map(({ id, movementId, targetType, target, side }) => ({
      id,
      movementId,
      targetType,
      target,
      side,
      outcome,
    })),
];

export function withProgress(
  checkpoint: Checkpoint,
  progress: Progress,
  timeline: readonly Turn[]
): Checkpoint {
  const done = completedItems(progress, timeline).map(
    (index) => checkpoint.plan.items[index]
  );
  return {
    ...checkpoint,
    progress,
    results: withResults(checkpoint.results, done, 'done'),
    itemsPassed: timeline[progress.turnIndex].itemIndex,
  };
}

export function withPlan(checkpoint: Checkpoint, plan: Plan): Checkpoint {
  const gone = checkpoint.plan.items.filter(
    (old) =>
      !plan.items.some(
        ({ id, movementId }) => id === old.id && movementId === old.movementId
      )
  );
  return {
    ...checkpoint,
    plan,
    results: withResults(checkpoint.results, gone, 'swapped'),
  };
}
