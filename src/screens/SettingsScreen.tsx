/** Settings: each subject brings its own rows. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSettings } from '../components/account/AccountSettings';
import { GuideRow } from '../components/guide/GuideRow';
import { SubscriptionSettings } from '../components/paywall/SubscriptionSettings';
import { PlayerSettings } from '../components/playerSettings/PlayerSettings';
import { RoutineSettings } from '../components/settings/RoutineSettings';
import { DeleteAllDataRow } from '../components/storage/DeleteAllDataRow';
import { SetAsideRow } from '../components/storage/SetAsideRow';
import { Text, ActionRow, Screen, Section } from '../components/ui';
import { useDevice } from '../hooks/device/useDevice';
import { useAppNavigation } from '../hooks/navigation/useAppNavigation';

const TEXTS = [
  { topic: 'wellness', icon: 'heart-outline' },
  { topic: 'privacy', icon: 'shield-lock-outline' },
  { topic: 'terms', icon: 'file-document-outline' },
] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { apiUrl } = useDevice();
  return (
    <Screen tab title={t('common.tabs.Settings')}>
      <RoutineSettings />
      <Section title={t('settings.player')}>
        <GuideRow />
        <PlayerSettings />
      </Section>
      <AccountSettings />
      <SubscriptionSettings />
      <Section title={t('settings.about')}>
        <Text preset="caption" tone="textSecondary">
          {t('settings.wellness')}
        </Text>
        {TEXTS.map(({ topic, icon }) => (
          <ActionRow
            key={topic}
            icon={icon}
            title={t(`about.${topic}.title`)}
            onPress={() => navigation.navigate('About', { topic })}
          />
        ))}
      </Section>
      <Section title={t('settings.data')}>
        {apiUrl === null && (
          <Text preset="caption" tone="textSecondary">
            {t('settings.nothingIsBackedUp')}
          </Text>
        )}
        <SetAsideRow />
        <DeleteAllDataRow />
      </Section>
    </Screen>
  );
}
