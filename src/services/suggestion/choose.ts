/** Chooses a routine's movements along one route: an opening, an ending, then one at a time. */
import maxBy from 'lodash-es/maxBy';

import { appealAfter } from './appeal';
import { addableSeconds, SLACK_SECONDS } from './length';
import { inTeachingOrder, type Placed } from './routes';
import { NEEDS_WARMTH, RESTFUL } from './traits';
import type { Wishes } from './types';
import { MAX_ROUTINE_ITEMS } from '../../../contract/values';
import type { MovementKind } from '../../types/movement';

/** What counts for and against a movement as the first or the last, on the scale of appeal.ts. */
const WEIGHTS = {
  /** For each place down the list of the kinds that suit that end. */
  wrongKind: -200,
  needsWarmth: -6,
  /** For each position nearer to that end of the route. */
  outermost: 3,
  /** The same, on a route with so few movements that it needs all its positions. */
  outermostIfScarce: 25,
  restful: 2,
  /** She may well have gone on to the wall by then. */
  endsAtWorktop: -6,
  /** A longer routine has time to end on a breath. This offsets its working no area. */
  closingBreath: 23,
};

const OPENING_KINDS: MovementKind[] = ['mobility', 'stretch', 'breathing', 'strength'];
const ENDING_KINDS: MovementKind[] = ['breathing', 'stretch', 'mobility', 'strength'];

const appealAsOpening = ({ movement: { id, kind } }: Placed): number =>
  WEIGHTS.wrongKind * OPENING_KINDS.indexOf(kind) +
  (NEEDS_WARMTH.includes(id) ? WEIGHTS.needsWarmth : 0);

/** To unwind, or in bed, she ends on a breath. Otherwise a stretch will do as well. */
function appealAsEnding(
  { movement: { id, kind }, prop }: Placed,
  { focus, minutes, limits }: Wishes
): number {
  const willDo =
    kind === 'stretch' && focus !== 'unwind' && (limits.place !== 'bed' || minutes < 10);
  return (
    (willDo ? 0 : WEIGHTS.wrongKind * ENDING_KINDS.indexOf(kind)) +
    (RESTFUL.includes(id) ? WEIGHTS.restful : 0) +
    (prop === 'worktop' ? WEIGHTS.endsAtWorktop : 0) +
    (kind === 'breathing' && minutes >= 10 ? WEIGHTS.closingBreath : 0)
  );
}

export function chooseAlong(
  route: readonly Placed[],
  wishes: Wishes,
  lastIds: ReadonlySet<string>
): Placed[] {
  const isScarce =
    route.filter(({ distance }) => distance <= 1).length < wishes.minutes + 5;
  const outermost = isScarce ? WEIGHTS.outermostIfScarce : WEIGHTS.outermost;
  const first = appealAfter([], wishes, lastIds);
  const opening =
    maxBy(
      route,
      (next) => first.appealOf(next) + appealAsOpening(next) - outermost * next.stop
    ) ?? route[0];
  const second = appealAfter([opening], wishes, lastIds);
  const ending = maxBy(
    route.filter((next) => next !== opening && next.stop >= opening.stop),
    (next) => second.appealOf(next) + appealAsEnding(next, wishes) + outermost * next.stop
  );
  if (!ending) {
    return [opening];
  }

  let supply = route.filter(
    (next) =>
      next !== ending &&
      next.stop >= opening.stop &&
      next.stop <= ending.stop &&
      (next.movement.kind !== 'breathing' ||
        (next.stop === ending.stop && ending.movement.kind === 'breathing'))
  );
  const middle: Placed[] = [];
  while (middle.length + 2 < MAX_ROUTINE_ITEMS) {
    const chosen = [opening, ...middle, ending];
    const { appealOf, secondsLeft, missed } = appealAfter(chosen, wishes, lastIds);
    const isFull = secondsLeft <= SLACK_SECONDS;
    // The others can be shortened to make room for an area that is still missing.
    const canMakeRoom = wishes.minutes >= 5 && secondsLeft > -SLACK_SECONDS;
    const next = maxBy(
      isFull
        ? supply.filter(
            ({ herAreas }) =>
              canMakeRoom && herAreas.some((area) => missed.includes(area))
          )
        : supply,
      appealOf
    );
    const isLastResort = next && (next.distance > 1 || chosen.includes(next));
    if (
      !next ||
      (isLastResort &&
        secondsLeft - SLACK_SECONDS <=
          addableSeconds(
            chosen.map(({ item }) => item),
            wishes
          ))
    ) {
      break;
    }
    if (chosen.includes(next)) {
      supply = supply.filter((other) => other !== next);
      const order = [opening, ...inTeachingOrder([...middle, next], opening)];
      // A movement may come twice, but not twice in a row.
      if (order.some((placed, at) => placed === order[at - 1])) {
        continue;
      }
    }
    middle.push(next);
  }
  return [opening, ...inTeachingOrder(middle, opening), ending];
}
