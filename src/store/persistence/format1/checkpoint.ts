/** An unfinished session in format 1, which had a list of items in place of a plan. */
import * as z from 'zod/mini';

import { instant, movementTargetSchema } from '../../../../contract/records/fields';
import { findBuiltin, knownItems, movementOf } from '../../../catalog';
import { withCurrentMovement } from '../../../catalog/movements/retired';
import { planItems } from '../../../services/plan/makePlan';
import type { Checkpoint } from '../../../types/player';
import type { MovementTarget } from '../../../types/records';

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
      ({ routine: { items } }) =>
        knownItems(items.map(withCurrentMovement)).length === items.length
    )
  );

/** The one retired movement that had no sides, where its successor has. */
const HAD_NO_SIDES = 'kneeling-toe-stretch';

/** For each segment, which format 1 called a turn, the index of its item. */
const itemsByTurn = (items: MovementTarget[]): number[] =>
  items.flatMap((item, index) =>
    item.side === 'both' &&
    item.movementId !== HAD_NO_SIDES &&
    movementOf(withCurrentMovement(item)).sided
      ? [index, index]
      : [index]
  );

function upgraded({ routine, progress, ...rest }: z.infer<typeof stored>): Checkpoint {
  const items = routine.items.map((item, index) => ({
    ...withCurrentMovement(item),
    id: String(index),
  }));
  const [before, after] = [itemsByTurn(routine.items), itemsByTurn(items)];
  const segmentOf = (turn: number): number =>
    turn - before.indexOf(before[turn]) + after.indexOf(before[turn]);
  const { turnIndex, ...times } = progress;
  const itemsPassed = before[turnIndex];
  const isReplaced =
    items[itemsPassed]?.movementId !== routine.items[itemsPassed]?.movementId;
  const isDone = (index: number): boolean =>
    before.every((item, turn) => item !== index || progress.done.includes(turn));
  return {
    ...rest,
    plan: {
      routineId: routine.id,
      title: routine.title,
      // A suggestion passes for a routine of her own that is gone, which locks nothing.
      origin: {
        kind: findBuiltin(routine.id) ? 'builtin' : 'custom',
        routineId: routine.id,
      },
      place: 'anywhere',
      items: planItems(items, {
        place: 'anywhere',
        concerns: [],
        leftOut: [],
        gentler: {},
      }),
      replacements: [],
      swappedAway: [],
    },
    progress: {
      ...times,
      // A movement that has taken another's place starts from its beginning.
      ...(isReplaced && { worked: 0, added: 0, waited: 0 }),
      segmentIndex: segmentOf(turnIndex),
      done: progress.done.map(segmentOf),
      position: null,
    },
    results: items
      .filter((_item, index) => isDone(index))
      .map((item) => ({ ...item, outcome: 'done' })),
    itemsPassed,
  };
}

export const format1Checkpoint = z.pipe(stored, z.transform(upgraded));
