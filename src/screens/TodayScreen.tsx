/** Today: one routine, one sentence on why, and one tap to start it. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { CareOffer } from '../components/care/CareOffer';
import { StreakCard } from '../components/history/StreakCard';
import { ResumeCard } from '../components/player/ResumeCard';
import { DataNotices } from '../components/storage/DataNotices';
import { DoneCard } from '../components/today/DoneCard';
import { LastNote } from '../components/today/LastNote';
import { SuggestionCard } from '../components/today/SuggestionCard';
import { UnservedAreasNotice } from '../components/today/UnservedAreasNotice';
import { Button, Row, Screen, Text } from '../components/ui';
import { useClockValue, useToday } from '../hooks/device/useClock';
import { useAppNavigation } from '../hooks/navigation/useAppNavigation';
import { useAppSelector } from '../hooks/store/useStore';
import { useFreshSuggestion } from '../hooks/today/useFreshSuggestion';
import { formatDay } from '../i18n/format/dates';
import { partOfDay } from '../services/time/partOfDay';
import { selectSessionsOfDay } from '../store/selectors/sessions';
import { spacing } from '../theme';
import { useTextScale } from '../theme/useTheme';

/** From this width, at her text size, "Change focus" fits beside the date. */
const WIDTH_FOR_DATE_AND_FOCUS = 375;

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const part = useClockValue((clock) => partOfDay(clock.localTime().time));
  const sessions = useAppSelector((state) => selectSessionsOfDay(state, today));
  const done = sessions.some(({ status }) => status === 'completed');
  const isWide = useWindowDimensions().width / useTextScale() >= WIDTH_FOR_DATE_AND_FOCUS;
  const isFresh = useFreshSuggestion();

  const date = formatDay(today, 'long');
  const changeFocus = (
    <Button
      variant="text"
      label={t('today.changeFocus')}
      onPress={() => navigation.navigate('ChangeFocus')}
    />
  );
  return (
    <Screen tab title={t(`today.greeting.${part}`)} subtitle={isWide ? undefined : date}>
      {isWide && (
        <Row spread style={styles.day}>
          <Text preset="caption" tone="textSecondary" style={styles.date}>
            {date}
          </Text>
          {changeFocus}
        </Row>
      )}
      <ResumeCard />
      <DataNotices otherwise={<CareOffer />} />
      {done && <DoneCard sessions={sessions} />}
      {isFresh && <SuggestionCard done={done} />}
      <UnservedAreasNotice />
      {!isWide && changeFocus}
      <StreakCard />
      <LastNote />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A touch target's height, pulled in to stand where a subtitle would.
  day: {
    marginTop: -spacing.xl,
    marginBottom: -spacing.md,
    marginRight: -spacing.sm,
  },
  date: { flexShrink: 1 },
});
