/** Her minutes in each of the last few weeks. Each bar has its number as text. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { WeekBar } from './WeekBar';
import { useFirstWeekday } from '../../hooks/device/useFirstWeekday';
import { useAppSelector } from '../../hooks/store/useStore';
import { weekStartOf } from '../../services/time/days';
import { selectWeeklyMinutes } from '../../store/selectors/sessions';
import type { LocalDay } from '../../types/records';
import { Text, Card, Row } from '../ui';

/** So that a first five minutes does not fill the chart. */
const LEAST_SCALE_MINUTES = 30;

export function WeeklyChart({ today }: { today: LocalDay }): ReactElement {
  const { t } = useTranslation();
  const weekStart = weekStartOf(today, useFirstWeekday());
  const weeks = useAppSelector((state) => selectWeeklyMinutes(state, weekStart));
  const scale = Math.max(LEAST_SCALE_MINUTES, ...weeks.map(({ minutes }) => minutes));
  return (
    <Card>
      <Text role="heading" preset="emphasis">
        {t('history.chart.title')}
      </Text>
      <Row style={styles.bars}>
        {weeks.map((week, index) => (
          <WeekBar
            key={week.firstDay}
            week={week}
            scale={scale}
            current={index === weeks.length - 1}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ bars: { alignItems: 'flex-start', gap: 0 } });
