/** The Settings row that empties this phone, after saying what goes and what stays. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../hooks/device/useDevice';
import { useStorageManager } from '../../hooks/store/useStorageManager';
import { useAppStore } from '../../hooks/store/useStore';
import { useConfirm } from '../../hooks/ui/useConfirm';
import { signOut } from '../../store/sync/account';
import { selectAccountId, selectHasUnsent } from '../../store/sync/selectors';
import { ActionRow } from '../ui';

export function DeleteAllDataRow(): ReactElement {
  const { t } = useTranslation();
  const { apiUrl } = useDevice();
  const store = useAppStore();
  const storage = useStorageManager();
  const confirm = useConfirm();

  async function askToDelete(): Promise<void> {
    const setAside = await storage.listSetAside().catch(() => []);
    const state = store.getState();
    const warnings = [
      setAside.length > 0 && t('storage.deleteAll.setAside'),
      selectHasUnsent(state) && t('storage.deleteAll.unsent'),
      selectAccountId(state) !== null && t('storage.deleteAll.signedIn'),
      apiUrl !== null && t('storage.deleteAll.accountStays'),
    ];
    const confirmed = await confirm({
      title: t('storage.deleteAll.title'),
      message: [t('storage.deleteAll.message'), ...warnings.filter(Boolean)].join(' '),
      confirmLabel: t('storage.deleteAll.confirm'),
      destructive: true,
    });
    if (confirmed) {
      // Tells the server to forget her token, without waiting for its answer.
      void store.dispatch(signOut());
      await storage.erase();
    }
  }

  return (
    <ActionRow
      icon="trash-can-outline"
      color="danger"
      title={t('storage.deleteAll.action')}
      trailing={null}
      onPress={askToDelete}
    />
  );
}
