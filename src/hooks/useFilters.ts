/** The catalog's filters. "No floor needed" starts from her profile, and again when that changes. */
import { useMemo, useState } from 'react';

import { applyFilters, type Filters, type Findable } from '../services/search/filters';
import { useAppSelector } from './useStore';

interface Filtering<Entry> {
  filters: Filters;
  setFilters: (filters: Filters) => void;
  found: Entry[];
}

export function useFilters<Entry extends Findable>(
  entries: readonly Entry[]
): Filtering<Entry> {
  const noFloor = useAppSelector((state) => state.profile?.noFloor ?? false);
  const [filters, setFilters] = useState<Filters>({ text: '', areas: [], noFloor });
  const [followed, setFollowed] = useState(noFloor);
  if (followed !== noFloor) {
    setFollowed(noFloor);
    setFilters({ ...filters, noFloor });
  }
  const found = useMemo(() => applyFilters(entries, filters), [entries, filters]);
  return { filters, setFilters, found };
}
