/** The Paywall for a subscriber whom the app store has not confirmed for a week. It sells nothing. */
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBillingRequest } from '../../hooks/billing/useBillingRequest';
import { useAppDispatch } from '../../hooks/store/useStore';
import { refreshEntitlement } from '../../store/thunks/billing';
import { Button, EmptyState, Screen } from '../ui';
import { BillingNotice } from './BillingNotice';

export function OnHold({ close }: { close: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { status, busy, run } = useBillingRequest();
  const askAgain = (): Promise<void> =>
    run(async () => ((await dispatch(refreshEntitlement())) ? 'idle' : 'unreachable'));
  return (
    <Screen
      bar={close}
      footer={
        <>
          <BillingNotice status={status} />
          <Button label={t('common.tryAgain')} busy={busy} onPress={askAgain} />
        </>
      }
    >
      <EmptyState
        icon="timer-sand"
        title={t('paywall.subscription.unconfirmed')}
        message={t('paywall.onHold')}
      />
    </Screen>
  );
}
