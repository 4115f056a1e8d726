/** The checkpoint of a session: opening it, and noting what she has done and swapped. */
import {
  completedItems,
  hasDoneLastSegment,
  type Playhead,
  segmentOf,
  startOf,
} from './progress';
import { timelineOf } from './timeline';
import type { Clock } from '../../types/device';
import type { Plan, PlanItem } from '../../types/plan';
import type { Checkpoint, ItemResult } from '../../types/player';
import { findItem } from '../plan/swaps';
import { bareTarget } from '../routine/targets';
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

/** An item's slot keeps two results at most: the first movement swapped out, and how it ended. */
function withResult(
  results: ItemResult[],
  { id, ...item }: PlanItem,
  outcome: ItemResult['outcome']
): ItemResult[] {
  const noted = results.filter((result) => result.id === id);
  if (noted.some((result) => result.outcome === 'done' || result.outcome === outcome)) {
    return results;
  }
  return [
    ...results.filter((result) => result.id !== id || result.outcome === 'swapped'),
    { id, ...bareTarget(item), outcome },
  ];
}

export function withProgress(checkpoint: Checkpoint, at: Playhead): Checkpoint {
  const { items } = checkpoint.plan;
  return {
    ...checkpoint,
    progress: at.progress,
    results: completedItems(at).reduce(
      (results, index) => withResult(results, items[index], 'done'),
      checkpoint.results
    ),
    itemsPassed: hasDoneLastSegment(at) ? items.length : segmentOf(at).itemIndex,
  };
}

/**
 * Notes as swapped only what she swapped or left out herself. A coming movement that goes for a
 * concern, or because a concern took her off the floor, leaves no trace: a session syncs.
 */
export function withPlan(checkpoint: Checkpoint, plan: Plan): Checkpoint {
  const results = checkpoint.plan.items.reduce((noted, old, index) => {
    if (findItem(plan, old)) {
      return noted;
    }
    if (index < checkpoint.itemsPassed) {
      return withResult(noted, old, 'skipped');
    }
    const isRuledOut = plan.replacements.some(
      ({ itemId, reason }) => itemId === old.id && reason !== 'left_out'
    );
    return isRuledOut ? noted : withResult(noted, old, 'swapped');
  }, checkpoint.results);
  return { ...checkpoint, plan, results };
}
