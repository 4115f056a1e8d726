/** An unfinished session in format 1, which had a list of items in place of a plan. */
import union from 'lodash-es/union';
import * as z from 'zod/mini';

import { instant, movementTargetSchema } from '../../../../contract/records/fields';
import { findBuiltin, knownItems, itemMovement } from '../../../catalog';
import { withCurrentMovement } from '../../../catalog/movements/retired';
import { easeInSeconds } from '../../../figure/beats';
import { NO_LIMITS } from '../../../services/plan/limits';
import { planItems } from '../../../services/plan/makePlan';
import { withProgress } from '../../../services/player/checkpoint';
import { gapOf } from '../../../services/player/progress';
import {
  floorChangeSeconds,
  type Segment,
  timelineOf,
} from '../../../services/player/timeline';
import { SUGGESTED_ROUTINE_ID } from '../../../services/suggestion/suggest';
import { SECOND } from '../../../services/time/units';
import type { Position } from '../../../types/movement';
import type { StoredPlan } from '../../../types/plan';
import type { Checkpoint, Progress } from '../../../types/player';
import type { MovementTarget, Origin } from '../../../types/records';

const stored = z
  .object({
    sessionId: z.string(),
    routine: z.object({
      id: z.string(),
      title: z.string(),
      items: z.array(movementTargetSchema),
    }),
    restSeconds: z.number(),
    startedAt: instant,
    localDay: z.iso.date(),
    savedAt: instant,
    progress: z.object({
      turnIndex: z.number(),
      gap: z.object({
        kind: z.enum(['planned', 'jump', 'resume']),
        length: z.number(),
        left: z.number(),
      }),
      worked: z.number(),
      added: z.number(),
      waited: z.number(),
      active: z.number(),
      done: z.array(z.number()),
    }),
  })
  .check(
    z.refine(
      ({ routine: { items }, progress: { turnIndex, done } }) =>
        knownItems(items.map(withCurrentMovement)).length === items.length &&
        [turnIndex, ...done].every((turn) => turn in itemsByTurn(items))
    )
  );

/** The one retired movement that had no sides, where its successor has. */
const HAD_NO_SIDES = 'kneeling-toe-stretch';

/** For each segment, which format 1 called a turn, the index of its item. */
const itemsByTurn = (items: MovementTarget[]): number[] =>
  items.flatMap((item, index) =>
    item.side === 'both' &&
    item.movementId !== HAD_NO_SIDES &&
    itemMovement(withCurrentMovement(item)).sided
      ? [index, index]
      : [index]
  );

type Stored = z.infer<typeof stored>;

function upgradedProgress(
  { routine, progress, restSeconds }: Stored,
  timeline: Segment[]
): Progress {
  const { turnIndex, gap, worked, added, waited, active } = progress;
  const before = itemsByTurn(routine.items);
  /** The segment that a turn has become, or both where its item has gained a side. */
  const indexesOf = (turn: number): number[] => {
    const [first, last] = [
      before.indexOf(before[turn]),
      before.lastIndexOf(before[turn]),
    ];
    const sides = timeline.flatMap(({ itemIndex }, index) =>
      itemIndex === before[turn] ? [index] : []
    );
    return first === last ? sides : [sides[turn - first]];
  };
  const isRetired = (turn: number): boolean =>
    routine.items[before[turn]].movementId !== timeline[indexesOf(turn)[0]].movement.id;

  const [segmentIndex] = indexesOf(turnIndex);
  const segment = timeline[segmentIndex];
  const lastBegun = worked > 0 || gap.left === 0 ? turnIndex : turnIndex - 1;
  // Every retired movement was done on the floor.
  const positionOf = (turn: number): Position =>
    isRetired(turn) ? 'kneeling' : timeline[indexesOf(turn)[0]].position;
  const position = lastBegun < 0 ? null : positionOf(lastBegun);
  const kept = {
    segmentIndex,
    position,
    waited: 0,
    active: active - waited,
    done: progress.done.flatMap(indexesOf),
  };
  if (isRetired(turnIndex)) {
    const seconds = restSeconds + floorChangeSeconds(position, segment);
    return { ...kept, gap: gapOf('jump', seconds), worked: 0, added: 0 };
  }
  return {
    ...kept,
    gap,
    added,
    // A hold's count now starts after easing in. This keeps the seconds that she had left.
    worked: worked && worked + easeInSeconds(segment.movement) * SECOND,
    done:
      worked < segment.targetSeconds * SECOND
        ? kept.done
        : union(kept.done, [segmentIndex]),
  };
}

const originOf = (routineId: string): Origin =>
  routineId === SUGGESTED_ROUTINE_ID
    ? { kind: 'suggested', routineId: null }
    : { kind: findBuiltin(routineId) ? 'builtin' : 'custom', routineId };

function upgraded(old: Stored): Checkpoint {
  const { routine, ...rest } = old;
  const items = planItems(
    routine.items.map((item, index) => ({
      ...withCurrentMovement(item),
      id: String(index),
    })),
    NO_LIMITS
  );
  const plan: StoredPlan = {
    routineId: routine.id,
    title: routine.title,
    origin: originOf(routine.id),
    place: 'anywhere',
    items,
    replacements: [],
    swappedAway: [],
  };
  const timeline = timelineOf(items, old.restSeconds);
  const progress = upgradedProgress(old, timeline);
  return withProgress(
    { ...rest, plan, progress, results: [], itemsPassed: 0 },
    { timeline, progress }
  );
}

export const format1Checkpoint = z.pipe(stored, z.transform(upgraded));
