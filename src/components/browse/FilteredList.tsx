/** A list under its filters and a count. The filters scroll away, to leave small screens room. */
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FilterBar, type FilterBarProps } from './FilterBar';
import { useAnnouncement } from '../../hooks/device/useAnnouncement';
import { NO_FILTERS } from '../../services/search/filters';
import { contentColumn, spacing } from '../../theme';
import { Text, Button, EmptyState } from '../ui';
import { LongList } from '../ui/LongList';

interface Props<Entry> extends FilterBarProps {
  entries: Entry[];
  renderEntry: (entry: Entry) => ReactElement;
  countText: string;
  emptyText: string;
}

const idOf = ({ id }: { id: string }): string => id;

export function FilteredList<Entry extends { id: string }>({
  entries,
  renderEntry,
  countText,
  emptyText,
  ...bar
}: Props<Entry>): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(countText);
  const renderItem = useCallback(
    ({ item }: { item: Entry }) => (
      <View style={[contentColumn, styles.entry]}>{renderEntry(item)}</View>
    ),
    [renderEntry]
  );

  return (
    <LongList
      data={entries}
      renderItem={renderItem}
      keyExtractor={idOf}
      ListHeaderComponent={
        <>
          <FilterBar {...bar} />
          {entries.length > 0 && (
            <Text
              preset="label"
              tone="textSecondary"
              style={[contentColumn, styles.count]}
            >
              {countText}
            </Text>
          )}
        </>
      }
      ListEmptyComponent={
        <View style={contentColumn}>
          <EmptyState icon="magnify" title={emptyText}>
            <Button
              variant="secondary"
              label={t('browse.clear')}
              onPress={() => bar.onChange(NO_FILTERS)}
            />
          </EmptyState>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  count: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  entry: { paddingBottom: spacing.md },
});
