/** The catalog's filters. "No floor needed" starts from her profile, and again when that changes. */
import { useMemo, useReducer, useState } from 'react';

import {
  applyFilters,
  NO_FILTERS,
  type Filters,
  type Findable,
} from '../../services/search/filters';
import { useAppSelector } from '../store/useStore';

interface Filtering<Entry> {
  filters: Filters;
  changeFilters: (changes: Partial<Filters>) => void;
  found: Entry[];
}

const changedFilters = (filters: Filters, changes: Partial<Filters>): Filters => ({
  ...filters,
  ...changes,
});

export function useFilters<Entry extends Findable>(
  entries: readonly Entry[]
): Filtering<Entry> {
  const noFloor = useAppSelector((state) => state.profile?.noFloor ?? false);
  const [filters, changeFilters] = useReducer(changedFilters, { ...NO_FILTERS, noFloor });
  const [followed, setFollowed] = useState(noFloor);
  if (followed !== noFloor) {
    setFollowed(noFloor);
    changeFilters({ noFloor });
  }
  const found = useMemo(() => applyFilters(entries, filters), [entries, filters]);
  return { filters, changeFilters, found };
}
