/** Whether the wellness notice shows: once, during the "get ready" of her first routine. */
import { useEffect, useState } from 'react';

import { usePlayerValue } from './usePlayer';
import { isOpening } from '../../services/player/display';
import { preferencesChanged } from '../../store/slices/preferencesSlice';
import { useAppStore } from '../store/useStore';

export function useWellnessNotice(): boolean {
  const store = useAppStore();
  // Read once, or noting it as seen would render the whole Player again.
  const [due] = useState(() => !store.getState().preferences.wellnessNoticeSeen);
  const showing = usePlayerValue((state) => due && isOpening(state));
  useEffect(() => {
    if (due && !showing) {
      store.dispatch(preferencesChanged({ wellnessNoticeSeen: true }));
    }
  }, [due, showing, store]);
  return showing;
}
