/** Renews the suggestion when the day turns, her profile changes or premium ends. */
import { useLayoutEffect } from 'react';

import { refreshSuggestion } from '../../store/thunks/suggestion';
import { usePremium } from '../billing/usePremium';
import { useToday } from '../device/useClock';
import { useAppDispatch, useAppSelector } from '../store/useStore';

export function useFreshSuggestion(): void {
  const dispatch = useAppDispatch();
  const day = useToday();
  const premium = usePremium();
  const profile = useAppSelector((state) => state.profile);
  // Before the paint, so that she never glimpses yesterday's routine.
  useLayoutEffect(() => {
    dispatch(refreshSuggestion({ day, premium }));
  }, [dispatch, day, premium, profile]);
}
