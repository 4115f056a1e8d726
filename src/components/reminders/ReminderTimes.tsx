/** The time and weekdays of a reminder. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDevice } from '../../hooks/device/useDevice';
import { useFirstWeekday } from '../../hooks/device/useFirstWeekday';
import { toggle } from '../../services/lists/toggle';
import { WEEKDAYS } from '../../services/reminders/plan';
import { weekdayName } from '../../services/reminders/words';
import { weekdaysFrom } from '../../services/time/days';
import type { ReminderChoices } from '../../types/reminder';
import { Text, Card, Chip, Notice, Row } from '../ui';

interface Props {
  reminder: ReminderChoices;
  onChange: (changes: Partial<ReminderChoices>) => void;
}

export function ReminderTimes({
  reminder: { time, weekdays },
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { TimePicker } = useDevice();
  const week = weekdaysFrom(useFirstWeekday());
  return (
    <Card>
      <Row spread wrap>
        <Text preset="emphasis">{t('reminders.time')}</Text>
        <TimePicker
          label={t('reminders.time')}
          value={time}
          onChange={(picked) => onChange({ time: picked })}
        />
      </Row>
      <Text preset="emphasis">{t('reminders.days')}</Text>
      <Row role="group" aria-label={t('reminders.days')} wrap>
        {week.map((weekday) => (
          <Chip
            key={weekday}
            label={weekdayName(weekday, 'shortWeekday')}
            aria-label={weekdayName(weekday, 'weekday')}
            checked={weekdays.includes(weekday)}
            onPress={() => onChange({ weekdays: toggle(WEEKDAYS, weekdays, weekday) })}
            style={styles.day}
          />
        ))}
      </Row>
      {weekdays.length === 0 && <Notice error message={t('reminders.noDays')} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  day: { minWidth: '23%', justifyContent: 'center' },
});
