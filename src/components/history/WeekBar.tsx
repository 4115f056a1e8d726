/** One week of the chart: its minutes, its bar and its first day. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { formatDay } from '../../i18n/format/dates';
import type { WeekTotal } from '../../services/history/days';
import { spacing } from '../../theme';
import { useColors } from '../../theme/useTheme';
import { Text } from '../ui';

const WIDTH = 28;
const HEIGHT = 88;
const RADIUS = 8;
/** Six columns share the narrowest phone. */
const MAX_LABEL_SCALE = 1.1;

interface Props {
  week: WeekTotal;
  /** The minutes that fill a bar. */
  scale: number;
  current: boolean;
}

export function WeekBar({
  week: { firstDay, minutes },
  scale,
  current,
}: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const filled = minutes === 0 ? 0 : Math.max(RADIUS, (HEIGHT * minutes) / scale);
  const date = formatDay(firstDay, 'short');
  const name = current
    ? t('history.chart.thisWeek')
    : t('history.chart.weekOf', { date });
  const ink = current ? 'text' : 'textSecondary';
  return (
    <View
      accessible
      role="img"
      aria-label={t('history.chart.total', { name, count: minutes })}
      style={styles.week}
    >
      <Text preset="label" tone={ink} maxScale={MAX_LABEL_SCALE}>
        {minutes}
      </Text>
      <Svg width={WIDTH} height={HEIGHT}>
        <Rect width={WIDTH} height={HEIGHT} rx={RADIUS} fill={colors.primarySoft} />
        <Rect
          y={HEIGHT - filled}
          width={WIDTH}
          height={filled}
          rx={RADIUS}
          fill={colors.primary}
        />
      </Svg>
      <Text preset="small" tone={ink} align="center" maxScale={MAX_LABEL_SCALE}>
        {(current ? name : date).replace(' ', '\n')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
