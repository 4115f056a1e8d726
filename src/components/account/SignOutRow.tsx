/** Signs her out, and offers to hide her records from the phone's next user. */
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountCall } from '../../hooks/account/useAccountCall';
import { useStorageManager } from '../../hooks/store/useStorageManager';
import { useAppStore } from '../../hooks/store/useStore';
import { signOut } from '../../store/sync/account';
import { selectHasUnsent } from '../../store/sync/selectors';
import { signOutAndHide } from '../../store/sync/signIn';
import { ActionRow, Button, Notice, Sheet, Text } from '../ui';

export function SignOutRow({ disabled }: { disabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const storage = useStorageManager();
  const hiding = useAccountCall(t('account.signOut.hidden'));
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ActionRow
        icon="logout"
        title={t('account.signOut.action')}
        disabled={disabled}
        trailing={null}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Sheet title={t('account.signOut.title')} onClose={() => setAsking(false)}>
          <Text>
            {t(
              selectHasUnsent(store.getState())
                ? 'account.signOut.unsent'
                : 'account.signOut.message'
            )}
          </Text>
          <Button
            label={t('account.signOut.action')}
            onPress={() => store.dispatch(signOut())}
          />
          <Button
            variant="secondary"
            label={t('account.signOut.hide')}
            busy={hiding.busy}
            onPress={() => hiding.run(signOutAndHide(storage))}
          />
          {hiding.notice && <Notice {...hiding.notice} />}
          <Text preset="caption" tone="textSecondary">
            {t('account.signOut.hideDetail')}
          </Text>
        </Sheet>
      )}
    </>
  );
}
