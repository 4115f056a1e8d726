/** All her sessions by date, under her streak and weekly minutes. */
import type { ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayHeading } from './DayHeading';
import { SessionRow } from './SessionRow';
import { StreakCard } from './StreakCard';
import { WeeklyChart } from './WeeklyChart';
import { useToday } from '../../hooks/device/useClock';
import type { HistoryEntry } from '../../services/history/byDate';
import { contentColumn, spacing } from '../../theme';
import { LongList } from '../ui';

const keyOf = (entry: HistoryEntry): string =>
  typeof entry === 'string' ? entry : entry.id;
const kindOf = (entry: HistoryEntry): string => typeof entry;

export function SessionList({ entries }: { entries: HistoryEntry[] }): ReactElement {
  const today = useToday();
  const newestId = entries.find((entry) => typeof entry !== 'string')?.id;
  const renderEntry = useCallback<ListRenderItem<HistoryEntry>>(
    ({ item }) => (
      <View style={contentColumn}>
        {typeof item === 'string' ? (
          <DayHeading day={item} today={today} />
        ) : (
          <SessionRow session={item} />
        )}
      </View>
    ),
    [today]
  );
  return (
    <LongList
      // Starts from the top for a new session, wherever she had left the list.
      key={newestId}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={keyOf}
      getItemType={kindOf}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View style={[contentColumn, styles.summary]}>
          <StreakCard />
          <WeeklyChart today={today} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.xl },
  summary: { gap: spacing.md, paddingTop: spacing.xs },
});
