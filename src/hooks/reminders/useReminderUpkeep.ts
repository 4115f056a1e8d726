/** Plans her reminders afresh at launch, on return, and when she completes or deletes a session. */
import { useEffect } from 'react';

import { selectReminderSchedule } from '../../store/selectors/reminder';
import { topUpReminders } from '../../store/thunks/reminders';
import { useDevice } from '../device/useDevice';
import { useAppDispatch, useAppSelector } from '../store/useStore';

export function useReminderUpkeep(): void {
  const dispatch = useAppDispatch();
  const { appActive, notifications } = useDevice();
  const lastCompletedAt = useAppSelector(
    (state) => selectReminderSchedule(state).lastCompleted?.endedAt
  );
  useEffect(() => {
    const refresh = (): void => {
      notifications.clearDelivered();
      dispatch(topUpReminders());
    };
    refresh();
    return appActive.subscribe(() => appActive.get() && refresh());
  }, [lastCompletedAt, appActive, notifications, dispatch]);
}
