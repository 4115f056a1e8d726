/** Her streak, this week's days and how she last felt. Light enough for the first screen. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useToday } from '../../hooks/device/useClock';
import { useAppSelector } from '../../hooks/store/useStore';
import { selectLastFeeling, selectStreak } from '../../store/selectors/sessions';
import { Text, Card, Icon, Row } from '../ui';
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
          <Text preset="emphasis" tone="accent" style={styles.shrink}>
            {streak > 0
              ? t('history.streak.days', { count: streak })
              : t('history.streak.none')}
          </Text>
        </Row>
        {feeling !== null && (
          <Text preset="caption" tone="textSecondary">
            {t('history.streak.lastFelt', {
              feeling: feelingWord(feeling).toLowerCase(),
            })}
          </Text>
        )}
      </Row>
      <WeekDots today={today} />
    </Card>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
