/** The shape of a composed routine: how it opens, where it goes and how it ends. */
import sortBy from 'lodash-es/sortBy';

import { AREAS } from '../../../contract/values';
import type { Movement, MovementKind } from '../../types/movement';
import { DOWNWARDS } from '../routine/positions';
import { isStretching } from '../routine/substitution';
import { distanceFrom, worksAny } from './coverage';
import { inTurn, luckOf } from './luck';
import type { Wishes } from './types';

type Route = Movement['position'][];

export interface Frame {
  opening: Movement;
  /** The positions that it may pass through, in order. */
  route: Route;
  ending: Movement;
}

const KIND_ORDER: MovementKind[] = ['mobility', 'strength', 'stretch', 'breathing'];

/** Keeps to each preference in turn, for as long as that leaves enough to choose from. */
const preferring = (
  choices: Movement[],
  enough: number,
  preferences: ((movement: Movement) => boolean)[]
): Movement[] =>
  preferences.reduce((left, preference) => {
    const preferred = left.filter(preference);
    return preferred.length >= enough ? preferred : left;
  }, choices);

/** Openings take turns, so no composed routine is the same as the one before. */
const openingFor = (allowed: Movement[], { areas }: Wishes, turn: number): Movement =>
  inTurn(
    preferring(allowed, 2, [
      isStretching,
      (movement) => !movement.needsFloor,
      (movement) => distanceFrom(areas, movement) <= 1,
      (movement) => worksAny(movement, areas),
      (movement) => movement.kind === 'mobility',
      (movement) => movement.defaultTargetType === 'seconds',
    ]),
    turn
  );

function routeFor(
  allowed: Movement[],
  opening: Movement,
  wishes: Wishes,
  turn: number
): Route {
  const upright: Route =
    opening.position === 'chair'
      ? ['either', 'chair', 'standing']
      : ['either', 'standing', 'chair'];
  const isOnlyOnFloor = wishes.areas.some((area) =>
    allowed.every((movement) => movement.needsFloor || !movement.areas.includes(area))
  );
  // Five minutes is too short to be worth getting the mat out.
  const isMatDay = wishes.preferredMinutes > 5 && luckOf(opening, turn) < 0.5;
  return isOnlyOnFloor || isMatDay ? [...upright, ...DOWNWARDS] : upright;
}

export function frameFor(allowed: Movement[], wishes: Wishes, turn: number): Frame {
  const opening = openingFor(allowed, wishes, turn);
  const route = routeFor(allowed, opening, wishes, turn);
  const endings = preferring(allowed, 1, [
    (movement) => route.includes(movement.position),
    (movement) => movement !== opening,
    ({ kind }) => kind === 'breathing' || kind === 'stretch',
    ({ kind }) => kind === 'breathing' || wishes.focus !== 'unwind',
    ({ position }) => position === 'back_lying',
    ({ position }) => position === 'either' || position === route[2],
    (movement) => distanceFrom(wishes.areas, movement) <= 2,
    (movement) => worksAny(movement, wishes.areas),
  ]);
  const [ending] = sortBy(endings, (movement) => luckOf(movement, turn));
  // She does not get up from the floor just to finish.
  return { opening, ending, route: ending.needsFloor ? route : route.slice(0, 3) };
}

/** Position by position. In each: easy movement, strength, holds, then any second round. */
export function inTeachingOrder(
  { opening, route, ending }: Frame,
  middle: Movement[]
): Movement[] {
  const entries = middle.map((movement, index) => ({
    movement,
    isRepeat: middle.indexOf(movement) < index || movement === opening,
  }));
  const ordered = sortBy(entries, [
    // What can be done either way joins the first position.
    ({ movement }) => Math.max(1, route.indexOf(movement.position)),
    ({ isRepeat }) => isRepeat,
    ({ movement }) => KIND_ORDER.indexOf(movement.kind),
    ({ movement }) => movement.prop ?? '',
    ({ movement }) => AREAS.indexOf(movement.areas[0]),
  ]);
  return [opening, ...ordered.map(({ movement }) => movement), ending];
}
