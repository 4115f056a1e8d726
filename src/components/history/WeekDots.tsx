/** This week, with a tick on each day that has a completed session. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFirstWeekday } from '../../hooks/device/useFirstWeekday';
import { useAppSelector } from '../../hooks/store/useStore';
import { formatDay } from '../../i18n/format/dates';
import { weekStartOf } from '../../services/time/days';
import { selectWeekMarks } from '../../store/selectors/sessions';
import { corners, spacing } from '../../theme';
import { themedStyles } from '../../theme/useTheme';
import type { LocalDay } from '../../types/records';
import { Text, Icon, Row } from '../ui';

export function WeekDots({ today }: { today: LocalDay }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const weekStart = weekStartOf(today, useFirstWeekday());
  const marks = useAppSelector((state) => selectWeekMarks(state, weekStart));
  const days = marks
    .filter(({ completed }) => completed)
    .map(({ day }) => formatDay(day, 'weekday'))
    .join(', ');
  return (
    <Row
      spread
      gap="xs"
      accessible
      role="img"
      aria-label={
        days ? t('history.streak.week', { days }) : t('history.streak.emptyWeek')
      }
    >
      {marks.map(({ day, completed }) => (
        <View key={day} style={styles.day}>
          <Text
            preset={day === today ? 'label' : 'caption'}
            tone={day === today ? 'text' : 'textSecondary'}
          >
            {formatDay(day, 'initial')}
          </Text>
          <View
            style={[styles.dot, day === today && styles.today, completed && styles.done]}
          >
            {completed && <Icon name="check-bold" size={18} color="onFill" />}
          </View>
        </View>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  day: { alignItems: 'center', gap: spacing.xs },
  dot: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: corners.pill,
    borderColor: colors.outline,
  },
  today: { borderWidth: 2.5, borderColor: colors.text },
  done: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
