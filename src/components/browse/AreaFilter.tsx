/** The area chips. Other filters do not redraw them. */
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AREAS } from '../../../contract/values';
import { toggle } from '../../services/lists/toggle';
import type { Filters } from '../../services/search/filters';
import { spacing } from '../../theme';
import { Chip } from '../ui';

interface Props extends Pick<Filters, 'areas'> {
  onChange: (changes: Partial<Filters>) => void;
}

export const AreaFilter = memo(({ areas, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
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
  );
});

const styles = StyleSheet.create({
  toTheEdges: { marginHorizontal: -spacing.xl },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.xl },
});
