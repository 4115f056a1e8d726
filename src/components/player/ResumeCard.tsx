/** Offers the session that she left unfinished, or says why it cannot go on. */
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePremium } from '../../hooks/billing/usePremium';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/store/useStore';
import { sentences } from '../../i18n/format/lists';
import { secondsLeft, segmentOf } from '../../services/player/progress';
import { timelineOf } from '../../services/player/timeline';
import { endingText, placeText } from '../../services/player/wording';
import { selectResumePlan } from '../../store/selectors/plans';
import { closeSession } from '../../store/thunks/playing';
import { themedStyles } from '../../theme/useTheme';
import { Button, Card, Text } from '../ui';

export function ResumeCard(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const premium = usePremium();
  // Beneath the Player it would otherwise appear, and render again at every checkpoint.
  const focused = useIsFocused();
  const checkpoint = useAppSelector((state) => (focused ? state.checkpoint : null));
  const refused = useAppSelector((state) =>
    focused ? selectResumePlan(state, premium).refused : 'gone'
  );
  if (!checkpoint || refused === 'gone') {
    return null;
  }
  const { plan, restSeconds, progress } = checkpoint;
  const at = { timeline: timelineOf(plan.items, restSeconds), progress };
  return (
    <Card style={styles.card}>
      <View>
        <Text preset="label" tone="primary">
          {t(refused ? 'player.unfinished.stopped' : 'player.unfinished.title')}
        </Text>
        <Text preset="heading">{plan.title}</Text>
        <Text preset="caption" tone="textSecondary">
          {refused
            ? sentences(t(`player.unfinished.${refused}`), endingText(progress))
            : placeText(at.timeline, segmentOf(at), secondsLeft(at))}
        </Text>
      </View>
      {refused === 'locked' && (
        <Button
          icon="lock-outline"
          label={t('player.unfinished.unlock')}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      {refused ? (
        <Button
          variant="text"
          label={t('player.ending.confirm')}
          onPress={() => dispatch(closeSession('ended_early'))}
        />
      ) : (
        <Button
          icon="play"
          label={t('player.resume')}
          onPress={() => navigation.navigate('Player')}
        />
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { backgroundColor: colors.primarySoft },
}));
