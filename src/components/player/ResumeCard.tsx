/** Offers the session that she left unfinished. Nothing when there is none. */
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useStore';
import { themedStyles } from '../../hooks/useTheme';
import { secondsLeft } from '../../services/player/progress';
import { timelineOf } from '../../services/player/timeline';
import { placeText } from '../../services/player/wording';
import { AppText, Button, Card } from '../ui';

export function ResumeCard(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  // Beneath the Player it would otherwise appear, and render again at every checkpoint.
  const focused = useIsFocused();
  const checkpoint = useAppSelector((state) => (focused ? state.checkpoint : null));
  if (!checkpoint) {
    return null;
  }
  const { routine, restSeconds, progress } = checkpoint;
  const timeline = timelineOf(routine.items, restSeconds);
  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="label" color="primary">
          {t('player.unfinished.title')}
        </AppText>
        <AppText variant="heading">{routine.title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {placeText(
            timeline,
            timeline[progress.turnIndex],
            secondsLeft(progress, timeline)
          )}
        </AppText>
      </View>
      <Button
        icon="play"
        label={t('player.resume')}
        onPress={() => navigation.navigate('Player')}
      />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { backgroundColor: colors.primarySoft },
}));
