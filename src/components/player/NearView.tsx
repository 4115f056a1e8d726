/** The usual view. The words get a fixed height, so the stage holds its size from phase to phase. */
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Controls } from './Controls';
import { Footer } from './Footer';
import { Guidance } from './Guidance';
import { MovementHeading } from './MovementHeading';
import { PlayerHeader } from './PlayerHeader';
import { PlayerStage } from './PlayerStage';
import { ProgressBar } from './ProgressBar';
import { usePlayerValue } from '../../hooks/player/usePlayer';
import { useWellnessNotice } from '../../hooks/player/useWellnessNotice';
import { COLUMN_WIDTH, spacing } from '../../theme';
import { useTextScale } from '../../theme/useTheme';

interface Layout {
  /** The least height of screen that it suits, at the standard text size. */
  from: number;
  /** How many steps show while she plays. */
  steps: number;
  /** Of everything under the stage. */
  wordsHeight?: number;
}

const SIDE_BY_SIDE: Layout[] = [
  { from: 600, steps: 6 },
  { from: 365, steps: 2 },
  { from: 0, steps: 1 },
];
const STACKED: Layout[] = [
  { from: 950, steps: 6, wordsHeight: 470 },
  { from: 700, steps: 3, wordsHeight: 412 },
  { from: 620, steps: 2, wordsHeight: 392 },
  { from: 0, steps: 1, wordsHeight: 330 },
];
/** What the words take in addition at twice the standard text size. */
const LARGE_TEXT_HEIGHT = 130;
/** What is always left for the header and the stage. */
const LEAST_FIGURE_HEIGHT = 210;
/** Below this width, the name is set smaller and labels are shortened. */
const ROOMY_WIDTH = 350;

export function NearView({ onAskCare }: { onAskCare?: () => void }): ReactElement {
  const window = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const textScale = useTextScale();
  const withNotice = useWellnessNotice();
  const height = window.height - top - bottom;
  const landscape = window.width > window.height;
  const narrow = Math.min(window.width, window.height) < ROOMY_WIDTH;
  const [{ steps, wordsHeight = 0 }] = (landscape ? SIDE_BY_SIDE : STACKED).filter(
    ({ from }) => height / textScale >= from
  );
  const words = {
    height: Math.min(
      wordsHeight + LARGE_TEXT_HEIGHT * (textScale - 1),
      height - LEAST_FIGURE_HEIGHT
    ),
  };
  // She pauses to read the steps, and where one is all that fits they need the stage's room.
  const reading = usePlayerValue((state) => state.paused) && steps === 1 && !landscape;
  return (
    <SafeAreaView style={styles.fill}>
      <View style={landscape ? styles.sideBySide : styles.stacked}>
        <View style={[styles.part, !reading && styles.fill, landscape && styles.left]}>
          <View>
            <PlayerHeader narrow={narrow} />
            <ProgressBar />
          </View>
          <PlayerStage narrow={narrow} hidden={reading} />
        </View>
        <View
          style={[styles.part, styles.words, landscape || reading ? styles.fill : words]}
        >
          <MovementHeading
            narrow={narrow}
            nameOnly={withNotice && steps === 1}
            underStage={!landscape && !reading}
          />
          <Guidance
            steps={steps}
            withNotice={withNotice}
            withSwap={reading}
            onAskCare={onAskCare}
          />
          <Footer narrow={narrow} onAskCare={onAskCare} />
          <Controls />
        </View>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flex: 1, flexDirection: 'row' },
  stacked: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: COLUMN_WIDTH },
  part: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  left: { flex: 0.85, paddingRight: 0, paddingBottom: spacing.sm },
  words: { paddingVertical: spacing.sm },
});
