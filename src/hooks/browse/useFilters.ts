/** The catalog's filters. "No floor needed" starts from her profile, and again when that changes. */
import { useMemo, useReducer, useState } from 'react';

import { offeredPlace } from '../../services/plan/limits';
import {
  applyFilters,
  type Filtered,
  type Filters,
  NO_FILTERS,
} from '../../services/search/filters';
import { type Findable, prepareSearch } from '../../services/search/search';
import { useAppSelector } from '../store/useStore';

export interface Filtering<Entry = Findable> extends Filtered<Entry> {
  filters: Filters;
  change: (changes: Partial<Filters>) => void;
  /** Returns to her own no-floor answer. */
  clear: () => void;
  /** Builds the search index, so that her first letter need not. */
  prepare: () => void;
}

const changedFilters = (filters: Filters, changes: Partial<Filters>): Filters => ({
  ...filters,
  ...changes,
});

export function useFilters<Entry extends Findable>(
  entries: readonly Entry[]
): Filtering<Entry> {
  const place = useAppSelector((state) =>
    state.profile?.noFloor ? 'no_floor' : 'anywhere'
  );
  const concerns = useAppSelector((state) => state.care.concerns);
  const [chosen, change] = useReducer(changedFilters, { ...NO_FILTERS, place });
  const [followed, setFollowed] = useState(place);
  if (followed !== place) {
    setFollowed(place);
    change({ place });
  }
  return useMemo(() => {
    const filters = { ...chosen, place: offeredPlace(chosen.place, concerns) };
    return {
      ...applyFilters(entries, filters),
      filters,
      change,
      clear: () => change({ ...NO_FILTERS, place }),
      prepare: () => prepareSearch(entries),
    };
  }, [entries, chosen, concerns, place]);
}
