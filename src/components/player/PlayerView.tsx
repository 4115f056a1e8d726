/** Lays the Player out. Only the reading matter gives way when room is short. */
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { themedStyles, useTextScale } from '../../hooks/useTheme';
import { contentColumn, spacing } from '../../theme';
import type { PlayableRoutine } from '../../types/player';
import { Controls } from './Controls';
import { Guidance } from './Guidance';
import { PaceStrip } from './PaceStrip';
import { PlayerHeader } from './PlayerHeader';
import { PlayerStage } from './PlayerStage';
import { ProgressBar } from './ProgressBar';
import { TurnHeading } from './TurnHeading';
import { useEndQuestions } from './useEndQuestions';
import { useWaysOut } from './useWaysOut';

/** Below this height, at her text size, the whole list of steps would crowd the figure out. */
const ROOMY_HEIGHT = 720;

export function PlayerView({ instead }: { instead?: PlayableRoutine }): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const tight = height / useTextScale() < ROOMY_HEIGHT;
  const landscape = width > height;
  useWaysOut();
  useEndQuestions(instead);
  return (
    <SafeAreaView style={styles.screen}>
      {landscape && <PlayerStage style={styles.sideStage} />}
      <View style={styles.column}>
        <View>
          <PlayerHeader />
          <ProgressBar />
        </View>
        {!landscape && <PlayerStage style={styles.stage} />}
        <TurnHeading tight={tight} underStage={!landscape} />
        <Guidance tight={tight} style={!landscape && styles.guidance} />
        <View style={styles.footer}>
          <PaceStrip tight={tight} />
          <Controls />
        </View>
      </View>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    backgroundColor: colors.ground,
  },
  column: {
    flex: 4,
    maxWidth: contentColumn.maxWidth,
    gap: spacing.sm,
    paddingHorizontal: contentColumn.paddingHorizontal,
    paddingBottom: spacing.sm,
  },
  stage: { flexGrow: 1, flexShrink: 0, flexBasis: '24%' },
  sideStage: { flex: 3, marginVertical: spacing.md, marginLeft: spacing.md },
  footer: {
    gap: spacing.sm,
    marginHorizontal: -contentColumn.paddingHorizontal,
    paddingHorizontal: contentColumn.paddingHorizontal,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  guidance: { flexGrow: 0 },
}));
