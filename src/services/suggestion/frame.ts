/** The shape of a composed routine: how it opens, where it goes and how it ends. */
import sortBy from 'lodash-es/sortBy';

import { withNeighbours, worksAny } from './coverage';
import { inTurn, luckOf } from './luck';
import type { Wishes } from './types';
import { AREAS } from '../../../contract/values';
import type { Area, Movement, MovementKind, Position } from '../../types/movement';
import { DOWNWARDS, UPRIGHT } from '../plan/positions';
import { isStretching } from '../plan/substitution';

export interface Frame {
  opening: Movement;
  /** The positions that it may pass through, in order. */
  route: Position[];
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

const working =
  (areas: readonly Area[]) =>
  (movement: Movement): boolean =>
    worksAny(movement, areas);

/** Openings take turns, so no composed routine is the same as the one before. */
const openingFor = (
  allowed: Movement[],
  { areas, focus }: Wishes,
  turn: number
): Movement =>
  inTurn(
    preferring(allowed, 2, [
      isStretching,
      (movement) => !movement.needsFloor,
      working(withNeighbours(areas)),
      working(areas),
      // Once she has sat down to unwind, she should not have to stand again.
      (movement) => movement.position !== 'chair' || focus !== 'unwind',
      (movement) => movement.kind === 'mobility',
      (movement) => movement.defaultTargetType === 'seconds',
    ]),
    turn
  );

export function frameFor(allowed: Movement[], wishes: Wishes, turn: number): Frame {
  const opening = openingFor(allowed, wishes, turn);
  const upright: Position[] =
    opening.position === 'chair' ? ['chair', 'standing'] : UPRIGHT;
  const mustUseMat = wishes.areas.some((area) => {
    const choices = allowed.filter(working([area]));
    return choices.length > 0 && choices.every(({ needsFloor }) => needsFloor);
  });
  // Five minutes is too short to be worth getting the mat out.
  const isMatDay =
    mustUseMat || (wishes.preferredMinutes > 5 && luckOf(opening, turn) < 0.5);
  const endings = preferring(allowed, 1, [
    ({ needsFloor }) => isMatDay || !needsFloor,
    (movement) => movement !== opening,
    ({ kind }) => kind === 'breathing' || kind === 'stretch',
    ({ kind }) => kind === 'breathing' || wishes.focus !== 'unwind',
    ({ position }) => position === 'back_lying',
    ({ position }) => position === 'either' || position === upright[1],
    working(withNeighbours(withNeighbours(wishes.areas))),
    working(wishes.areas),
    ({ sided }) => !sided,
  ]);
  const [ending] = sortBy(endings, (movement) => luckOf(movement, turn));
  const goesDown = ending.needsFloor || mustUseMat;
  return { opening, ending, route: goesDown ? [...upright, ...DOWNWARDS] : upright };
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
  // What can be done either way joins the first position that is used.
  const first = [opening, ...middle].some(({ position }) => position === route[0])
    ? route[0]
    : route[1];
  const ordered = sortBy(entries, [
    ({ movement: { position } }) =>
      route.indexOf(position === 'either' ? first : position),
    ({ isRepeat }) => isRepeat,
    ({ movement }) => KIND_ORDER.indexOf(movement.kind),
    ({ movement }) => movement.prop ?? '',
    ({ movement }) => AREAS.indexOf(movement.areas[0]),
  ]);
  return [opening, ...ordered.map(({ movement }) => movement), ending];
}
