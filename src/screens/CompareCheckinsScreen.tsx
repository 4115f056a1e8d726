/** Two check-ins side by side. It needs premium, which can end while it is open. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckinGone } from '../components/posture/CheckinGone';
import { Comparison } from '../components/posture/Comparison';
import { BackButton, Button, EmptyState, Screen } from '../components/ui';
import { useIsLocked } from '../hooks/billing/usePremium';
import { useAppSelector } from '../hooks/store/useStore';
import { selectCheckins } from '../store/selectors/checkins';
import type { ScreenProps } from '../types/routes';

export function CompareCheckinsScreen({
  navigation,
  route,
}: ScreenProps<'CompareCheckins'>): ReactElement {
  const { t } = useTranslation();
  const locked = useIsLocked()('comparison');
  const [later, earlier] = useAppSelector(selectCheckins).filter(({ id }) =>
    route.params.checkinIds.includes(id)
  );
  if (!earlier) {
    return <CheckinGone />;
  }
  return (
    <Screen bar={<BackButton />} title={t('posture.compare.title')}>
      {locked ? (
        <EmptyState icon="lock-outline" title={t('posture.compare.locked')}>
          <Button
            label={t('posture.compare.unlock')}
            onPress={() => navigation.navigate('Paywall')}
          />
        </EmptyState>
      ) : (
        <Comparison earlier={earlier} later={later} />
      )}
    </Screen>
  );
}
