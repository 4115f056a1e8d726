/** The movements that she could be given today, each rated on its own merits. */
import memoize from 'lodash-es/memoize';
import sum from 'lodash-es/sum';
import sumBy from 'lodash-es/sumBy';

import { areasUnserved, distanceFrom, worksAny } from './coverage';
import { dosedItem } from './dose';
import {
  BALANCES,
  EXTENSIONS,
  FAMILIES,
  INCIDENTAL,
  LIVELY,
  PELVIC_FLOOR,
} from './traits';
import type { RecentRoutine, SuggestedItem, Wishes } from './types';
import { AREAS } from '../../../contract/values';
import { workedAreas } from '../../catalog';
import { propFor } from '../../catalog/movements';
import type { Area, Movement, Prop } from '../../types/movement';
import { allowedMovements, isPlayedGentler } from '../plan/limits';
import { positionOf } from '../plan/positions';
import { secondsOf, timelineOf } from '../player/timeline';

export interface Candidate {
  movement: Movement;
  item: SuggestedItem;
  position: Movement['position'];
  /** Of the form that she would get. */
  prop: Prop | undefined;
  /** Strength, or a lively movement. */
  isEffort: boolean;
  workSeconds: number;
  /** With its rest and its change of sides. */
  seconds: number;
  /** Those of her areas that it works, its main one first. */
  herAreas: Area[];
  /** Steps along the body to the nearest of her areas. */
  distance: number;
  family: string;
  appeal: number;
}

/** What else bears on today's choice of movements. */
export interface Background {
  /** Newest first. */
  recent: readonly RecentRoutine[];
  /** The source's movements. */
  sourceIds: readonly string[];
  /** The movements of a routine that is being refitted, and those of them that she chose. */
  keptIds: readonly string[];
  swappedInIds: readonly string[];
  /** The same seed always gives the same routine. */
  seed: number;
}

/** What counts for and against a movement. */
const WEIGHTS = {
  chance: 1.5,
  kept: 30,
  swappedIn: 10,
  inSource: 1.5,
  onHerAreas: 1.5,
  /** For each step from its main area to hers. */
  mainAreaAway: -1,
  /** Divided by the days since, and added up over the fortnight. */
  doneLately: -2,
  /** For her area's part of last week's movements, above or below an even share. */
  areaServedLately: -4,
  incidental: -5,
  goodForBones: 1.5,
  balanceForBones: 1,
  /** It outweighs being incidental, and being strength work. */
  pelvicFloorAroundBirth: 11,
  standingToUnwind: -0.7,
  livelyToUnwind: -2,
};

const PRIME = 65_537;

/** From 0 to 1, and unrelated from one index or seed to the next. */
export function chance(index: number, seed: number): number {
  const mixed = Math.abs(index * 7_919 + seed * 104_729) % PRIME;
  return ((mixed * mixed * mixed) % PRIME) / PRIME;
}

const FAMILY_OF = new Map(FAMILIES.flatMap((ids) => ids.map((id) => [id, ids[0]])));

/** An item's work, and that with its change of sides. */
const timesOf = memoize(
  (item: SuggestedItem) => {
    const segments = timelineOf([item]);
    return {
      work: sumBy(segments, 'workSeconds'),
      whole: secondsOf(segments) - segments[0].gapSeconds,
    };
  },
  ({ movementId, target, side }) => `${movementId} ${target} ${side}`
);

/** Rested movements stay away, as strength does from unwinding, unless an area has no others. */
function suitableMovements(
  { limits, rested, focus, areas }: Wishes,
  keptIds: readonly string[]
): Movement[] {
  const allowed = allowedMovements(limits);
  const unwanted = allowed
    .filter(
      ({ id, isStrength }) => rested.includes(id) || (isStrength && focus === 'unwind')
    )
    .map(({ id }) => id)
    .filter((id) => !keptIds.includes(id));
  if (unwanted.length === 0 || unwanted.length === allowed.length) {
    return allowed;
  }
  const needy = areasUnserved(areas, {
    ...limits,
    leftOut: [...limits.leftOut, ...unwanted],
  });
  return allowed.filter(
    (movement) => !unwanted.includes(movement.id) || worksAny(movement, needy)
  );
}

/** By movement id: the sum of `weightOf` over the routines that held it. */
function tally(
  recent: readonly RecentRoutine[],
  weightOf: (daysAgo: number) => number
): (id: string) => number {
  const sums = new Map<string, number>();
  for (const { daysAgo, movementIds } of recent) {
    const weight = weightOf(daysAgo);
    movementIds.forEach((id) => sums.set(id, (sums.get(id) ?? 0) + weight));
  }
  return (id) => sums.get(id) ?? 0;
}

/** The most appealing come first. */
export function candidatesFor(wishes: Wishes, background: Background): Candidate[] {
  const { areas, focus, limits } = wishes;
  const { recent, sourceIds, keptIds, swappedInIds, seed } = background;
  const distances = Object.fromEntries(
    AREAS.map((area) => [area, distanceFrom(areas, area)])
  );
  const staleness = tally(recent, (daysAgo) => 1 / Math.max(daysAgo, 0.75));
  const timesLastWeek = tally(recent, (daysAgo) => (daysAgo < 7 ? 1 : 0));
  const hasThinBones = limits.concerns.includes('bones');
  const isAroundBirth =
    limits.concerns.includes('pregnant') || limits.concerns.includes('recent_birth');

  const candidates = suitableMovements(wishes, keptIds).map(
    (movement, index): Candidate => {
      const { id, kind, isStrength } = movement;
      const item = dosedItem(movement, wishes);
      const times = timesOf(item);
      const isIncidental = INCIDENTAL.includes(id);
      const herAreas = workedAreas(movement).filter((area) => distances[area] === 0);
      const mainDistance = distances[movement.areas[0]];
      return {
        movement,
        item,
        position: positionOf(movement, limits),
        prop: propFor(movement, {
          gentler: isPlayedGentler(movement, limits, item.gentler),
        }),
        isEffort: isStrength || LIVELY.includes(id),
        workSeconds: times.work,
        seconds: times.whole + wishes.restSeconds,
        herAreas,
        distance:
          kind === 'breathing'
            ? 1
            : Math.min(...movement.areas.map((area) => distances[area])),
        family: FAMILY_OF.get(id) ?? id,
        appeal:
          WEIGHTS.chance * chance(index, seed) +
          WEIGHTS.doneLately * staleness(id) +
          WEIGHTS.mainAreaAway *
            (kind === 'breathing' ? mainDistance / 4 : mainDistance) +
          (herAreas.length > 0 ? WEIGHTS.onHerAreas : 0) +
          (keptIds.includes(id) ? WEIGHTS.kept : 0) +
          (swappedInIds.includes(id) ? WEIGHTS.swappedIn : 0) +
          (sourceIds.includes(id) ? WEIGHTS.inSource : 0) +
          (isIncidental ? WEIGHTS.incidental : 0) +
          (isAroundBirth && id === PELVIC_FLOOR ? WEIGHTS.pelvicFloorAroundBirth : 0) +
          (focus === 'unwind' && LIVELY.includes(id) ? WEIGHTS.livelyToUnwind : 0) +
          (hasThinBones && !isIncidental && (isStrength || EXTENSIONS.includes(id))
            ? WEIGHTS.goodForBones + (BALANCES.includes(id) ? WEIGHTS.balanceForBones : 0)
            : 0) +
          (focus === 'unwind' && movement.position === 'standing'
            ? WEIGHTS.standingToUnwind
            : 0),
      };
    }
  );

  const byArea = areas.map((area) =>
    candidates.filter(({ herAreas }) => herAreas[0] === area)
  );
  const served = byArea.map((group) =>
    sumBy(group, ({ movement }) => timesLastWeek(movement.id))
  );
  const total = sum(served);
  byArea.forEach((group, at) => {
    const excess = total > 0 ? served[at] / total - 1 / areas.length : 0;
    group.forEach((candidate) => (candidate.appeal += WEIGHTS.areaServedLately * excess));
  });
  return candidates.sort((a, b) => b.appeal - a.appeal);
}
