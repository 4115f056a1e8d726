/** Her streak, her minutes per week and every session. */
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionList } from '../components/history/SessionList';
import { Button, EmptyState, Screen } from '../components/ui';
import { useAppNavigation } from '../hooks/navigation/useAppNavigation';
import { useAppSelector } from '../hooks/store/useStore';
import { selectHistoryEntries } from '../store/selectors/sessions';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const focused = useIsFocused();
  // A hidden list cannot measure its rows, so changes wait until she is back.
  const entries = useAppSelector(
    selectHistoryEntries,
    (shown, latest) => !focused || shown === latest
  );
  const empty = entries.length === 0;
  return (
    <Screen tab title={t('common.tabs.History')} scroll={empty}>
      {empty ? (
        <EmptyState icon="calendar-heart" title={t('history.empty')}>
          <Button
            variant="text"
            label={t('history.emptyAction')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Today' })}
          />
        </EmptyState>
      ) : (
        <SessionList entries={entries} />
      )}
    </Screen>
  );
}
