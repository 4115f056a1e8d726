/** What Premium adds for her, and its two plans at the app store's prices. */
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBillingRequest } from '../../hooks/billing/useBillingRequest';
import { useProducts } from '../../hooks/billing/useProducts';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useAppDispatch } from '../../hooks/store/useStore';
import { yearlySaving } from '../../services/billing/offer';
import { purchaseSubscription, restorePurchases } from '../../store/thunks/billing';
import { spacing } from '../../theme';
import type { SubscriptionPlanId } from '../../types/billing';
import { Text, Button, Loading, Row, Screen } from '../ui';
import { Benefits } from './Benefits';
import { BillingNotice } from './BillingNotice';
import { SubscriptionOption } from './SubscriptionOption';

interface Props {
  close: ReactNode;
  /** The routine that she has just tried to open. */
  wantedId?: string;
}

export function Offer({ close, wantedId }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { status, busy, run } = useBillingRequest();
  const { products, failed, retry } = useProducts();
  const [planId, setPlanId] = useState<SubscriptionPlanId>('yearly');
  const chosen = products.find((product) => product.planId === planId) ?? products.at(0);
  const price = chosen && t(`paywall.price.${chosen.planId}`, { price: chosen.price });
  // Google Play would bill her for both, if she bought one while the other is pending.
  const canChangePlan = !busy && status !== 'pending';

  return (
    <Screen
      title={t('paywall.title')}
      bar={
        <>
          {close}
          <Button
            variant="text"
            label={t('paywall.restoreShort')}
            aria-label={t('paywall.restore')}
            disabled={busy}
            onPress={() => run(() => dispatch(restorePurchases()))}
          />
        </>
      }
      footer={
        <>
          <BillingNotice status={failed && status === 'idle' ? 'unreachable' : status} />
          {failed ? (
            <Button label={t('common.tryAgain')} onPress={retry} />
          ) : (
            <Button
              label={price ? t('paywall.subscribeFor', { price }) : t('common.loading')}
              busy={busy || !chosen}
              onPress={() =>
                chosen && run(() => dispatch(purchaseSubscription(chosen.planId)))
              }
            />
          )}
        </>
      }
    >
      <Benefits wantedId={wantedId} />
      {chosen ? (
        <>
          <View role="radiogroup" aria-label={t('paywall.plans')} style={styles.plans}>
            {products.map((product) => (
              <SubscriptionOption
                key={product.planId}
                product={product}
                saving={product.planId === 'yearly' ? yearlySaving(products) : null}
                checked={product === chosen}
                disabled={product !== chosen && !canChangePlan}
                onPress={() => setPlanId(product.planId)}
              />
            ))}
          </View>
          <Text preset="caption" tone="textSecondary">
            {t('paywall.renewal', { price })}
          </Text>
        </>
      ) : (
        !failed && <Loading />
      )}
      <Row wrap style={styles.links}>
        {(['privacy', 'terms'] as const).map((topic) => (
          <Button
            key={topic}
            variant="text"
            label={t(`about.${topic}.title`)}
            onPress={() => navigation.navigate('About', { topic })}
          />
        ))}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  plans: { gap: spacing.sm },
  links: { justifyContent: 'center' },
});
