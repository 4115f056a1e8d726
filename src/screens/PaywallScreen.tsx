/** The Paywall: two plans at the store's prices. It closes by itself once she has premium. */
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Benefits } from '../components/paywall/Benefits';
import { PlanOption } from '../components/paywall/PlanOption';
import { StoreNotice } from '../components/paywall/StoreNotice';
import { Text, Button, IconButton, Loading, Row, Screen } from '../components/ui';
import { useBillingRequest } from '../hooks/billing/useBillingRequest';
import { usePremium } from '../hooks/billing/usePremium';
import { useDevice } from '../hooks/device/useDevice';
import { useAppDispatch } from '../hooks/store/useStore';
import { purchasePlan, restorePurchases } from '../store/thunks/billing';
import { spacing } from '../theme';
import type { PlanId, Product } from '../types/billing';
import type { ScreenProps } from '../types/routes';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { billing } = useDevice();
  const [status, run] = useBillingRequest();
  const [products, setProducts] = useState<Product[]>([]);
  const [planId, setPlanId] = useState<PlanId>('yearly');
  const chosen = products.find((product) => product.planId === planId) ?? products.at(0);

  const loadPrices = useCallback(
    () =>
      run(async () => {
        const offered = await billing.getProducts().catch(() => []);
        setProducts(offered);
        return offered.length > 0 ? 'idle' : 'unreachable';
      }),
    [billing, run]
  );
  useEffect(() => void loadPrices(), [loadPrices]);

  const premium = usePremium();
  const focused = useIsFocused();
  useEffect(() => {
    if (premium && focused) {
      navigation.goBack();
    }
  }, [premium, focused, navigation]);

  const price = chosen && t(`paywall.price.${chosen.planId}`, { price: chosen.price });
  const waiting = status === 'waiting';
  return (
    <Screen
      title={t('paywall.title')}
      bar={
        <>
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={navigation.goBack}
          />
          <Button
            variant="text"
            label={t('paywall.restoreShort')}
            aria-label={t('paywall.restore')}
            disabled={waiting}
            onPress={() => run(() => dispatch(restorePurchases()))}
          />
        </>
      }
      footer={
        <>
          <StoreNotice status={status} />
          {chosen || waiting ? (
            <Button
              label={price ? t('paywall.subscribeFor', { price }) : t('common.loading')}
              busy={waiting}
              onPress={() => chosen && run(() => dispatch(purchasePlan(chosen.planId)))}
            />
          ) : (
            <Button label={t('common.tryAgain')} onPress={loadPrices} />
          )}
        </>
      }
    >
      <Benefits />
      {chosen ? (
        <>
          <View role="radiogroup" aria-label={t('paywall.plans')} style={styles.plans}>
            {products.map((product) => (
              <PlanOption
                key={product.planId}
                product={product}
                checked={product === chosen}
                onPress={() => setPlanId(product.planId)}
              />
            ))}
          </View>
          <Text preset="caption" tone="textSecondary">
            {t('paywall.renewal', { price })}
          </Text>
        </>
      ) : (
        waiting && <Loading />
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
