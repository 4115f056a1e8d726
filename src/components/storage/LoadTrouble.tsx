/** Shown in place of the app when her data has not loaded. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/device/useAnnouncement';
import { useStorageManager } from '../../hooks/store/useStorageManager';
import { useConfirm } from '../../hooks/ui/useConfirm';
import type { Trouble } from '../../store/persistence/storageManager';
import { Button, EmptyState, type IconName, Notice, Screen } from '../ui';

const ICONS: Record<Trouble, IconName> = {
  slow: 'timer-sand',
  unreadable: 'folder-alert-outline',
  newer: 'update',
  notErased: 'alert-circle-outline',
};

export function LoadTrouble({ trouble }: { trouble: Trouble }): ReactElement {
  const { t } = useTranslation();
  const storage = useStorageManager();
  const confirm = useConfirm();
  const [refused, setRefused] = useState(false);
  const title = t(`storage.trouble.${trouble}.title`);
  useAnnouncement(title);

  async function startAfresh(): Promise<void> {
    const confirmed = await confirm({
      title: t('storage.afresh.title'),
      message: t('storage.afresh.message'),
      confirmLabel: t('storage.afresh.action'),
    });
    if (confirmed) {
      await storage.switchTo().catch(() => setRefused(true));
    }
  }

  return (
    <Screen
      footer={
        <>
          {refused && <Notice error message={t('account.failure.notSaved')} />}
          <Button label={t('common.tryAgain')} onPress={storage.open} />
          {trouble === 'unreadable' && (
            <Button
              variant="text"
              label={t('storage.afresh.action')}
              onPress={startAfresh}
            />
          )}
        </>
      }
    >
      <EmptyState
        icon={ICONS[trouble]}
        title={title}
        message={t(`storage.trouble.${trouble}.message`)}
      />
    </Screen>
  );
}
