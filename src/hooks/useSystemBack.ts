/** Lets Android's back button go back one step inside a screen. */
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useDevice } from './useDevice';

export function useSystemBack(enabled: boolean, goBack: () => void): void {
  const { backButton } = useDevice();
  const listening = useIsFocused() && enabled;
  const onPress = useEffectEvent(() => {
    goBack();
    return true;
  });
  useEffect(
    () => (listening ? backButton.subscribe(() => onPress()) : undefined),
    [backButton, listening]
  );
}
