/** Who is signed in, how sync is going, and the ways to leave. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutOthersRow } from './SignOutOthersRow';
import { SyncRow } from './SyncRow';
import { useAdoptionOffer } from '../../hooks/account/useAdoptionOffer';
import { useAppSelector, useAppStore } from '../../hooks/store/useStore';
import { useConfirm } from '../../hooks/ui/useConfirm';
import { signOut } from '../../store/sync/account';
import { selectHasUnsent, selectHoldsOthers } from '../../store/sync/selectors';
import { Icon, ActionRow, Row, RowText } from '../ui';

interface Props {
  email: string;
  deleting: boolean;
  onDelete(): void;
}

export function SignedInRows({ email, deleting, onDelete }: Props): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const confirm = useConfirm();
  const offerAdoption = useAdoptionOffer();
  const holdsOthers = useAppSelector(selectHoldsOthers);

  async function askToSignOut(): Promise<void> {
    const unsent = selectHasUnsent(store.getState());
    const confirmed = await confirm({
      title: t('account.signOut.title'),
      message: t(unsent ? 'account.signOut.unsent' : 'account.signOut.message'),
      confirmLabel: t('account.signOut.action'),
    });
    if (confirmed) {
      await store.dispatch(signOut());
    }
  }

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
      {holdsOthers && (
        <ActionRow
          icon="account-plus-outline"
          title={t('account.adopt.row')}
          detail={t('account.adopt.detail')}
          trailing={null}
          onPress={offerAdoption}
        />
      )}
      <ActionRow
        icon="logout"
        title={t('account.signOut.action')}
        disabled={deleting}
        trailing={null}
        onPress={askToSignOut}
      />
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
