/** Step 2: her stiff areas, on the figure or by name. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StepProps } from './stepProps';
import { AREAS } from '../../../contract/values';
import { toggle } from '../../services/lists/toggle';
import { spacing } from '../../theme';
import { useIsCramped } from '../../theme/useTheme';
import type { Area } from '../../types/movement';
import { BodyMap } from '../figure/BodyMap';
import { Chip, Stage } from '../ui';

export function AreasStep({ draft: { areas }, onChange }: StepProps): ReactElement {
  const { t } = useTranslation();
  const toggleArea = (area: Area): void =>
    onChange({ areas: toggle(AREAS, areas, area) });
  const styles = useIsCramped() ? stacked : sideBySide;
  return (
    <View style={styles.step}>
      <Stage style={styles.figure}>
        <BodyMap
          areas={areas}
          onToggle={toggleArea}
          turnLabel={t('onboarding.areas.turn')}
        />
      </Stage>
      <View role="group" aria-label={t('onboarding.areas.title')} style={styles.names}>
        {AREAS.map((area) => (
          <Chip
            key={area}
            label={t(`common.area.${area}`)}
            checked={areas.includes(area)}
            onPress={() => toggleArea(area)}
            style={sideBySide.name}
          />
        ))}
      </View>
    </View>
  );
}

const sideBySide = StyleSheet.create({
  step: { flexGrow: 1, flexDirection: 'row', gap: spacing.md, maxHeight: 620 },
  figure: { flex: 1.1 },
  names: { flex: 1, gap: spacing.sm },
  name: { flexGrow: 1 },
});

const stacked = StyleSheet.create({
  step: { gap: spacing.md },
  figure: { height: 280 },
  names: { gap: spacing.sm },
});
