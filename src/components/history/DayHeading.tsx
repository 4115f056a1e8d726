/** The date above a day's sessions. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { shiftDay } from '../../services/time/days';
import { spacing } from '../../theme';
import type { LocalDay } from '../../types/records';
import { Text } from '../ui';
import { dayText } from './sessionLook';

export function DayHeading({
  day,
  today,
}: {
  day: LocalDay;
  today: LocalDay;
}): ReactElement {
  const { t } = useTranslation();
  const names = {
    [today]: t('history.today'),
    [shiftDay(today, -1)]: t('history.yesterday'),
  };
  return (
    <Text role="heading" preset="label" tone="textSecondary" style={styles.heading}>
      {names[day] ?? dayText(day, today)}
    </Text>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.xl } });
