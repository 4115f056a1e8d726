/** Her reminder, and whatever stands in the way of its delivery. */
import { useState } from 'react';

import { selectReminder } from '../../store/selectors/reminder';
import { changeReminder } from '../../store/thunks/reminders';
import type { ReminderChoices } from '../../types/reminder';
import { useDevice } from '../device/useDevice';
import { useOnActive } from '../device/useOnActive';
import { useAppDispatch, useAppSelector } from '../store/useStore';

interface ReminderControls {
  reminder: ReminderChoices;
  obstacle: 'denied' | 'failed' | 'late' | null;
  change: (changes: Partial<ReminderChoices>) => Promise<void>;
}

export function useReminder(): ReminderControls {
  const dispatch = useAppDispatch();
  const { permissions, notifications } = useDevice();
  const reminder = useAppSelector(selectReminder);
  const [allowed, setAllowed] = useState(true);
  const [punctual, setPunctual] = useState(true);
  const [scheduled, setScheduled] = useState(true);

  // She may change either in system settings, so neither answer is ever stored.
  useOnActive(async () => {
    setAllowed((await permissions.check('notifications')) === 'granted');
    setPunctual(await notifications.arePunctual());
  });

  // A refusal leaves the switch on, so that allowing them in system settings is all it takes.
  const change = async (changes: Partial<ReminderChoices>): Promise<void> => {
    if (changes.enabled) {
      setAllowed((await permissions.request('notifications')) === 'granted');
    }
    setScheduled(await dispatch(changeReminder(changes)));
  };

  const obstacles = [
    reminder.enabled && !allowed && 'denied',
    !scheduled && 'failed',
    reminder.enabled && !punctual && 'late',
  ] as const;
  return { reminder, obstacle: obstacles.find(Boolean) || null, change };
}
