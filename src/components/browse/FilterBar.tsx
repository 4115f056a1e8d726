/** The filters. Her tap or letter shows at once, and the list follows without holding up the next. */
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Filters } from '../../services/search/filters';
import { contentColumn, spacing } from '../../theme';
import { SearchField } from '../ui';
import { AreaAndFloorFilters } from './AreaAndFloorFilters';

const ONE_FRAME_MS = 17;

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
  const [pending, setPending] = useState<Partial<Filters> | null>(null);
  const { text, areas, noFloor } = { ...filters, ...pending };
  const change = useCallback(
    (changes: Partial<Filters>) => setPending((earlier) => ({ ...earlier, ...changes })),
    []
  );

  // Not a transition: FlashList changes its own state as it renders, and throws if paused midway.
  useEffect(() => {
    if (pending) {
      const timer = setTimeout(() => {
        onChange(pending);
        setPending(null);
      }, ONE_FRAME_MS);
      return () => clearTimeout(timer);
    }
  }, [pending, onChange]);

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
