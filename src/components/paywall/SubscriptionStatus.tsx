/** Her plan: free, premium, or premium that the app store has not confirmed for too long. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePremium } from '../../hooks/billing/usePremium';
import { useClockValue } from '../../hooks/device/useClock';
import { useDevice } from '../../hooks/device/useDevice';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useAppSelector } from '../../hooks/store/useStore';
import { formatDay } from '../../i18n/format/dates';
import { paymentStatus } from '../../services/billing/entitlement';
import { Icon, ActionRow, Row, RowText } from '../ui';

export function SubscriptionStatus(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { clock } = useDevice();
  const entitlement = useAppSelector((state) => state.entitlement);
  const trusted = usePremium();
  const payment = useClockValue(() =>
    entitlement ? paymentStatus(entitlement, clock.now()) : 'unknown'
  );

  if (!entitlement?.premium) {
    return (
      <ActionRow
        icon="star-outline"
        title={t('paywall.subscription.free')}
        detail={t('paywall.subscription.freeDetail')}
        onPress={() => navigation.navigate('Paywall')}
      />
    );
  }

  const { plan, expiresAt } = entitlement;
  const day = expiresAt && formatDay(clock.localTime(Date.parse(expiresAt)).day, 'dated');
  return (
    <Row gap="md">
      <Icon name="star" color="primary" />
      {trusted ? (
        <RowText
          title={
            plan
              ? t('paywall.subscription.active', { plan: t(`paywall.plan.${plan}`) })
              : t('common.premium')
          }
          detail={
            payment === 'unknown'
              ? undefined
              : t(`paywall.subscription.${payment}`, { day })
          }
        />
      ) : (
        <RowText
          title={t('paywall.subscription.unconfirmed')}
          detail={t('paywall.subscription.unconfirmedDetail')}
        />
      )}
    </Row>
  );
}
