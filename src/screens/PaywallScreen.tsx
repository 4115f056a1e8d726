/** The Paywall. Once she has premium, it thanks her and gives way to what she wanted. */
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Offer } from '../components/paywall/Offer';
import { OnHold } from '../components/paywall/OnHold';
import { IconButton } from '../components/ui';
import { usePremium } from '../hooks/billing/usePremium';
import { useAppSelector } from '../hooks/store/useStore';
import { useToast } from '../hooks/ui/useToast';
import type { ScreenProps } from '../types/routes';

export function PaywallScreen({
  navigation,
  route,
}: ScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const premium = usePremium();
  const focused = useIsFocused();
  const wanted = route.params?.wanted;

  // She has paid, but the app store has not said so for too long. It stays set as the screen closes.
  const subscribed = useAppSelector((state) => state.entitlement?.premium ?? false);
  const [onHold, setOnHold] = useState(subscribed);
  if (onHold && !subscribed) {
    setOnHold(false);
  }

  const leave = useEffectEvent(() => {
    toast(t(onHold ? 'paywall.status.unlocked' : 'paywall.thanks'));
    if (wanted === 'newRoutine') {
      navigation.replace('Builder');
    } else if (wanted) {
      navigation.replace('RoutineDetail', wanted);
    } else {
      navigation.goBack();
    }
  });
  useEffect(() => {
    if (premium && focused) {
      leave();
    }
  }, [premium, focused]);

  const close = (
    <IconButton icon="close" label={t('common.close')} onPress={navigation.goBack} />
  );
  return onHold ? (
    <OnHold close={close} />
  ) : (
    <Offer
      close={close}
      wantedId={typeof wanted === 'object' ? wanted.routineId : undefined}
    />
  );
}
