/** Fades the Player to black once a session in bed has ended. */
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { spacing } from '../../theme';
import { themedStyles } from '../../theme/useTheme';
import { Button, Icon, Text } from '../ui';

const FADE_MS = 4000;

interface Props {
  ended: boolean;
  children: ReactNode;
}

function Curtain(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const fade = Animated.timing(opacity, {
      toValue: 1,
      duration: FADE_MS,
      useNativeDriver: Platform.OS !== 'web',
    });
    fade.start();
    return () => fade.stop();
  }, [opacity]);
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.curtain, { opacity }]}>
      <Icon name="weather-night" size={32} color="outline" />
      <Text tone="textSecondary">{t('player.savedInBed')}</Text>
      <Button variant="text" label={t('common.close')} onPress={navigation.goBack} />
    </Animated.View>
  );
}

export function NightEnding({ ended, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View aria-hidden={ended} style={styles.player}>
        {children}
      </View>
      {ended && <Curtain />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  player: { flex: 1, backgroundColor: colors.ground },
  curtain: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    backgroundColor: colors.ground,
  },
}));
