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
import type { SuggestedItem, Wishes } from './types';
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
  const sharedWith = (others: string[]): number =>
    ids.filter((id) => others.includes(id)).length;

  const faults: [weight: number, count: number | boolean][] = [
    [40, secondsOff > 60],
    [20, areas.filter((area) => !touched.includes(area)).length / (minutes < 5 ? 20 : 1)],
    [10, !isCalm(ending) || (focus === 'unwind' && ending.kind !== 'breathing')],
    [10, played[0].kind !== 'mobility'],
    [8, areas.filter((area) => touched.includes(area) && !worked.includes(area)).length],
    [6, keptIds.filter((id) => !ids.includes(id)).length],
    [4, chosen.filter(({ distance }) => distance > 1).length],
    [
      4,
      sumBy(onHerAreas, 'workSeconds') <
        secondsOwed(sumBy(segments, 'workSeconds'), areas),
    ],
    [
      4,
      recent.filter(
        ({ daysAgo, movementIds }) =>
          daysAgo <= 1 && 2 * sharedWith(movementIds) > ids.length
      ).length,
    ],
    [
      4,
      recent.some(
        ({ movementIds }) =>
          movementIds.length === items.length && sharedWith(movementIds) === ids.length
      ),
    ],
    [2, items.length - ids.length],
    [2, secondsOff > SLACK_SECONDS],
    [2, limits.place !== 'bed' && onFloor > 0 && 3 * onFloor < items.length + 1],
    [1, wantsStrength(wishes) && !played.some(({ isStrength }) => isStrength)],
  ];
  return sum(faults.map(([weight, count]) => weight * Number(count)));
}

/** Empty only when she has left out every movement that she could do. */
export function compose(wishes: Wishes, background: Background): SuggestedItem[] {
  const { recent, seed } = background;
  const lastIds = new Set(
    recent.find(({ daysAgo, movementIds }) => daysAgo <= 1 && movementIds.length > 0)
      ?.movementIds
  );
  let best = { items: [] as SuggestedItem[], faults: Infinity };
  for (const route of routesFor(candidatesFor(wishes, background), wishes, seed)) {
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
