/** The Player's first frame: only its stage, where PlayerView is about to have it. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, spacing } from '../../theme';
import { PlayerStage } from './PlayerStage';

/** The header, the progress bar and the space under them. */
const ABOVE_STAGE = 62;

export function PlayerOpening(): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.place, { marginTop: top + ABOVE_STAGE }]}>
      <PlayerStage />
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    height: '40%',
    paddingHorizontal: spacing.xl,
  },
});
