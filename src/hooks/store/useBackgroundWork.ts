/** The work that runs behind the screens for as long as her data is open. */
import { useAppDispatch } from './useStore';
import { closeIfAbandoned } from '../../store/thunks/playing';
import { useOnActive } from '../device/useOnActive';
import { usePhotoSweep } from '../posture/usePhotoSweep';
import { useReminderUpkeep } from '../reminders/useReminderUpkeep';

export function useBackgroundWork(): void {
  const dispatch = useAppDispatch();
  usePhotoSweep();
  useReminderUpkeep();
  useOnActive(() => dispatch(closeIfAbandoned()));
}
