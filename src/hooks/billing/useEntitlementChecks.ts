/** Checks her subscription at launch, on return and on reconnecting. */
import { useEffect } from 'react';

import { refreshEntitlement } from '../../store/thunks/billing';
import { useDevice } from '../device/useDevice';
import { useOnActive } from '../device/useOnActive';
import { useAppDispatch } from '../store/useStore';

export function useEntitlementChecks(): void {
  const dispatch = useAppDispatch();
  const { online } = useDevice();
  useOnActive(() => void dispatch(refreshEntitlement()));
  useEffect(
    () => online.subscribe(() => online.get() && dispatch(refreshEntitlement())),
    [online, dispatch]
  );
}
