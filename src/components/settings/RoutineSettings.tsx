/** The section of Settings for her focus, concerns, left-out movements, learning and reminders. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useAppSelector } from '../../hooks/store/useStore';
import { selectCareAnswer } from '../../store/selectors/care';
import { ResetLearningRow } from '../learning/ResetLearningRow';
import { ReminderRow } from '../reminders/ReminderRow';
import { ActionRow, Section } from '../ui';

export function RoutineSettings(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const profile = useAppSelector((state) => state.profile);
  const concerns = useAppSelector(selectCareAnswer);
  return (
    profile && (
      <Section title={t('settings.routine')}>
        <ActionRow
          icon="target"
          title={t('settings.changeFocus')}
          detail={t(`onboarding.focuses.${profile.focus}.title`)}
          onPress={() => navigation.navigate('ChangeFocus')}
        />
        <ActionRow
          icon="hand-heart-outline"
          title={t('care.title')}
          detail={
            concerns ? t('care.chosen', { count: concerns.length }) : t('care.unanswered')
          }
          onPress={() => navigation.navigate('Care')}
        />
        <ActionRow
          icon="eye-off-outline"
          title={t('settings.leftOut')}
          detail={t('settings.leftOutCount', { count: profile.leftOut.length })}
          onPress={() => navigation.navigate('LeftOut')}
        />
        <ResetLearningRow />
        <ReminderRow />
      </Section>
    )
  );
}
