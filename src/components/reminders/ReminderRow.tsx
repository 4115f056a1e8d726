/** The row of Settings that says when reminders come, or why they will not. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFirstWeekday } from '../../hooks/device/useFirstWeekday';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useReminderObstacle } from '../../hooks/reminders/useReminderObstacle';
import { useAppSelector } from '../../hooks/store/useStore';
import { describeReminder } from '../../services/reminders/words';
import { selectReminder } from '../../store/selectors/reminder';
import { ActionRow } from '../ui';

export function ReminderRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const summary = describeReminder(useAppSelector(selectReminder), useFirstWeekday());
  const obstacle = useReminderObstacle();
  const broken = obstacle === 'denied' || obstacle === 'failed';
  return (
    <ActionRow
      icon={broken ? 'alert-circle-outline' : 'bell-outline'}
      color={broken ? 'danger' : undefined}
      title={t('reminders.title')}
      detail={obstacle ? t(`reminders.row.${obstacle}`, { summary }) : summary}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
