/** Whether the camera may be used, checked again each time she comes back from settings. */
import { useState } from 'react';

import type { PermissionAnswer } from '../../types/device';
import { useDevice } from '../device/useDevice';
import { useOnActive } from '../device/useOnActive';

export type CameraRefusal = 'denied' | 'unavailable';

export interface CameraAccess {
  granted: boolean;
  /** Null while she has not answered, too. */
  refusal: CameraRefusal | null;
  ask: () => Promise<void>;
}

export function useCameraAccess(): CameraAccess {
  const { permissions } = useDevice();
  const [answer, setAnswer] = useState<PermissionAnswer>('askable');
  const [asked, setAsked] = useState(false);

  const learn = (how: 'check' | 'request'): Promise<void> =>
    permissions[how]('camera').then(setAnswer, () => setAnswer('unavailable'));

  useOnActive(() => learn('check'));

  const refusals: Record<PermissionAnswer, CameraRefusal | null> = {
    granted: null,
    // Android still says "askable" after a no.
    askable: asked ? 'denied' : null,
    blocked: 'denied',
    unavailable: 'unavailable',
  };
  return {
    granted: answer === 'granted',
    refusal: refusals[answer],
    async ask() {
      if (answer === 'askable' && !asked) {
        await learn('request');
        setAsked(true);
      }
    },
  };
}
