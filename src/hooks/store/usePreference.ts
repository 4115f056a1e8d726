/** One of her Player preferences and its setter. */
import { useCallback } from 'react';

import { useAppDispatch, useAppSelector } from './useStore';
import { preferencesChanged } from '../../store/slices/preferencesSlice';
import type { Preferences } from '../../types/player';

export function usePreference<Name extends keyof Preferences>(
  name: Name
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const dispatch = useAppDispatch();
  return [
    useAppSelector((state) => state.preferences[name]),
    useCallback(
      (value) => dispatch(preferencesChanged({ [name]: value })),
      [dispatch, name]
    ),
  ];
}
