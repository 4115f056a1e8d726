/** The catalog's filters, for routines in Browse and movements in the picker. */
import type { ParseKeys } from 'i18next';
import compact from 'lodash-es/compact';
import memoize from 'lodash-es/memoize';

import { indexOf, matcherFor } from './match';
import { findBuiltin, movementOf } from '../../catalog';
import { i18n } from '../../i18n';
import type { Area, Movement } from '../../types/movement';
import type { Routine } from '../../types/records';
import { propsOf } from '../routine/facts';

export interface Filters {
  text: string;
  /** It must work at least one of these. None means any. */
  areas: Area[];
  noFloor: boolean;
}

export const NO_FILTERS: Filters = { text: '', areas: [], noFloor: false };

export type Findable = Routine | Movement;

interface Indexes {
  name: string[];
  all: string[];
}

const indexOfText = memoize((key: ParseKeys) => indexOf([i18n.t(key)]));

/** Its areas, its props, and a built-in routine's focus. */
function factsOf(entry: Findable): string[] {
  const props = 'items' in entry ? propsOf(entry.items) : compact([entry.prop]);
  const focuses = compact([findBuiltin(entry.id)?.focus]);
  return [
    ...entry.areas.flatMap((area) => indexOfText(`common.area.${area}`)),
    ...props.flatMap((prop) => indexOfText(`movement.prop.${prop}`)),
    ...focuses.flatMap((focus) => indexOfText(`onboarding.focuses.${focus}.title`)),
  ];
}

const known = new WeakMap<Findable, Indexes>();

function indexesOf(entry: Findable): Indexes {
  let indexes = known.get(entry);
  if (!indexes) {
    const name = indexOf(['items' in entry ? entry.title : entry.name]);
    const facts = factsOf(entry);
    const inside =
      'items' in entry
        ? entry.items.flatMap((item) => indexesOf(movementOf(item)).name)
        : [];
    indexes = { name, all: [...name, ...facts, ...inside] };
    known.set(entry, indexes);
  }
  return indexes;
}

/** What passes the filters: matches by name first, then those closest to the chosen areas. */
export function applyFilters<Entry extends Findable>(
  entries: readonly Entry[],
  { text, areas, noFloor }: Filters
): Entry[] {
  const matcher = matcherFor(text);
  const matches = (entry: Entry, part: keyof Indexes): boolean =>
    text === '' || matcher(indexesOf(entry)[part]);
  const overlap = (entry: Entry): number => {
    const shared = entry.areas.filter((area) => areas.includes(area)).length;
    return shared / (entry.areas.length + areas.length - shared);
  };
  return entries
    .filter(
      (entry) =>
        !(noFloor && entry.needsFloor) &&
        (areas.length === 0 || overlap(entry) > 0) &&
        matches(entry, 'all')
    )
    .map((entry, place) => ({
      entry,
      place,
      rank: (matches(entry, 'name') ? 2 : 0) + overlap(entry),
    }))
    .sort((a, b) => b.rank - a.rank || a.place - b.place)
    .map(({ entry }) => entry);
}
