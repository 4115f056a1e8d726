/** The positions that a routine passes through, and the order of its movements along them. */
import meanBy from 'lodash-es/meanBy';
import sortBy from 'lodash-es/sortBy';
import takeWhile from 'lodash-es/takeWhile';

import { type Background, type Candidate, chance } from './candidates';
import type { Wishes } from './types';
import { AREAS } from '../../../contract/values';
import type { Concern } from '../../types/care';
import type { MovementKind, Position } from '../../types/movement';
import { DOWNWARDS, isDown, isUnsteady } from '../plan/positions';
import { isCalm } from '../plan/substitution';

/** A candidate, with the index of its position on a route. */
export interface Placed extends Candidate {
  stop: number;
}

interface Route {
  positions: Position[];
  /** How much getting about, and fetching a chair or a mat, it asks of her. */
  setUpEffort: number;
  suits?(wishes: Wishes): boolean;
}

const ROUTES: Route[] = [
  { positions: ['standing'], setUpEffort: 0 },
  { positions: ['chair'], setUpEffort: 0 },
  { positions: ['standing', 'chair'], setUpEffort: 1 },
  {
    positions: ['chair', 'standing'],
    setUpEffort: 1.5,
    suits: ({ focus }) => focus === 'posture' || focus === 'move_freely',
  },
  { positions: ['standing', ...DOWNWARDS], setUpEffort: 3 },
  {
    positions: ['chair', ...DOWNWARDS],
    setUpEffort: 3,
    suits: ({ limits }) => isUnsteady(limits.concerns),
  },
  { positions: DOWNWARDS, setUpEffort: 2 },
  {
    positions: ['back_lying', 'front_lying', 'side_lying'],
    setUpEffort: 2,
    suits: ({ focus, limits }) => focus === 'unwind' || limits.place === 'bed',
  },
];

/** What counts for and against a route, beside the appeal of its best movements. */
const WEIGHTS = {
  chance: 0.5,
  /** An area that it cannot work, or a minute that it cannot fill. */
  eachLack: -5,
  /** These two are divided by her minutes. */
  setUpEffort: -1.5,
  hardToGetDown: -8,
  eachRoutineOffTheMat: 0.25,
};

/** With these, getting down and up again is an effort that a short routine seldom repays. */
const FLOOR_IS_HARD: Concern[] = ['pregnant', 'pelvic_pain', 'knees', 'hip_replacement'];

const MOST_DRAFTS = 6;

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

/** How many of her latest routines in a row did without the floor. Zero if today's must too. */
function routinesOffTheMat(
  candidates: Candidate[],
  recent: Background['recent']
): number {
  const floorIds = new Set(
    candidates
      .filter(({ movement }) => movement.needsFloor)
      .map(({ movement }) => movement.id)
  );
  const latest = takeWhile(
    recent.filter(({ movementIds }) => movementIds.length > 0),
    ({ movementIds }) => !movementIds.some((id) => floorIds.has(id))
  );
  return floorIds.size > 0 ? latest.length : 0;
}

/**
 * The candidates on each route, the most promising route first. After the last it starts again,
 * leaving more to chance each time, so that no two drafts need be alike.
 */
export function* routesFor(
  candidates: Candidate[],
  wishes: Wishes,
  { seed, recent }: Background
): Generator<Placed[]> {
  const { minutes, areas } = wishes;
  const isFloorHard = wishes.limits.concerns.some((concern) =>
    FLOOR_IS_HARD.includes(concern)
  );
  const matPull =
    WEIGHTS.eachRoutineOffTheMat * routinesOffTheMat(candidates, recent) +
    (isFloorHard ? WEIGHTS.hardToGetDown / minutes : 0);
  const routes = ROUTES.filter(({ suits }) => suits?.(wishes) ?? true)
    .map(({ positions, setUpEffort }, index) => {
      const stopOf = stopFinder(positions);
      const onRoute = candidates.filter((candidate) => stopOf(candidate) >= 0);
      // A movement takes about a minute.
      const appeal = meanBy(onRoute.slice(0, minutes), (candidate) => candidate.appeal);
      const lacks =
        areas.filter((area) => !onRoute.some(({ herAreas }) => herAreas.includes(area)))
          .length +
        Math.max(0, minutes - onRoute.filter(({ distance }) => distance <= 1).length);
      return {
        stopOf,
        onRoute,
        score:
          appeal +
          WEIGHTS.eachLack * lacks +
          (WEIGHTS.setUpEffort * setUpEffort) / minutes +
          WEIGHTS.chance * chance(-1 - index, seed) +
          (positions.some(isDown) ? matPull : 0),
      };
    })
    .filter(({ onRoute }) => onRoute.length > 0)
    .sort((a, b) => b.score - a.score);
  for (let draft = 0; draft < MOST_DRAFTS && routes.length > 0; draft++) {
    const { onRoute, stopOf } = routes[draft % routes.length];
    yield onRoute.map((candidate, index) => ({
      stop: stopOf(candidate),
      ...candidate,
      appeal: candidate.appeal + draft * chance(index, seed + draft),
    }));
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
      // She goes to the wall once: for the last of her moving and the first of her holds.
      ({ placed }) => (placed.prop === 'wall') !== isCalm(placed.movement),
      ({ placed }) => KIND_ORDER.indexOf(placed.movement.kind),
      ({ placed }) => placed.position === 'either' && isCalm(placed.movement),
      ({ placed }) => placed.prop ?? '',
      ({ placed }) => AREAS.indexOf(placed.movement.areas[0]),
    ]
  ).map(({ placed }) => placed);
