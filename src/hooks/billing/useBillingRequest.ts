/** Runs one purchase or restore at a time in the whole app, and says how it is going. */
import { useIsFocused } from '@react-navigation/native';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useEffect } from 'react';

import { usePremium } from './usePremium';
import { createSignal } from '../../services/signal';
import type { BillingOutcome } from '../../store/thunks/billing';
import type { BillingService } from '../../types/billing';
import { useDevice, useSignal } from '../device/useDevice';

export const SLOW_AFTER_MS = 10_000;

export type BillingStatus = 'idle' | 'waiting' | 'slow' | BillingOutcome;

interface BillingRequest {
  status: BillingStatus;
  busy: boolean;
  run: (request: () => Promise<BillingStatus>) => Promise<void>;
}

/** Shared between screens, because a purchase goes on after she closes the Paywall. */
const statusOf = weakMapMemoize((_billing: BillingService) =>
  createSignal<BillingStatus>('idle')
);

const isBusy = (status: BillingStatus): boolean =>
  status === 'waiting' || status === 'slow';

export function useBillingRequest(): BillingRequest {
  const { billing, online } = useDevice();
  const shared = statusOf(billing);
  const status = useSignal(shared);
  const premium = usePremium();
  const focused = useIsFocused();

  // An outcome is shown only while it is true: until she leaves, gets premium or reconnects.
  useEffect(() => {
    const forget = (): void => shared.set(isBusy(shared.get()) ? shared.get() : 'idle');
    return focused ? forget : undefined;
  }, [shared, focused]);
  useEffect(() => {
    if (!isBusy(shared.get()) && !(premium && shared.get() === 'unlocked')) {
      shared.set('idle');
    }
  }, [shared, premium]);
  useEffect(
    () =>
      online.subscribe(
        () => online.get() && shared.get() === 'unreachable' && shared.set('idle')
      ),
    [shared, online]
  );

  return {
    status: focused ? status : 'idle',
    busy: isBusy(status),
    async run(request) {
      if (isBusy(shared.get())) {
        return;
      }
      shared.set('waiting');
      // A slow request is not given up on: she may be paying, and its answer still counts.
      const timer = setTimeout(() => shared.set('slow'), SLOW_AFTER_MS);
      shared.set(await request());
      clearTimeout(timer);
    },
  };
}
