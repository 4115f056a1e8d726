/** Today: one routine, one sentence on why, and one tap to start it. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CareOffer } from '../components/care/CareOffer';
import { StreakCard } from '../components/history/StreakCard';
import { ResumeCard } from '../components/player/ResumeCard';
import { DataNotices } from '../components/storage/DataNotices';
import { DoneCard } from '../components/today/DoneCard';
import { LastNote } from '../components/today/LastNote';
import { SuggestionCard } from '../components/today/SuggestionCard';
import { UnservedAreasNotice } from '../components/today/UnservedAreasNotice';
import { Button, Screen } from '../components/ui';
import { useClockValue, useToday } from '../hooks/device/useClock';
import { useAppNavigation } from '../hooks/navigation/useAppNavigation';
import { useAppSelector } from '../hooks/store/useStore';
import { useFreshSuggestion } from '../hooks/today/useFreshSuggestion';
import { formatDay } from '../i18n/format/dates';
import { partOfDay } from '../services/time/partOfDay';
import { selectSessionsOfDay } from '../store/selectors/sessions';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const part = useClockValue((clock) => partOfDay(clock.localTime().time));
  const sessions = useAppSelector((state) => selectSessionsOfDay(state, today));
  const done = sessions.some(({ status }) => status === 'completed');
  useFreshSuggestion();

  return (
    <Screen tab title={t(`today.greeting.${part}`)} subtitle={formatDay(today, 'long')}>
      <ResumeCard />
      <DataNotices otherwise={<CareOffer />} />
      {done && <DoneCard sessions={sessions} />}
      <SuggestionCard done={done} />
      <UnservedAreasNotice />
      <StreakCard />
      <LastNote />
      <Button
        variant="text"
        label={t('today.changeFocus')}
        onPress={() => navigation.navigate('ChangeFocus')}
      />
    </Screen>
  );
}
