/** Runs one request to the app store at a time, and says how it is going. */
import { useCallback, useEffect, useRef, useState } from 'react';

import type { BillingOutcome } from '../../store/thunks/billing';

const SLOW_AFTER = 10_000;

export type BillingStatus = 'idle' | 'waiting' | 'slow' | BillingOutcome;

type Run = (request: () => Promise<BillingStatus>) => Promise<void>;

export function useBillingRequest(): [BillingStatus, Run] {
  const [status, setStatus] = useState<BillingStatus>('idle');
  const patience = useRef<ReturnType<typeof setTimeout>>(undefined);

  const run = useCallback<Run>(async (request) => {
    if (patience.current) {
      return;
    }
    const settle = (next: BillingStatus): void => {
      clearTimeout(patience.current);
      patience.current = undefined;
      setStatus(next);
    };
    setStatus('waiting');
    // A slow request is not given up on: she may be paying, and its answer still counts.
    patience.current = setTimeout(() => settle('slow'), SLOW_AFTER);
    settle(await request());
  }, []);

  useEffect(() => () => clearTimeout(patience.current), []);
  return [status, run];
}
