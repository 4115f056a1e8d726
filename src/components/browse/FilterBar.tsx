/** Search, area chips and "No floor needed". */
import { type ReactElement, startTransition, useOptimistic } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AREAS } from '../../../contract/values';
import { toggle } from '../../services/lists/toggle';
import type { Filters } from '../../services/search/filters';
import { contentColumn, spacing } from '../../theme';
import { Card, Chip, SearchField, SwitchRow } from '../ui';

export interface FilterBarProps {
  searchLabel: string;
  filters: Filters;
  onChange: (filters: Filters) => void;
}

export function FilterBar({
  searchLabel,
  filters,
  onChange,
}: FilterBarProps): ReactElement {
  const { t } = useTranslation();
  // Her tap or letter shows at once, and the list follows without holding up the next.
  const [shown, show] = useOptimistic(filters);
  const change = (changes: Partial<Filters>): void =>
    startTransition(() => {
      show({ ...shown, ...changes });
      onChange({ ...shown, ...changes });
    });

  return (
    <View style={[contentColumn, styles.bar]}>
      <SearchField
        label={searchLabel}
        value={shown.text}
        onChange={(text) => change({ text })}
      />
      <ScrollView
        horizontal
        role="group"
        aria-label={t('browse.areas')}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.toTheEdges}
        contentContainerStyle={styles.chips}
      >
        {AREAS.map((area) => (
          <Chip
            key={area}
            label={t(`common.area.${area}`)}
            checked={shown.areas.includes(area)}
            onPress={() => change({ areas: toggle(AREAS, shown.areas, area) })}
          />
        ))}
      </ScrollView>
      <Card style={styles.floor}>
        <SwitchRow
          icon="human-handsup"
          title={t('browse.noFloor')}
          value={shown.noFloor}
          onChange={(noFloor) => change({ noFloor })}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.md, paddingTop: spacing.xs },
  toTheEdges: { marginHorizontal: -spacing.xl },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.xl },
  floor: { paddingVertical: spacing.xs },
});
