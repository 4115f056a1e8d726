/** The Account section of Settings. A build with no server does not have it. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedInRows } from './SignedInRows';
import { useAccountCall } from '../../hooks/account/useAccountCall';
import { useDevice } from '../../hooks/device/useDevice';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useAppSelector } from '../../hooks/store/useStore';
import { deleteAccount } from '../../store/sync/account';
import { Text, ActionRow, Notice, Section } from '../ui';

export function AccountSettings(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { apiUrl } = useDevice();
  const { email, lapsed, deletionUnconfirmed } = useAppSelector((state) => state.account);
  // Kept here, because its outcome is shown after the signed-in rows have gone.
  const deletion = useAccountCall(t('account.remove.done'));

  if (apiUrl === null) {
    return null;
  }
  return (
    <Section title={t('account.title')}>
      {lapsed && <Notice message={t('account.lapsed')} />}
      {email === null ? (
        <ActionRow
          icon="account-circle-outline"
          title={t('account.signIn')}
          detail={t('account.signInDetail')}
          onPress={() => {
            deletion.dismiss();
            navigation.navigate('SignIn');
          }}
        />
      ) : (
        <SignedInRows
          email={email}
          deleting={deletion.busy}
          onDelete={() => deletion.run(deleteAccount())}
        />
      )}
      {deletionUnconfirmed && !deletion.busy && (
        <Notice message={t('account.remove.unconfirmed')} />
      )}
      {deletion.notice && <Notice {...deletion.notice} />}
      <Text preset="caption" tone="textSecondary">
        {t('account.phoneOnly')}
      </Text>
    </Section>
  );
}
