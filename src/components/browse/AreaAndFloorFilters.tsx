/** The area chips and "No floor needed". Typing in the search box does not redraw them. */
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AREAS } from '../../../contract/values';
import { toggle } from '../../services/lists/toggle';
import { type Filters, isNoFloor } from '../../services/search/filters';
import { spacing } from '../../theme';
import { Card, Chip, SwitchRow } from '../ui';

interface Props extends Pick<Filters, 'areas' | 'place'> {
  onChange: (changes: Partial<Filters>) => void;
}

export const AreaAndFloorFilters = memo(
  ({ areas, place, onChange }: Props): ReactElement => {
    const { t } = useTranslation();
    return (
      <>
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
              checked={areas.includes(area)}
              onPress={() => onChange({ areas: toggle(AREAS, areas, area) })}
            />
          ))}
        </ScrollView>
        <Card style={styles.floor}>
          <SwitchRow
            icon="human-handsup"
            title={t('browse.noFloor')}
            value={isNoFloor(place)}
            onChange={(on) => onChange({ place: on ? 'no_floor' : 'anywhere' })}
          />
        </Card>
      </>
    );
  }
);

const styles = StyleSheet.create({
  toTheEdges: { marginHorizontal: -spacing.xl },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.xl },
  floor: { paddingVertical: spacing.xs },
});
