/** Lays a routine's items out in time: what the Player does when she never touches it. */
import findLast from 'lodash-es/findLast';
import once from 'lodash-es/once';

import { REST_SECONDS } from './rests';
import { movementById, propFor, wordsFor } from '../../catalog/movements';
import { cycleSeconds, easeInSeconds, wayOutSeconds } from '../../figure/beats';
import type {
  BodySide,
  Movement,
  MovementWords,
  Position,
  Variant,
} from '../../types/movement';
import type { AnyItem, PlanItem } from '../../types/plan';
import type { MovementTarget } from '../../types/records';
import { isDown, positionsOf } from '../plan/positions';

const READY_SECONDS = 10;
export const FLOOR_CHANGE_SECONDS = 15;
/** Once a routine, to say what kind of chair is safe. */
const CHAIR_SECONDS = 3;
/** To walk to a support or change position on the floor, for someone with a caution. */
const UNHURRIED_SECONDS = 6;
const SWITCH_SECONDS = 5;
const TURNING_SWITCH_SECONDS = 10;

/** Her position or, where she stands at something fixed, that support. */
type Spot = Position | 'wall' | 'worktop';

/** One side of one item, with the gap that leads up to it. */
export interface Segment<Item extends AnyItem = PlanItem> {
  itemIndex: number;
  item: Item;
  movement: Movement;
  position: Position;
  /** Null for a movement that has no sides. */
  side: BodySide | null;
  gap: 'ready' | 'rest' | 'switch';
  gapSeconds: number;
  /** Where the gap gives her extra time to get to. */
  movesTo: Spot | null;
  /** The part of the work that is counted: her seconds, or her reps at their pace. */
  targetSeconds: number;
  /** For a hold, this adds easing in and the way out. */
  workSeconds: number;
}

type Placed = Pick<Segment<AnyItem>, 'item' | 'movement' | 'position'>;

/** The time to get down to or up from the floor. She starts off it, or already in bed. */
export const floorChangeSeconds = (from: Position | null, to: Placed): number =>
  (from ? isDown(from) : to.item.place === 'bed') === isDown(to.position)
    ? 0
    : FLOOR_CHANGE_SECONDS;

/** At a desk she has the chair that she has, and the movements allow for its wheels. */
export const needsSteadyChair = ({
  item: { gentler, place },
  movement,
  position,
}: Placed): boolean =>
  place !== 'desk' &&
  (position === 'chair' || propFor(movement, { gentler, place }) === 'chair');

export function spotOf({ item: { gentler, place }, movement, position }: Placed): Spot {
  const prop = position === 'standing' && propFor(movement, { gentler, place });
  return prop === 'wall' || prop === 'worktop' ? prop : position;
}

/**
 * She is taken to start on a chair, and stays by a support when she lets go of it. Getting down or
 * up has its own time, and at a desk all is in reach.
 */
function newSpot(before: readonly Placed[], to: Placed): Spot | null {
  const spot = spotOf(to);
  const from = findLast(
    before,
    (placed) => spot === 'chair' || spotOf(placed) !== 'standing'
  );
  const isNew =
    spot !== 'standing' &&
    spot !== (from ? spotOf(from) : 'chair') &&
    isDown(before.at(-1)?.position) === isDown(to.position) &&
    to.item.place !== 'desk';
  return isNew ? spot : null;
}

export const variantOf = ({ item, side }: Segment): Required<Variant> => ({
  side: side ?? 'left',
  gentler: item.gentler,
  place: item.place,
});

export const wordsOf = (segment: Segment): MovementWords =>
  wordsFor(segment.movement.id, variantOf(segment));

function sidesOf(item: MovementTarget, movement: Movement): (BodySide | null)[] {
  if (!movement.sided) {
    return [null];
  }
  return item.side === 'both' ? ['left', 'right'] : [item.side];
}

export function timelineOf<Item extends AnyItem>(
  items: readonly Item[],
  restSeconds: number = REST_SECONDS.default
): Segment<Item>[] {
  // A plan's items already know their positions.
  const positions = once(() => positionsOf(items));
  const isUnhurried = items.some(({ cautions }) => cautions?.length);
  const segments: Segment<Item>[] = [];
  items.forEach((item, itemIndex) => {
    const movement = movementById(item.movementId);
    const position = item.bodyPosition ?? positions()[itemIndex];
    const opening = itemIndex === 0 ? 'ready' : 'rest';
    const placed = { item, movement, position };
    const movesTo = isUnhurried ? newSpot(segments, placed) : null;
    const openingSeconds =
      (itemIndex === 0 ? READY_SECONDS : restSeconds) +
      (movesTo ? UNHURRIED_SECONDS : 0) +
      floorChangeSeconds(segments.at(-1)?.position ?? null, placed);
    const switchSeconds = movement.turnsToSwitch
      ? TURNING_SWITCH_SECONDS
      : SWITCH_SECONDS;
    const targetSeconds =
      item.target * (item.targetType === 'reps' ? cycleSeconds(movement) : 1);
    sidesOf(item, movement).forEach((side, sideIndex) =>
      segments.push({
        itemIndex,
        item,
        movement,
        position,
        side,
        gap: sideIndex === 0 ? opening : 'switch',
        gapSeconds: sideIndex === 0 ? openingSeconds : switchSeconds,
        movesTo: sideIndex === 0 ? movesTo : null,
        targetSeconds,
        workSeconds: easeInSeconds(movement) + targetSeconds + wayOutSeconds(movement),
      })
    );
  });
  const firstWithChair = segments.find(needsSteadyChair);
  if (firstWithChair) {
    firstWithChair.gapSeconds += CHAIR_SECONDS;
  }
  return segments;
}

export const itemCount = (timeline: readonly Segment[]): number =>
  timeline[timeline.length - 1].itemIndex + 1;

export const secondsOf = (segments: readonly Segment<AnyItem>[]): number =>
  segments.reduce(
    (total, { gapSeconds, workSeconds }) => total + gapSeconds + workSeconds,
    0
  );

/** A routine's length, wherever one is shown or compared. */
export const routineSeconds = (items: readonly AnyItem[], restSeconds?: number): number =>
  secondsOf(timelineOf(items, restSeconds));
