/** What there is to read: the steps, the caution in a rest, and more help when paused. */
import compact from 'lodash-es/compact';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Steps } from './Steps';
import { Tip } from './Tip';
import { WellnessNotice } from './WellnessNotice';
import { usePlayerValue, useSegmentWords } from '../../hooks/player/usePlayer';
import { isAtFirstChair } from '../../services/player/display';
import { phaseOf, segmentOf } from '../../services/player/progress';
import { spacing } from '../../theme';

/** In a rest, a caution takes the place of later steps and not of the figure. */
const STEPS_BESIDE_A_CAUTION = 3;

interface Props {
  tight: boolean;
  withNotice: boolean;
}

export function Guidance({ tight, withNotice }: Props): ReactElement {
  const { t } = useTranslation();
  const { cautions, easier, slip } = useSegmentWords();
  const concern = usePlayerValue((state) => segmentOf(state).item.cautions.at(0));
  const paused = usePlayerValue((state) => state.paused);
  const phase = usePlayerValue(phaseOf);
  const segmentIndex = usePlayerValue((state) => state.progress.segmentIndex);
  const atFirstChair = usePlayerValue(isAtFirstChair);
  const scroll = useRef<ScrollView>(null);

  // Back to the top whenever there is something new to read.
  useEffect(() => {
    scroll.current?.scrollTo({ y: 0, animated: false });
  }, [segmentIndex, paused]);

  // With little room a caution is short and comes first, so that it needs no scrolling.
  const brief = (tight || withNotice) && !paused;
  const care = compact([
    concern && cautions?.[concern],
    atFirstChair && t('movement.steadyChair'),
  ]).join(' ');
  const warning = care !== '' && (paused || phase === 'gap') && (
    <Tip
      label={t('player.help.caution')}
      text={care}
      color="accent"
      maxScale={brief ? 1.1 : undefined}
    />
  );
  return (
    <ScrollView ref={scroll} tabIndex={0} contentContainerStyle={styles.content}>
      {brief && warning}
      {withNotice && <WellnessNotice tight={tight} />}
      {paused && (
        <>
          <Tip label={t('player.help.easier')} text={easier} />
          <Tip label={t('player.help.slip')} text={slip} />
        </>
      )}
      <Steps
        currentOnly={brief}
        most={warning && !paused ? STEPS_BESIDE_A_CAUTION : undefined}
      />
      {!brief && warning}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm } });
