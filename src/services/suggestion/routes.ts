/** The positions that a routine passes through, and the order of its movements along them. */
import meanBy from 'lodash-es/meanBy';
import sortBy from 'lodash-es/sortBy';

import { type Candidate, chance } from './candidates';
import type { Wishes } from './types';
import { AREAS } from '../../../contract/values';
import type { MovementKind, Position } from '../../types/movement';
import { DOWNWARDS, isDown } from '../plan/positions';
import { isCalm } from '../plan/substitution';

/** A candidate, with the index of its position on a route. */
export interface Placed extends Candidate {
  stop: number;
}

interface Route {
  positions: Position[];
  /** How much getting about, and fetching a chair or a mat, it asks of her. */
  bother: number;
  suits?(wishes: Wishes): boolean;
}

const ROUTES: Route[] = [
  { positions: ['standing'], bother: 0 },
  { positions: ['chair'], bother: 0 },
  { positions: ['standing', 'chair'], bother: 1 },
  {
    positions: ['chair', 'standing'],
    bother: 1.5,
    suits: ({ focus }) => focus !== 'unwind',
  },
  { positions: ['standing', ...DOWNWARDS], bother: 2 },
  { positions: ['chair', ...DOWNWARDS], bother: 4 },
  { positions: DOWNWARDS, bother: 1 },
  {
    positions: ['back_lying', 'front_lying', 'side_lying'],
    bother: 1,
    suits: ({ focus, limits }) => focus === 'unwind' || limits.place === 'bed',
  },
];

const KIND_ORDER: MovementKind[] = ['mobility', 'strength', 'stretch', 'breathing'];

/** -1 when it is off the route. What she can do sitting or standing moves early and holds late. */
function stopFinder(positions: Position[]): (candidate: Candidate) => number {
  const lastUpright = positions.filter((position) => !isDown(position)).length - 1;
  return ({ position, movement }) => {
    if (position !== 'either') {
      return positions.indexOf(position);
    }
    return isCalm(movement) ? lastUpright : Math.min(0, lastUpright);
  };
}

/** The candidates on each route that has any, the most promising route first. */
export function* routesFor(
  candidates: Candidate[],
  wishes: Wishes,
  seed: number
): Generator<Placed[]> {
  const { minutes } = wishes;
  const routes = ROUTES.filter(({ suits }) => suits?.(wishes) ?? true)
    .map(({ positions, bother }, index) => {
      const stopOf = stopFinder(positions);
      const onRoute = candidates.filter((candidate) => stopOf(candidate) >= 0);
      // A movement takes about a minute.
      const appeal = meanBy(onRoute.slice(0, minutes), (candidate) => candidate.appeal);
      return {
        stopOf,
        onRoute,
        promise: appeal - (1.5 * bother) / minutes + 0.5 * chance(-1 - index, seed),
      };
    })
    .filter(({ onRoute }) => onRoute.length > 0);
  for (const { onRoute, stopOf } of sortBy(routes, ({ promise }) => -promise)) {
    yield onRoute.map((candidate) => ({ ...candidate, stop: stopOf(candidate) }));
  }
}

/** Position by position. In each she moves and then holds, with any second round after the first. */
export const inTeachingOrder = (chosen: Placed[], opening: Placed): Placed[] =>
  sortBy(
    chosen.map((placed, index) => ({
      placed,
      isRepeat: chosen.indexOf(placed) < index || placed === opening,
    })),
    [
      ({ placed }) => placed.stop,
      ({ placed }) => isCalm(placed.movement),
      ({ placed }) => placed.movement.kind === 'breathing',
      ({ isRepeat }) => isRepeat,
      ({ placed }) => KIND_ORDER.indexOf(placed.movement.kind),
      ({ placed }) => placed.position === 'either' && isCalm(placed.movement),
      ({ placed }) => placed.movement.prop ?? '',
      ({ placed }) => AREAS.indexOf(placed.movement.areas[0]),
    ]
  ).map(({ placed }) => placed);
