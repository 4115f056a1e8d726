/** The Subscription section of Settings: its status, manage and restore. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../hooks/useDevice';
import { useAppDispatch } from '../../hooks/useStore';
import { useStoreRequest } from '../../hooks/useStoreRequest';
import { restorePurchases } from '../../store/thunks/billing';
import { Icon, ListRow, Section } from '../ui';
import { StoreNotice } from './StoreNotice';
import { SubscriptionStatus } from './SubscriptionStatus';

export function SubscriptionSettings(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { links } = useDevice();
  const [status, run] = useStoreRequest();
  return (
    <Section title={t('paywall.subscription.title')}>
      <SubscriptionStatus />
      <ListRow
        icon="credit-card-outline"
        title={t('paywall.subscription.manage')}
        trailing={<Icon name="open-in-new" color="textSecondary" />}
        onPress={() => links.openSubscriptions()}
      />
      <ListRow
        icon="restore"
        title={t('paywall.restore')}
        trailing={null}
        disabled={status === 'waiting'}
        onPress={() => run(() => dispatch(restorePurchases()))}
      />
      <StoreNotice status={status} />
    </Section>
  );
}
