/** A list under its filters and a count. The filters scroll away, to leave small screens room. */
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FilterBar, type FilterBarProps } from './FilterBar';
import { FilterSummary } from './FilterSummary';
import { useAnnouncement } from '../../hooks/device/useAnnouncement';
import { contentColumn, spacing } from '../../theme';
import { Button, EmptyState, LongList } from '../ui';

interface Keyed {
  id: string;
  /** Rows of one type reuse each other's views. */
  type?: string;
}

interface Props<Row> extends FilterBarProps {
  rows: Row[];
  renderRow: (row: Row) => ReactElement;
  emptyText: string;
  /** The rows have headings, which stand in for the count. */
  sectioned?: boolean;
}

const idOf = ({ id }: Keyed): string => id;
const typeOf = ({ type }: Keyed): string | undefined => type;

export function FilteredList<Row extends Keyed>({
  rows,
  renderRow,
  emptyText,
  sectioned,
  ...bar
}: Props<Row>): ReactElement {
  const { t } = useTranslation();
  const { filtering, countText } = bar;
  useAnnouncement(countText);
  // She may have scrolled down to choose a group.
  const list = useRef<FlashListRef<Row>>(null);
  const { group } = filtering.filters;
  useEffect(() => {
    if (group) {
      list.current?.scrollToTop();
    }
  }, [group]);
  const renderItem = useCallback(
    ({ item }: { item: Row }) => (
      <View style={[contentColumn, styles.row]}>{renderRow(item)}</View>
    ),
    [renderRow]
  );

  return (
    <LongList
      ref={list}
      data={rows}
      renderItem={renderItem}
      keyExtractor={idOf}
      getItemType={typeOf}
      ListHeaderComponent={
        <>
          <FilterBar {...bar} />
          <FilterSummary
            filtering={filtering}
            countText={sectioned || rows.length === 0 ? undefined : countText}
          />
        </>
      }
      ListEmptyComponent={
        <View style={contentColumn}>
          <EmptyState icon="magnify" title={emptyText}>
            <Button
              variant="secondary"
              label={t('browse.clear')}
              onPress={filtering.clear}
            />
          </EmptyState>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: spacing.md } });
