/** Whatever stands in the way of her reminders, or null. */
import { useEffect, useState } from 'react';

import type { ReminderObstacle } from '../../types/reminder';
import { useDevice } from '../device/useDevice';
import { useAppSelector } from '../store/useStore';

export function useReminderObstacle(): ReminderObstacle | null {
  const { permissions, notifications, appActive, crashReports } = useDevice();
  const enabled = useAppSelector((state) => state.reminder?.enabled);
  const failed = useAppSelector((state) => state.reminder?.schedulingFailed);
  const [allowed, setAllowed] = useState(true);
  const [punctual, setPunctual] = useState(true);

  // She may change either in system settings, so neither answer is ever stored.
  useEffect(() => {
    if (!enabled) {
      return;
    }
    const check = (): void => {
      permissions
        .check('notifications')
        .then((answer) => setAllowed(answer === 'granted'), crashReports.report);
      notifications.arePunctual().then(setPunctual, crashReports.report);
    };
    check();
    return appActive.subscribe(check);
  }, [enabled, permissions, notifications, appActive, crashReports]);

  const obstacles = [
    enabled && !allowed && 'denied',
    failed && 'failed',
    enabled && !punctual && 'late',
  ] as const;
  return obstacles.find(Boolean) || null;
}
