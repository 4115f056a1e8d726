/** Runs a call about her account that a button starts, and words its outcome. */
import { useState } from 'react';

import { failureMessage } from '../../services/sync/failureMessage';
import type { AppThunk } from '../../store/types';
import { useDevice } from '../device/useDevice';
import { useAppDispatch } from '../store/useStore';

interface AccountCall {
  busy: boolean;
  successes: number;
  /** The props of a Notice. */
  notice: { message: string; error?: boolean } | null;
  run(call: AppThunk<Promise<void>>): Promise<void>;
  dismiss(): void;
}

export function useAccountCall(successMessage: string): AccountCall {
  const dispatch = useAppDispatch();
  const { screenReader } = useDevice();
  const [busy, setBusy] = useState(false);
  const [successes, setSuccesses] = useState(0);
  const [notice, setNotice] = useState<AccountCall['notice']>(null);

  async function run(call: AppThunk<Promise<void>>): Promise<void> {
    setBusy(true);
    setNotice(null);
    try {
      await dispatch(call);
      setSuccesses(successes + 1);
      setNotice({ message: successMessage });
      screenReader.announce(successMessage);
    } catch (error) {
      setNotice({ message: failureMessage(error), error: true });
    }
    setBusy(false);
  }

  return { busy, successes, notice, run, dismiss: () => setNotice(null) };
}
