/** Asks whether records of another account may go to this one, if the phone holds any. */
import { useTranslation } from 'react-i18next';

import { othersAdopted } from '../../store/slices/accountSlice';
import { selectHoldsOthers } from '../../store/sync/selectors';
import { useAppStore } from '../store/useStore';
import { useConfirm } from '../ui/useConfirm';

export function useAdoptionOffer(): () => Promise<void> {
  const { t } = useTranslation();
  const store = useAppStore();
  const confirm = useConfirm();

  return async () => {
    const { id, email } = store.getState().account;
    if (id === null || !selectHoldsOthers(store.getState())) {
      return;
    }
    const agreed = await confirm({
      title: t('account.adopt.title'),
      message: t('account.adopt.message', { email }),
      confirmLabel: t('account.adopt.confirm'),
      cancelLabel: t('account.adopt.cancel'),
    });
    if (agreed) {
      store.dispatch(othersAdopted(id));
    }
  };
}
