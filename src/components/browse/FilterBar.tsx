/** The filters. Her tap or letter shows at once, and the list follows without holding up the next. */
import { type ReactElement, startTransition, useCallback, useOptimistic } from 'react';
import { StyleSheet, View } from 'react-native';

import { changedFilters, type Filters } from '../../services/search/filters';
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
  const [{ text, areas, noFloor }, show] = useOptimistic(filters, changedFilters);
  const change = useCallback(
    (changes: Partial<Filters>) =>
      startTransition(() => {
        show(changes);
        onChange(changes);
      }),
    [show, onChange]
  );
  return (
    <View style={[contentColumn, styles.bar]}>
      <SearchField
        label={searchLabel}
        value={text}
        onChange={(typed) => change({ text: typed })}
      />
      <AreaAndFloorFilters areas={areas} noFloor={noFloor} onChange={change} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { gap: spacing.md, paddingTop: spacing.xs } });
