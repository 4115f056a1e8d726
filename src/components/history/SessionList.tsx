/** All her sessions by date, under her streak and weekly minutes. */
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useClock';
import type { HistoryEntry } from '../../services/history/byDate';
import { contentColumn, spacing } from '../../theme';
import { DayHeading } from './DayHeading';
import { SessionRow } from './SessionRow';
import { StreakCard } from './StreakCard';
import { WeeklyChart } from './WeeklyChart';

const keyOf = (entry: HistoryEntry): string =>
  typeof entry === 'string' ? entry : entry.id;
const kindOf = (entry: HistoryEntry): string => typeof entry;

export function SessionList({ entries }: { entries: HistoryEntry[] }): ReactElement {
  const today = useToday();
  const navigation = useAppNavigation();
  const list = useRef<FlashListRef<HistoryEntry>>(null);
  useScrollToTop(list);

  // Coming from Finish she should see her new session, wherever she had left the list.
  const newestId = entries.find((entry) => typeof entry !== 'string')?.id;
  useEffect(() => {
    if (!navigation.isFocused()) {
      list.current?.scrollToTop({ animated: false });
    }
  }, [navigation, newestId]);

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
    <FlashList
      ref={list}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={keyOf}
      getItemType={kindOf}
      // It would hold the old first row in place and hide the session she just finished.
      maintainVisibleContentPosition={{ disabled: true }}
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
