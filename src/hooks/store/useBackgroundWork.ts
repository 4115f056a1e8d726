/** The work that runs behind the screens for as long as her data is open. */
import { useAppDispatch } from './useStore';
import { closeIfAbandoned } from '../../store/thunks/playing';
import { topUpReminders } from '../../store/thunks/reminders';
import { useSync } from '../account/useSync';
import { useOnActive } from '../device/useOnActive';
import { usePhotoSweep } from '../posture/usePhotoSweep';

export function useBackgroundWork(): void {
  const dispatch = useAppDispatch();
  usePhotoSweep();
  useSync();
  useOnActive(() => dispatch(topUpReminders()));
  useOnActive(() => dispatch(closeIfAbandoned()));
}
