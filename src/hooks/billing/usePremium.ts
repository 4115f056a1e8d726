/** Whether she has premium, and what is locked without it. */
import { useCallback } from 'react';

import { isPremium } from '../../services/billing/entitlement';
import { isLocked, type Lockable } from '../../services/billing/locks';
import { selectAccess } from '../../store/selectors/plans';
import { useClockValue } from '../device/useClock';
import { useAppSelector } from '../store/useStore';

export function usePremium(): boolean {
  const entitlement = useAppSelector((state) => state.entitlement);
  return useClockValue((clock) => isPremium(entitlement, clock.now()));
}

export function useIsLocked(): (thing: Lockable) => boolean {
  const premium = usePremium();
  const access = useAppSelector((state) => selectAccess(state, premium));
  return useCallback((thing) => isLocked(thing, access), [access]);
}
