/** Deletes a routine of hers once she has confirmed. Resolves with whether she did. */
import { useTranslation } from 'react-i18next';

import { routineDeleted } from '../../store/slices/routinesSlice';
import type { Routine } from '../../types/records';
import { useAppStore } from '../store/useStore';
import { useConfirm } from '../ui/useConfirm';

export function useDeleteRoutine(): (routine: Routine) => Promise<boolean> {
  const { t } = useTranslation();
  const store = useAppStore();
  const confirm = useConfirm();
  return async ({ id, title }) => {
    const confirmed = await confirm({
      title: t('builder.delete.title', { title }),
      message: t('builder.delete.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    // Read now: sync may have changed or removed it while she was deciding.
    const routine = store.getState().routines[id];
    if (confirmed && routine) {
      store.dispatch(routineDeleted(routine));
    }
    return confirmed;
  };
}
