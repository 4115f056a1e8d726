/** Lays the Player out. Only the reading matter gives way when room is short. */
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Controls } from './Controls';
import { Guidance } from './Guidance';
import { MovementHeading } from './MovementHeading';
import { PaceStrip } from './PaceStrip';
import { PlayerFigure } from './PlayerFigure';
import { PlayerHeader } from './PlayerHeader';
import { PlayerStage } from './PlayerStage';
import { ProgressBar } from './ProgressBar';
import { useEndQuestions } from '../../hooks/player/useEndQuestions';
import { useWaysOut } from '../../hooks/player/useWaysOut';
import { useWellnessNotice } from '../../hooks/player/useWellnessNotice';
import { COLUMN_WIDTH, spacing } from '../../theme';
import { themedStyles, useTextScale } from '../../theme/useTheme';
import type { PlanRef } from '../../types/plan';

/** Below this height, at her text size, the whole list of steps would crowd the figure out. */
const ROOMY_HEIGHT = 720;
/** Below this width, the name is set smaller and labels are shortened. */
const ROOMY_WIDTH = 350;

/** How the figure's part and the words' part share the screen. */
const SHARES = {
  /** The words take what they need, and the figure the rest. */
  roomy: StyleSheet.create({
    figure: { flexGrow: 1, flexBasis: '30%' },
    words: { flexShrink: 1 },
  }),
  /** Fixed, or the figure would change size with the length of each step. */
  tight: StyleSheet.create({
    figure: { flexGrow: 3, flexBasis: 190 },
    words: { flexGrow: 2, flexShrink: 1, flexBasis: 300 },
  }),
  /** The figure gives all that it can spare to the wellness notice. */
  crowded: StyleSheet.create({
    figure: { flexGrow: 1, flexBasis: 190 },
    words: { flexShrink: 1 },
  }),
  landscape: StyleSheet.create({
    figure: { flex: 5, paddingRight: 0, paddingBottom: spacing.sm },
    words: { flex: 6 },
  }),
};

export function PlayerView({ instead }: { instead?: PlanRef }): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const textScale = useTextScale();
  const tight = height / textScale < ROOMY_HEIGHT;
  const narrow = Math.min(width, height) / textScale < ROOMY_WIDTH;
  const landscape = width > height;
  const withNotice = useWellnessNotice();
  const whenTight = withNotice ? SHARES.crowded : SHARES.tight;
  const upright = tight ? whenTight : SHARES.roomy;
  const share = landscape ? SHARES.landscape : upright;
  useWaysOut();
  useEndQuestions(instead);
  return (
    <SafeAreaView style={styles.screen}>
      <View style={landscape ? styles.sideBySide : styles.stacked}>
        <View style={[styles.part, share.figure]}>
          <View>
            <PlayerHeader />
            <ProgressBar />
          </View>
          <PlayerStage>
            <PlayerFigure />
          </PlayerStage>
        </View>
        <View style={[styles.part, styles.words, share.words]}>
          <MovementHeading narrow={narrow} underStage={!landscape} />
          <Guidance tight={tight} withNotice={withNotice} />
          <View style={[styles.part, styles.footer]}>
            <PaceStrip narrow={narrow} />
            <Controls />
          </View>
        </View>
      </View>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  sideBySide: { flex: 1, flexDirection: 'row' },
  stacked: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: COLUMN_WIDTH },
  part: { gap: spacing.sm, paddingHorizontal: spacing.xl },
  words: { paddingVertical: spacing.sm },
  footer: {
    marginHorizontal: -spacing.xl,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
