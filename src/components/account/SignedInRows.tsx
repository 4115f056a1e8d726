/** Who is signed in, how sync is going, and the ways to leave. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutOthersRow } from './SignOutOthersRow';
import { SignOutRow } from './SignOutRow';
import { SyncRow } from './SyncRow';
import { useConfirm } from '../../hooks/ui/useConfirm';
import { Icon, ActionRow, Row, RowText } from '../ui';

interface Props {
  email: string;
  deleting: boolean;
  onDelete(): void;
}

export function SignedInRows({ email, deleting, onDelete }: Props): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();

  async function askToDelete(): Promise<void> {
    const confirmed = await confirm({
      title: t('account.remove.title'),
      message: t('account.remove.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (confirmed) {
      onDelete();
    }
  }

  return (
    <>
      <Row gap="md">
        <Icon name="account-circle-outline" color="primary" />
        <RowText title={t('account.signedIn')} detail={email} />
      </Row>
      <SyncRow />
      <SignOutRow disabled={deleting} />
      <SignOutOthersRow disabled={deleting} />
      <ActionRow
        icon="account-remove-outline"
        color="danger"
        title={t(deleting ? 'account.remove.busy' : 'account.remove.action')}
        disabled={deleting}
        trailing={null}
        onPress={askToDelete}
      />
    </>
  );
}
