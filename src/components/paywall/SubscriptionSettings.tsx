/** The Subscription section of Settings: its status, manage and restore. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBillingRequest } from '../../hooks/billing/useBillingRequest';
import { useDevice } from '../../hooks/device/useDevice';
import { useAppDispatch } from '../../hooks/store/useStore';
import { restorePurchases } from '../../store/thunks/billing';
import { Icon, ActionRow, Section } from '../ui';
import { BillingNotice } from './BillingNotice';
import { SubscriptionStatus } from './SubscriptionStatus';

export function SubscriptionSettings(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { links } = useDevice();
  const { status, busy, run } = useBillingRequest();
  return (
    <Section title={t('paywall.subscription.title')}>
      <SubscriptionStatus />
      <ActionRow
        icon="credit-card-outline"
        title={t('paywall.subscription.manage')}
        trailing={<Icon name="open-in-new" color="textSecondary" />}
        onPress={() => links.openSubscriptions()}
      />
      <ActionRow
        icon="restore"
        title={t('paywall.restore')}
        trailing={null}
        disabled={busy}
        onPress={() => run(() => dispatch(restorePurchases()))}
      />
      <BillingNotice status={status} />
    </Section>
  );
}
