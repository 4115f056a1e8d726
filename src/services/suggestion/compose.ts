/** Composes today's items: drafts a routine along each route, until one has no fault. */
import sum from 'lodash-es/sum';
import sumBy from 'lodash-es/sumBy';
import uniq from 'lodash-es/uniq';

import { wantsStrength } from './appeal';
import { type Background, candidatesFor } from './candidates';
import { chooseAlong } from './choose';
import { secondsOwed, worksAny } from './coverage';
import { fitLength, SLACK_SECONDS, timelineFor } from './length';
import { type Placed, routesFor } from './routes';
import type { RecentRoutine, SuggestedItem, Wishes } from './types';
import { areasOf, itemsPerArea } from '../../catalog';
import { isCalm } from '../plan/substitution';
import { secondsOf } from '../player/timeline';

/** The weight of a draft's faults. Zero for one that keeps every promise. */
function faultsOf(
  chosen: readonly Placed[],
  items: readonly SuggestedItem[],
  wishes: Wishes,
  { recent, keptIds }: Background
): number {
  const { areas, focus, minutes, limits } = wishes;
  const played = chosen.map(({ movement }) => movement);
  const ids = uniq(played.map(({ id }) => id));
  const ending = played[played.length - 1];
  const segments = timelineFor(items, wishes);
  const onHerAreas = segments.filter(({ movement }) => worksAny(movement, areas));
  const secondsOff = Math.abs(secondsOf(segments) - minutes * 60);
  const [touched, worked] = [areasOf(items), areasOf(items, itemsPerArea(minutes))];
  const onFloor = played.filter(({ needsFloor }) => needsFloor).length;
  const sharedWith = ({ movementIds }: RecentRoutine): number =>
    ids.filter((id) => movementIds.includes(id)).length;
  const isTooLike = (past: RecentRoutine): boolean =>
    past.daysAgo <= 1 && 2 * sharedWith(past) > ids.length;
  const isSameAs = (past: RecentRoutine): boolean =>
    past.movementIds.length === items.length && sharedWith(past) === ids.length;
  const secondsShort =
    secondsOwed(sumBy(segments, 'workSeconds'), areas) - sumBy(onHerAreas, 'workSeconds');
  // Two minutes cannot reach many areas, nor spare a fifth of itself for a closing breath.
  const isBrief = minutes < 5;
  const untouched = areas.filter((area) => !touched.includes(area)).length;

  const faults: [weight: number, count: number | boolean][] = [
    [60, secondsOff > 60],
    [30, isBrief && areas.length > 3 ? 0 : untouched],
    [20, !isCalm(ending) || (focus === 'unwind' && ending.kind !== 'breathing')],
    [20, played[0].kind !== 'mobility'],
    [10, areas.filter((area) => touched.includes(area) && !worked.includes(area)).length],
    [8, keptIds.filter((id) => !ids.includes(id)).length],
    [7, chosen.filter(({ distance }) => distance > 1).length],
    [6, items.length - ids.length],
    [5, !isBrief && secondsShort > 0],
    [4, recent.some(isSameAs)],
    [3, recent.filter(isTooLike).length],
    [2, secondsOff > SLACK_SECONDS],
    [2, limits.place !== 'bed' && onFloor > 0 && 3 * onFloor <= items.length],
    [1, wantsStrength(wishes) && !played.some(({ isStrength }) => isStrength)],
  ];
  return sum(faults.map(([weight, count]) => weight * Number(count)));
}

/** Empty only when she has left out every movement that she could do. */
export function compose(wishes: Wishes, background: Background): SuggestedItem[] {
  const { recent } = background;
  const lastIds = new Set(
    recent.find(({ daysAgo, movementIds }) => daysAgo <= 1 && movementIds.length > 0)
      ?.movementIds
  );
  let best = { items: [] as SuggestedItem[], faults: Infinity };
  for (const route of routesFor(candidatesFor(wishes, background), wishes, background)) {
    const chosen = chooseAlong(route, wishes, lastIds);
    const items = fitLength(
      chosen.map(({ item }) => item),
      wishes
    );
    const faults = faultsOf(chosen, items, wishes, background);
    if (faults === 0) {
      return items;
    }
    best = faults < best.faults ? { items, faults } : best;
  }
  return best.items;
}
