/** Lays a routine's items out in time: what the Player does when she never touches it. */
import { secondsOf } from './progress';
import { REST_SECONDS } from './rests';
import { movementById } from '../../catalog/movements';
import { cycleSeconds } from '../../figure/beats';
import type { BodySide, Movement, Position } from '../../types/movement';
import type { MovementTarget } from '../../types/records';

const READY_SECONDS = 10;
const FLOOR_CHANGE_SECONDS = 15;
/** Once a routine, to say what kind of chair is safe. */
const CHAIR_SECONDS = 3;
const SWITCH_SECONDS = 5;
const TURNING_SWITCH_SECONDS = 10;

/** One side of one item, with the gap that leads up to it. */
export interface Turn {
  itemIndex: number;
  item: MovementTarget;
  movement: Movement;
  position: Position;
  /** Null for a movement that has no sides. */
  side: BodySide | null;
  gap: 'ready' | 'rest' | 'switch';
  gapSeconds: number;
  workSeconds: number;
}

/**
 * The position that each item is done in. `either` keeps the one she is in. With none to
 * keep (first, or just up from the floor) it takes a chair only if one comes next.
 */
export function positionsOf(
  items: readonly Pick<MovementTarget, 'movementId'>[]
): Position[] {
  const given = items.map(({ movementId }) => movementById(movementId).position);
  let current: Position | undefined;
  return given.map((position, index) => {
    if (position !== 'either') {
      current = position;
    } else if (current !== 'standing' && current !== 'chair') {
      const coming = given.find((later, at) => at > index && later !== 'either');
      current = coming === 'chair' ? 'chair' : 'standing';
    }
    return current;
  });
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

export function timelineOf(
  items: readonly MovementTarget[],
  restSeconds: number = REST_SECONDS.default
): Turn[] {
  const positions = positionsOf(items);
  const turns: Turn[] = [];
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
        position: positions[itemIndex],
        side,
        gap: sideIndex === 0 ? opening : 'switch',
        gapSeconds: sideIndex === 0 ? openingSeconds : switchSeconds,
        workSeconds:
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

/** A routine's length, wherever one is shown or compared. */
export const routineSeconds = (
  items: readonly MovementTarget[],
  restSeconds?: number
): number => secondsOf(timelineOf(items, restSeconds));
