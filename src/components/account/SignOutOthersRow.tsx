/** Ends every sign-in to her account but this phone's, as after losing a phone. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountCall } from '../../hooks/account/useAccountCall';
import { useConfirm } from '../../hooks/ui/useConfirm';
import { signOutOthers } from '../../store/sync/account';
import { ActionRow, Notice } from '../ui';

export function SignOutOthersRow({ disabled }: { disabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const call = useAccountCall(t('account.signOutOthers.done'));

  async function ask(): Promise<void> {
    const confirmed = await confirm({
      title: t('account.signOutOthers.title'),
      message: t('account.signOutOthers.message'),
      confirmLabel: t('account.signOutOthers.confirm'),
    });
    if (confirmed) {
      await call.run(signOutOthers());
    }
  }

  return (
    <>
      <ActionRow
        icon="cellphone-remove"
        title={t(`account.signOutOthers.${call.busy ? 'busy' : 'action'}`)}
        disabled={disabled || call.busy}
        trailing={null}
        onPress={ask}
      />
      {call.notice && <Notice {...call.notice} />}
    </>
  );
}
