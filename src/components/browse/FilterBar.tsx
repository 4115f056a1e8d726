/** The search field and the filters under it. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Filters } from '../../services/search/filters';
import { contentColumn, spacing } from '../../theme';
import { SearchField } from '../ui';
import { AreaAndFloorFilters } from './AreaAndFloorFilters';

export interface FilterBarProps {
  searchLabel: string;
  filters: Filters;
  onChange: (changes: Partial<Filters>) => void;
}

export function FilterBar({
  searchLabel,
  filters,
  onChange,
}: FilterBarProps): ReactElement {
  const { text, areas, noFloor } = filters;
  return (
    <View style={[contentColumn, styles.bar]}>
      <SearchField
        label={searchLabel}
        value={text}
        onChange={(typed) => onChange({ text: typed })}
      />
      <AreaAndFloorFilters areas={areas} noFloor={noFloor} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { gap: spacing.md, paddingTop: spacing.xs } });
