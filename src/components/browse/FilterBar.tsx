/** The search field and the filters around it. Length and place wait behind one button. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AreaFilter } from './AreaFilter';
import { FilterSheet, type FilterSheetProps } from './FilterSheet';
import { FloorFilter } from './FloorFilter';
import { contentColumn, spacing } from '../../theme';
import { IconButton, Row, SearchField } from '../ui';

export interface FilterBarProps extends Omit<FilterSheetProps, 'onClose'> {
  searchLabel: string;
}

export function FilterBar({ searchLabel, ...sheet }: FilterBarProps): ReactElement {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const { filters, change, prepare } = sheet.filtering;
  return (
    <View style={[contentColumn, styles.bar]}>
      <Row>
        <View style={styles.search}>
          <SearchField
            label={searchLabel}
            value={filters.text}
            onChange={(text) => change({ text })}
            onFocus={prepare}
          />
        </View>
        <IconButton
          filled
          icon="tune-variant"
          label={t('browse.moreFilters')}
          onPress={() => setChoosing(true)}
        />
      </Row>
      <AreaFilter areas={filters.areas} onChange={change} />
      <FloorFilter place={filters.place} onChange={change} />
      {choosing && <FilterSheet {...sheet} onClose={() => setChoosing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.md, paddingTop: spacing.xs },
  search: { flex: 1 },
});
