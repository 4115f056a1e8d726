/** Lays a routine's items out in time: what the Player does when she never touches it. */
import { REST_SECONDS } from './rests';
import { movementById } from '../../catalog/movements';
import { cycleSeconds, easeInSeconds, wayOutSeconds } from '../../figure/beats';
import type { BodySide, Movement, Position } from '../../types/movement';
import type { AnyItem, PlanItem } from '../../types/plan';
import type { MovementTarget } from '../../types/records';
import { positionsOf } from '../plan/positions';

const READY_SECONDS = 10;
const FLOOR_CHANGE_SECONDS = 15;
/** Once a routine, to say what kind of chair is safe. */
const CHAIR_SECONDS = 3;
const SWITCH_SECONDS = 5;
const TURNING_SWITCH_SECONDS = 10;

/** One side of one item, with the gap that leads up to it. */
export interface Turn<Item extends AnyItem = PlanItem> {
  itemIndex: number;
  item: Item;
  movement: Movement;
  position: Position;
  /** Null for a movement that has no sides. */
  side: BodySide | null;
  gap: 'ready' | 'rest' | 'switch';
  gapSeconds: number;
  /** For a hold: easing in, the hold itself and the way out. */
  workSeconds: number;
}

/** The time to get down to or up from the floor. She starts a routine off it. */
export const floorChangeSeconds = (from: Movement | undefined, to: Movement): number =>
  (from?.needsFloor ?? false) === to.needsFloor ? 0 : FLOOR_CHANGE_SECONDS;

export const usesChair = ({
  position,
  movement,
}: Pick<Turn, 'position' | 'movement'>): boolean =>
  position === 'chair' || movement.prop === 'chair';

function sidesOf(item: MovementTarget, movement: Movement): (BodySide | null)[] {
  if (!movement.sided) {
    return [null];
  }
  return item.side === 'both' ? ['left', 'right'] : [item.side];
}

export function timelineOf<Item extends AnyItem>(
  items: readonly Item[],
  restSeconds: number = REST_SECONDS.default
): Turn<Item>[] {
  const positions = positionsOf(items);
  const turns: Turn<Item>[] = [];
  items.forEach((item, itemIndex) => {
    const movement = movementById(item.movementId);
    const opening = itemIndex === 0 ? 'ready' : 'rest';
    const openingSeconds =
      (itemIndex === 0 ? READY_SECONDS : restSeconds) +
      floorChangeSeconds(turns.at(-1)?.movement, movement);
    const switchSeconds = movement.turnsToSwitch
      ? TURNING_SWITCH_SECONDS
      : SWITCH_SECONDS;
    sidesOf(item, movement).forEach((side, sideIndex) =>
      turns.push({
        itemIndex,
        item,
        movement,
        position: item.bodyPosition ?? positions[itemIndex],
        side,
        gap: sideIndex === 0 ? opening : 'switch',
        gapSeconds: sideIndex === 0 ? openingSeconds : switchSeconds,
        workSeconds:
          easeInSeconds(movement) +
          wayOutSeconds(movement) +
          item.target * (item.targetType === 'reps' ? cycleSeconds(movement) : 1),
      })
    );
  });
  const firstWithChair = turns.find(usesChair);
  if (firstWithChair) {
    firstWithChair.gapSeconds += CHAIR_SECONDS;
  }
  return turns;
}

export const itemCount = (timeline: readonly Turn[]): number =>
  timeline[timeline.length - 1].itemIndex + 1;

export const secondsOf = (turns: readonly Turn<AnyItem>[]): number =>
  turns.reduce((total, turn) => total + turn.gapSeconds + turn.workSeconds, 0);

/** A routine's length, wherever one is shown or compared. */
export const routineSeconds = (items: readonly AnyItem[], restSeconds?: number): number =>
  secondsOf(timelineOf(items, restSeconds));
