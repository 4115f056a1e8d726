/** The catalog's filters, for routines in Browse and movements in the picker. */
import partition from 'lodash-es/partition';
import sortBy from 'lodash-es/sortBy';

import { nearestLength } from './relevance';
import { type Findable, isUnsuited, search } from './search';
import { areaOverlap, findBuiltin } from '../../catalog';
import {
  type Situation,
  SITUATION_GROUPS,
  type SituationGroup,
} from '../../catalog/routines/situations';
import type { Area, Place } from '../../types/movement';
import type { Minutes } from '../../types/records';
import { allFitPlace, fitsPlace } from '../plan/limits';

export interface Filters {
  text: string;
  /** It must work at least one of these. None means any. */
  areas: Area[];
  place: Place;
  minutes: Minutes | null;
  group: SituationGroup | null;
}

export type FilterName = Exclude<keyof Filters, 'text'>;

export const NO_FILTERS: Filters = {
  text: '',
  areas: [],
  place: 'anywhere',
  minutes: null,
  group: null,
};

export interface Filtered<Entry> {
  found: Entry[];
  /** What she would miss, and should be told of. */
  hidden: Entry[];
  hiddenBy: FilterName[];
}

/** Whether "No floor needed" is on. Movements for the bed are floor movements anywhere else. */
export const isNoFloor = (place: Place): boolean =>
  place !== 'anywhere' && place !== 'bed';

/** Whether anything but "No floor needed" is on, which for many it always is. */
export const isLooking = ({ text, areas, place, minutes, group }: Filters): boolean =>
  text.trim() !== '' ||
  areas.length > 0 ||
  minutes !== null ||
  group !== null ||
  (place !== 'anywhere' && place !== 'no_floor');

/** Where the group comes among the routine's situations, or -1. */
function rankIn(group: SituationGroup, { id }: Findable): number {
  const grouped: readonly Situation[] = SITUATION_GROUPS[group];
  return findBuiltin(id)?.situations.findIndex((each) => grouped.includes(each)) ?? -1;
}

const PASSES: Record<FilterName, (entry: Findable, filters: Filters) => boolean> = {
  group: (entry, { group }) => !group || rankIn(group, entry) >= 0,
  areas: (entry, { areas }) =>
    areas.length === 0 || areas.some((area) => entry.areas.includes(area)),
  place: (entry, { place }) =>
    'items' in entry ? allFitPlace(entry.items, place) : fitsPlace(entry, place),
  minutes: (entry, { minutes }) =>
    !minutes || ('items' in entry && nearestLength(entry.minutes) === minutes),
};

const FILTER_NAMES = Object.keys(PASSES) as FilterName[];

/** A search's order, or else the closest fits first. Routines that do not suit her go last. */
export function applyFilters<Entry extends Findable>(
  entries: readonly Entry[],
  filters: Filters
): Filtered<Entry> {
  const { text, areas, group } = filters;
  const isSearch = text.trim() !== '';
  const passes = (entry: Entry): boolean =>
    FILTER_NAMES.every((name) => PASSES[name](entry, filters));
  const sought = isSearch
    ? search(entries, text)
    : entries.filter((entry) => PASSES.group(entry, filters));
  const [passing, failing] = partition(sought, passes);

  const missesAll = isSearch
    ? failing[0] === sought[0]
    : passing.length === 0 && group !== null;
  const isMissed = (entry: Entry): boolean =>
    missesAll ||
    entry.kind === 'custom' ||
    // She may well expect "No floor needed" to let these through.
    (group !== null &&
      filters.place === 'no_floor' &&
      'items' in entry &&
      entry.place === 'bed');
  const hidden = failing.filter(isMissed);
  return {
    found: isSearch
      ? passing
      : sortBy(passing, [
          isUnsuited,
          (entry) => group && rankIn(group, entry),
          (entry) => -areaOverlap(entry.areas, areas),
          (entry) => findBuiltin(entry.id)?.place !== filters.place,
        ]),
    hidden,
    hiddenBy: FILTER_NAMES.filter((name) =>
      hidden.some((entry) => !PASSES[name](entry, filters))
    ),
  };
}
