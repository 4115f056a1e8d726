/** The Account section of Settings. A build with no server does not have it. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountCall } from '../../hooks/useAccountCall';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDevice } from '../../hooks/useDevice';
import { useAppSelector } from '../../hooks/useStore';
import { deleteAccount } from '../../store/sync/account';
import { AppText, ListRow, Notice, Section } from '../ui';
import { SignedInRows } from './SignedInRows';

export function AccountSettings(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { apiUrl } = useDevice();
  const { email, lapsed } = useAppSelector((state) => state.account);
  // Kept here, because its outcome is shown after the signed-in rows have gone.
  const deletion = useAccountCall(t('account.remove.done'));

  if (apiUrl === null) {
    return null;
  }
  return (
    <Section title={t('account.title')}>
      {lapsed && <Notice message={t('account.lapsed')} />}
      {email === null ? (
        <ListRow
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
      {deletion.notice && <Notice {...deletion.notice} />}
      <AppText variant="caption" color="textSecondary">
        {t('account.phoneOnly')}
      </AppText>
    </Section>
  );
}
