/** Shown in place of the app when her data has not loaded. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/device/useAnnouncement';
import { useKeeper } from '../../hooks/store/useKeeper';
import { useConfirm } from '../../hooks/ui/useConfirm';
import type { Trouble } from '../../store/persistence/createKeeper';
import { Button, EmptyState, type IconName, Screen } from '../ui';

const ICONS: Record<Trouble, IconName> = {
  slow: 'timer-sand',
  unreadable: 'folder-alert-outline',
  newer: 'update',
  notCleared: 'alert-circle-outline',
};

export function LoadTrouble({ trouble }: { trouble: Trouble }): ReactElement {
  const { t } = useTranslation();
  const keeper = useKeeper();
  const confirm = useConfirm();
  const title = t(`storage.trouble.${trouble}.title`);
  useAnnouncement(title);

  async function startAfresh(): Promise<void> {
    const confirmed = await confirm({
      title: t('storage.afresh.title'),
      message: t('storage.afresh.message'),
      confirmLabel: t('storage.afresh.action'),
      destructive: true,
    });
    if (confirmed) {
      await keeper.clear('setAside');
    }
  }

  return (
    <Screen
      footer={
        <>
          <Button label={t('common.tryAgain')} onPress={keeper.open} />
          {(trouble === 'unreadable' || trouble === 'newer') && (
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
