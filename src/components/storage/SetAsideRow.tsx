/** Offers records that were set aside and may be hers. It shows nothing when there are none. */
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStorageManager } from '../../hooks/store/useStorageManager';
import { useAppSelector } from '../../hooks/store/useStore';
import { useConfirm } from '../../hooks/ui/useConfirm';
import { mayBringBack } from '../../services/sync/ownership';
import type { SetAside } from '../../store/persistence/dataSets';
import { selectHasRecords } from '../../store/sync/selectors';
import { ActionRow, Notice } from '../ui';

export function SetAsideRow(): ReactElement {
  const { t } = useTranslation();
  const storage = useStorageManager();
  const confirm = useConfirm();
  const account = useAppSelector((state) => state.account);
  const isEmpty = !useAppSelector(selectHasRecords) && account.id === null;
  const [sets, setSets] = useState<SetAside[]>([]);
  const [outcome, setOutcome] = useState<'done' | 'failed'>();
  const offered = sets.find(({ owner }) => mayBringBack(owner, account));

  useEffect(() => {
    storage.listSetAside().then(
      (found) => found.length > 0 && setSets(found),
      () => undefined
    );
  }, [storage]);

  async function ask({ id }: SetAside): Promise<void> {
    const confirmed = await confirm({
      title: t('storage.setAside.title'),
      message: [
        t('storage.setAside.message'),
        account.id && t('storage.setAside.signedIn'),
      ]
        .filter(Boolean)
        .join(' '),
      confirmLabel: t('storage.setAside.confirm'),
    });
    if (!confirmed) {
      return;
    }
    try {
      await (isEmpty ? storage.switchTo({ setId: id }) : storage.bringBack(id));
      setSets(sets.filter((set) => set.id !== id));
      setOutcome('done');
    } catch {
      setOutcome('failed');
    }
  }

  return (
    <>
      {offered && (
        <ActionRow
          icon="restore"
          title={t('storage.setAside.action')}
          trailing={null}
          onPress={() => ask(offered)}
        />
      )}
      {outcome && (
        <Notice error={outcome === 'failed'} message={t(`storage.setAside.${outcome}`)} />
      )}
    </>
  );
}
