/** First launch: three questions, or signing in. The app opens as soon as either gives her a profile. */
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignIn } from '../components/account/SignIn';
import { Questions } from '../components/onboarding/Questions';
import { DamageNotice } from '../components/storage/DataNotices';
import { SetAsideRow } from '../components/storage/SetAsideRow';
import { Button, EmptyState, Notice, Screen } from '../components/ui';
import { useDevice, useSignal } from '../hooks/device/useDevice';
import { useSystemBack } from '../hooks/navigation/useSystemBack';
import { useAppSelector } from '../hooks/store/useStore';

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const online = useSignal(device.online);
  const { email, status } = useAppSelector((state) => state.account);
  const [signingIn, setSigningIn] = useState(false);
  useSystemBack(signingIn, () => setSigningIn(false));

  if (signingIn) {
    return <SignIn onLeave={() => setSigningIn(false)} />;
  }
  if (email !== null && status === 'asked' && online) {
    return (
      <Screen>
        <EmptyState
          icon="sync"
          title={t('account.returning.fetching')}
          message={t('account.returning.fetchingDetail')}
        />
      </Screen>
    );
  }
  return (
    <Questions>
      <DamageNotice />
      {email !== null && (
        <Notice
          icon="account-circle-outline"
          message={t(
            `account.returning.${status === 'synced' ? 'nothingYet' : 'notFetched'}`,
            { email }
          )}
        />
      )}
      {email === null && device.apiUrl !== null && (
        <Button
          variant="text"
          label={t('account.returning.action')}
          onPress={() => setSigningIn(true)}
        />
      )}
      <SetAsideRow />
    </Questions>
  );
}
