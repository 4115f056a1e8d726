/** Her streak, this week's days and how she last felt. Light enough for the first screen. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useToday } from '../../hooks/useClock';
import { useAppSelector } from '../../hooks/useStore';
import { selectLastFeeling, selectStreak } from '../../store/selectors/sessions';
import { AppText, Card, Icon, Row } from '../ui';
import { feelingWord } from './sessionLook';
import { WeekDots } from './WeekDots';

export function StreakCard(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const streak = useAppSelector((state) => selectStreak(state, today));
  const feeling = useAppSelector(selectLastFeeling);
  return (
    <Card>
      <Row spread wrap>
        <Row gap="xs" style={styles.shrink}>
          <Icon name="fire" color="accent" />
          <AppText variant="bodyStrong" color="accent" style={styles.shrink}>
            {streak > 0
              ? t('history.streak.days', { count: streak })
              : t('history.streak.none')}
          </AppText>
        </Row>
        {feeling !== null && (
          <AppText variant="caption" color="textSecondary">
            {t('history.streak.lastFelt', {
              feeling: feelingWord(feeling).toLowerCase(),
            })}
          </AppText>
        )}
      </Row>
      <WeekDots today={today} />
    </Card>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
