/** Offers the session that she left unfinished. Nothing when there is none. */
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useAppSelector } from '../../hooks/store/useStore';
import { secondsLeft } from '../../services/player/progress';
import { timelineOf } from '../../services/player/timeline';
import { placeText } from '../../services/player/wording';
import { themedStyles } from '../../theme/useTheme';
import { Text, Button, Card } from '../ui';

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
  const { plan, restSeconds, progress } = checkpoint;
  const timeline = timelineOf(plan.items, restSeconds);
  return (
    <Card style={styles.card}>
      <View>
        <Text preset="label" tone="primary">
          {t('player.unfinished.title')}
        </Text>
        <Text preset="heading">{plan.title}</Text>
        <Text preset="caption" tone="textSecondary">
          {placeText(
            timeline,
            timeline[progress.segmentIndex],
            secondsLeft({ progress, timeline })
          )}
        </Text>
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
