/** Browse: her own routines and the built-in ones, by situation, filter or search. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RoutineList } from '../components/browse/RoutineList';
import { Button, Screen } from '../components/ui';
import { useIsLocked } from '../hooks/billing/usePremium';
import { useAppNavigation } from '../hooks/navigation/useAppNavigation';

export function BrowseScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isLocked = useIsLocked();

  return (
    <Screen
      tab
      scroll={false}
      title={t('common.tabs.Browse')}
      action={
        <Button
          variant="text"
          icon="plus"
          label={t('browse.newRoutine')}
          onPress={() =>
            isLocked('newRoutine')
              ? navigation.navigate('Paywall', { wanted: 'newRoutine' })
              : navigation.navigate('Builder')
          }
        />
      }
    >
      <RoutineList />
    </Screen>
  );
}
