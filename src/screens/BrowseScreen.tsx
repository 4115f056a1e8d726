/** Browse: her own routines and the built-in ones, by area, floor or name. */
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { FilteredList } from '../components/browse/FilteredList';
import { RoutineRow } from '../components/browse/RoutineRow';
import { Button, Screen } from '../components/ui';
import { useIsLocked } from '../hooks/billing/usePremium';
import { useFilters } from '../hooks/browse/useFilters';
import { useAppNavigation } from '../hooks/navigation/useAppNavigation';
import { useAppSelector } from '../hooks/store/useStore';
import { selectAllRoutines } from '../store/selectors/routines';
import type { Routine } from '../types/records';

export function BrowseScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isLocked = useIsLocked();
  const routines = useAppSelector(selectAllRoutines);
  const { filters, changeFilters, found } = useFilters(routines);
  const renderRoutine = useCallback(
    (routine: Routine) => <RoutineRow routine={routine} locked={isLocked(routine)} />,
    [isLocked]
  );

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
      <FilteredList
        searchLabel={t('browse.search')}
        filters={filters}
        onChange={changeFilters}
        entries={found}
        renderEntry={renderRoutine}
        countText={t('browse.count', { count: found.length })}
        emptyText={t('browse.empty')}
      />
    </Screen>
  );
}
