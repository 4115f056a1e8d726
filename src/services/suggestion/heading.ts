/** A suggestion's title and picture. Both are true of it, and neither was the last one's. */
import sortBy from 'lodash-es/sortBy';
import uniq from 'lodash-es/uniq';
import upperFirst from 'lodash-es/upperFirst';

import { worksAny } from './coverage';
import { routinesSince } from './recent';
import { INCIDENTAL } from './traits';
import type { RecentRoutine, Wishes } from './types';
import { MAX_TITLE_LENGTH } from '../../../contract/values';
import { areasOf, type CatalogRoutine, isForOccasion, itemMovement } from '../../catalog';
import { i18n } from '../../i18n';
import { sentenceList } from '../../i18n/format/lists';
import type { Area } from '../../types/movement';
import type { MovementTarget } from '../../types/records';
import { positionsOf } from '../plan/positions';
import { coverChoices, propsOf } from '../routine/facts';

const LOWER_BODY: Area[] = ['lower_back', 'hips', 'legs', 'feet'];

const isWithin = <Value>(some: readonly Value[], all: readonly Value[]): boolean =>
  some.every((value) => all.includes(value));

/**
 * Lissom cannot know her situation, and a suggestion lasts all day. A title that names a concern
 * would also sync with the session.
 */
function isTitleTrue(
  source: CatalogRoutine,
  items: readonly MovementTarget[],
  wishes: Wishes
): boolean {
  const [before, now] = [source.items.map(itemMovement), items.map(itemMovement)];
  const kept = now.filter((movement) => before.includes(movement)).length;
  return (
    !isForOccasion(source) &&
    (source.place ?? wishes.limits.place) === wishes.limits.place &&
    source.plannedMinutes === wishes.minutes &&
    3 * kept >= 2 * Math.max(now.length, before.length) &&
    isWithin(source.areas, areasOf(items)) &&
    isWithin(propsOf(source.items), propsOf(items)) &&
    isWithin(
      before.map(({ kind }) => kind),
      now.map(({ kind }) => kind)
    ) &&
    uniq(positionsOf(source.items)).join() ===
      uniq(positionsOf(items, wishes.limits)).join()
  );
}

/** "neck and shoulder", as in "Neck and shoulder release". */
function partName(areas: readonly Area[]): string {
  const isBack = (area: Area): boolean => area === 'upper_back' || area === 'lower_back';
  const saysBack = areas.length > 2 || areas.filter(isBack).length === 2;
  const names = uniq(areas.map((area) => (saysBack && isBack(area) ? 'back' : area)));
  if (names.length > 0 && names.length <= 3) {
    return sentenceList(names.map((name) => i18n.t(`today.part.${name}`)));
  }
  return i18n.t(`today.part.${areas.join() === LOWER_BODY.join() ? 'lower' : 'whole'}`);
}

/** Titles that end alike, as "Whole-body mobility" and "All-over mobility" do, read as the same. */
const lastWord = (title: string): string => title.slice(title.lastIndexOf(' ') + 1);

export function titleFor(
  items: readonly MovementTarget[],
  source: CatalogRoutine | undefined,
  wishes: Wishes,
  recent: readonly RecentRoutine[]
): string {
  if (
    source &&
    isTitleTrue(source, items, wishes) &&
    !recent.some(({ daysAgo, title }) => daysAgo <= 1 && title === source.title)
  ) {
    return source.title;
  }
  const worked = areasOf(items);
  const hers = worked.filter((area) => wishes.areas.includes(area));
  const kinds = items.map((item) => itemMovement(item).kind);
  const style =
    wishes.focus === 'posture' && !kinds.includes('strength')
      ? 'ease_stiffness'
      : wishes.focus;
  const titles = i18n
    .t(`today.titles.${style}`, {
      returnObjects: true,
      part: partName(hers.length > 0 ? hers : worked),
    })
    .map((title) => upperFirst(title));
  return sortBy(titles, [
    (title) => title.length > MAX_TITLE_LENGTH,
    (title) => -routinesSince(recent, (past) => lastWord(past.title) === lastWord(title)),
  ])[0];
}

/** Undefined for a routine with no items. `chosen` stays for as long as it is among them. */
export function coverFor(
  items: readonly MovementTarget[],
  areas: readonly Area[],
  { recent = [], chosen }: { recent?: readonly RecentRoutine[]; chosen?: string }
): string | undefined {
  const bestPictures = coverChoices(items, { areas });
  const wasShown = (id: string, days: number): boolean =>
    recent.some(({ daysAgo, cover }) => daysAgo <= days && cover === id);
  return sortBy(items.map(itemMovement), [
    ({ id }) => id !== chosen,
    (movement) => !worksAny(movement, areas),
    ({ id }) => id === recent.find(({ cover }) => cover)?.cover,
    ({ id }) => wasShown(id, 1),
    (movement) => !areas.includes(movement.areas[0]) || INCIDENTAL.includes(movement.id),
    ({ id }) => wasShown(id, 6),
    ({ id }) => bestPictures.indexOf(id),
  ])[0]?.id;
}
