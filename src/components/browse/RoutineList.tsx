/** Browse's list: her own and recent routines and the groups, until she looks for something. */
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { FilteredList } from './FilteredList';
import { GroupTiles } from './GroupTiles';
import { RoutineRow } from './RoutineRow';
import { useIsLocked } from '../../hooks/billing/usePremium';
import { useFilters } from '../../hooks/browse/useFilters';
import { useSystemBack } from '../../hooks/navigation/useSystemBack';
import { useAppSelector } from '../../hooks/store/useStore';
import { isLooking } from '../../services/search/filters';
import type { FindableRoutine } from '../../services/search/relevance';
import { browseSections } from '../../services/search/sections';
import { selectFindableRoutines } from '../../store/selectors/browse';
import { Text } from '../ui';

type Row = { id: string } & (
  | { type: 'heading'; text: string }
  | { type: 'groups' }
  | { type: 'routine'; routine: FindableRoutine }
);

const heading = (id: string, text: string): Row => ({ type: 'heading', id, text });

const routineRows = (routines: FindableRoutine[], idPrefix = ''): Row[] =>
  routines.map((routine) => ({ type: 'routine', id: idPrefix + routine.id, routine }));

const section = (id: string, text: string, routines: FindableRoutine[]): Row[] =>
  routines.length > 0 ? [heading(id, text), ...routineRows(routines, id)] : [];

export function RoutineList(): ReactElement {
  const { t } = useTranslation();
  const isLocked = useIsLocked();
  const sessions = useAppSelector((state) => state.sessions);
  const filtering = useFilters(useAppSelector(selectFindableRoutines));
  const { found, filters, change } = filtering;
  const sectioned = !isLooking(filters);
  useSystemBack(useIsFocused() && filters.group !== null, () => change({ group: null }));

  const rows = useMemo((): Row[] => {
    if (!sectioned) {
      return routineRows(found);
    }
    const { own, recent, builtin } = browseSections(found, sessions);
    return [
      ...section('own', t('browse.own'), own),
      ...section('recent', t('browse.recent'), recent),
      heading('groups', t('browse.groups')),
      { type: 'groups', id: 'tiles' },
      ...section('builtin', t('browse.count', { count: builtin.length }), builtin),
    ];
  }, [sectioned, found, sessions, t]);

  const renderRow = useCallback(
    (row: Row) => {
      switch (row.type) {
        case 'heading':
          return (
            <Text role="heading" preset="label" tone="textSecondary">
              {row.text}
            </Text>
          );
        case 'groups':
          return <GroupTiles onChange={change} />;
        case 'routine':
          return (
            <RoutineRow
              routine={row.routine}
              locked={isLocked(row.routine)}
              place={filters.place}
            />
          );
      }
    },
    [isLocked, change, filters.place]
  );

  return (
    <FilteredList
      withLength
      sectioned={sectioned}
      searchLabel={t('browse.search')}
      filtering={filtering}
      rows={rows}
      renderRow={renderRow}
      countText={t('browse.count', { count: found.length })}
      emptyText={t('browse.empty')}
    />
  );
}
