/** The work that runs behind the screens for as long as her data is open. */
import { closeIfAbandoned } from '../store/thunks/playing';
import { topUpReminders } from '../store/thunks/reminders';
import { useOnActive } from './useOnActive';
import { usePhotoSweep } from './usePhotoSweep';
import { useAppDispatch } from './useStore';
import { useSync } from './useSync';

export function useBackgroundWork(): void {
  const dispatch = useAppDispatch();
  usePhotoSweep();
  useSync();
  useOnActive(() => dispatch(topUpReminders()));
  useOnActive(() => dispatch(closeIfAbandoned()));
}
