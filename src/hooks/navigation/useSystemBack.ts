/** Lets Android's back button go back one step inside a screen. */
import { useEffect, useEffectEvent } from 'react';

import { useDevice } from '../device/useDevice';

export function useSystemBack(enabled: boolean, goBack: () => void): void {
  const { backButton } = useDevice();
  const onPress = useEffectEvent(() => {
    goBack();
    return true;
  });
  useEffect(
    () => (enabled ? backButton.subscribe(() => onPress()) : undefined),
    [backButton, enabled]
  );
}
