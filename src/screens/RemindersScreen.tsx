/** Reminders: on or off, at what time and on which days. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderTimes } from '../components/reminders/ReminderTimes';
import {
  Text,
  BackButton,
  Button,
  Card,
  Notice,
  Screen,
  SwitchRow,
} from '../components/ui';
import { useClockValue } from '../hooks/device/useClock';
import { useDevice } from '../hooks/device/useDevice';
import { useReminderObstacle } from '../hooks/reminders/useReminderObstacle';
import { useAppDispatch, useAppSelector } from '../hooks/store/useStore';
import { describeNextReminder } from '../services/reminders/words';
import { selectReminderSchedule } from '../store/selectors/reminder';
import { changeReminder, topUpReminders } from '../store/thunks/reminders';

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation();
  const { links, notifications } = useDevice();
  const dispatch = useAppDispatch();
  const reminder = useAppSelector(selectReminderSchedule);
  const obstacle = useReminderObstacle();
  const next = useClockValue((clock) => describeNextReminder(reminder, clock));

  return (
    <Screen
      title={t('reminders.title')}
      subtitle={t('reminders.subtitle')}
      bar={<BackButton />}
    >
      <Card>
        <SwitchRow
          icon="bell-outline"
          title={t('reminders.toggle')}
          value={reminder.enabled}
          onChange={(enabled) => dispatch(changeReminder({ enabled }))}
        />
      </Card>
      {obstacle === 'denied' && (
        <Notice error message={t('reminders.denied')}>
          <Button
            variant="text"
            label={t('common.openSettings')}
            onPress={() => links.openAppSettings()}
          />
        </Notice>
      )}
      {obstacle === 'failed' && (
        <Notice error message={t('reminders.failed')}>
          <Button
            variant="text"
            label={t('common.tryAgain')}
            onPress={() => dispatch(topUpReminders())}
          />
        </Notice>
      )}
      {obstacle === 'late' && (
        <Notice message={t('reminders.late')}>
          <Button
            variant="text"
            label={t('reminders.allowAlarms')}
            onPress={() => notifications.openAlarmSettings()}
          />
        </Notice>
      )}
      {reminder.enabled && (
        <ReminderTimes
          reminder={reminder}
          onChange={(changes) => dispatch(changeReminder(changes))}
        />
      )}
      {next !== '' && (obstacle === null || obstacle === 'late') && (
        <Text preset="caption" tone="textSecondary" align="center">
          {next}
        </Text>
      )}
    </Screen>
  );
}
