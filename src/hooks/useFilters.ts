/** The catalog's filters. "No floor needed" starts from her profile, and again when that changes. */
import { useState } from 'react';

import type { Filters } from '../services/search/filters';
import { useAppSelector } from './useStore';

export function useFilters(): [Filters, (filters: Filters) => void] {
  const noFloor = useAppSelector((state) => state.profile?.noFloor ?? false);
  const [filters, setFilters] = useState<Filters>({ text: '', areas: [], noFloor });
  const [followed, setFollowed] = useState(noFloor);
  if (followed !== noFloor) {
    setFollowed(noFloor);
    setFilters({ ...filters, noFloor });
  }
  return [filters, setFilters];
}
