/** One segment an item, filling as she goes. */
import range from 'lodash-es/range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePlayerValue } from '../../hooks/player/usePlayer';
import { itemShare } from '../../services/player/display';
import { segmentOf } from '../../services/player/progress';
import { itemCount } from '../../services/player/timeline';
import { corners } from '../../theme';
import { themedStyles } from '../../theme/useTheme';

export function ProgressBar(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const total = usePlayerValue((state) => itemCount(state.timeline));
  const reached = usePlayerValue(
    (state) => segmentOf(state).itemIndex + itemShare(state)
  );
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('player.progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((100 * Math.floor(reached)) / total)}
      style={styles.bar}
    >
      {range(total).map((index) => (
        <View key={index} style={styles.segment}>
          {index < reached && (
            <View
              style={[styles.fill, { width: `${100 * Math.min(1, reached - index)}%` }]}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: 'row', gap: 3, height: 6 },
  segment: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: corners.pill,
    backgroundColor: colors.divider,
  },
  fill: { height: '100%', backgroundColor: colors.primary },
}));
