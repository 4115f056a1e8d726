/** Checks her subscription at launch, on return, on reconnecting and when the app store has news. */
import { useEffect } from 'react';

import { refreshEntitlement } from '../../store/thunks/billing';
import { useDevice } from '../device/useDevice';
import { useOnActive } from '../device/useOnActive';
import { useAppDispatch } from '../store/useStore';

export function useEntitlementChecks(): void {
  const dispatch = useAppDispatch();
  const { billing, online } = useDevice();
  useOnActive(() => void dispatch(refreshEntitlement()));
  useEffect(
    () => online.subscribe(() => online.get() && dispatch(refreshEntitlement())),
    [online, dispatch]
  );
  useEffect(
    () => billing.onChange(() => void dispatch(refreshEntitlement())),
    [billing, dispatch]
  );
}
