/** Search, area chips and "No floor needed". */
import type { ReactElement } from 'react';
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
  return (
    <View style={[contentColumn, styles.bar]}>
      <SearchField
        label={searchLabel}
        value={filters.text}
        onChange={(text) => onChange({ ...filters, text })}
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
            checked={filters.areas.includes(area)}
            onPress={() =>
              onChange({ ...filters, areas: toggle(AREAS, filters.areas, area) })
            }
          />
        ))}
      </ScrollView>
      <Card style={styles.floor}>
        <SwitchRow
          icon="human-handsup"
          title={t('browse.noFloor')}
          value={filters.noFloor}
          onChange={(noFloor) => onChange({ ...filters, noFloor })}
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
