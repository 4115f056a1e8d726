/** Renews or refits the suggestion when anything that it was made for changes. */
import { useLayoutEffect } from 'react';

import { refreshSuggestion } from '../../store/thunks/suggestion';
import { usePremium } from '../billing/usePremium';
import { useToday } from '../device/useClock';
import { useAppDispatch, useAppSelector } from '../store/useStore';

/** False for the one render in which the kept suggestion is still another day's. */
export function useFreshSuggestion(): boolean {
  const dispatch = useAppDispatch();
  const day = useToday();
  const premium = usePremium();
  const profile = useAppSelector((state) => state.profile);
  const concerns = useAppSelector((state) => state.care.concerns);
  const sessions = useAppSelector((state) => state.sessions);
  const restSeconds = useAppSelector((state) => state.preferences.restSeconds);
  // Before the paint, so that she never glimpses yesterday's routine.
  useLayoutEffect(() => {
    dispatch(refreshSuggestion({ day, premium }));
  }, [dispatch, day, premium, profile, concerns, sessions, restSeconds]);
  return useAppSelector((state) => state.suggestion?.day === day);
}
