/** What there is to read: the steps, the caution in a rest, and more help when paused. */
import compact from 'lodash-es/compact';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Steps } from './Steps';
import { Tip } from './Tip';
import { WellnessNotice } from './WellnessNotice';
import { usePlayerValue, useTurnWords } from '../../hooks/player/usePlayer';
import { usePreference } from '../../hooks/store/usePreference';
import {
  currentPhase,
  isAtFirstChair,
  isAtFirstReps,
} from '../../services/player/display';
import { spacing } from '../../theme';
import { HandsFreeSwitch } from '../playerSettings/HandsFreeSwitch';

/** In a rest, a caution takes the place of later steps and not of the figure. */
const STEPS_BESIDE_A_CAUTION = 3;

interface Props {
  tight: boolean;
  withNotice: boolean;
}

export function Guidance({ tight, withNotice }: Props): ReactElement {
  const { t } = useTranslation();
  const { caution, easier, slip } = useTurnWords();
  const paused = usePlayerValue((state) => state.paused);
  const phase = usePlayerValue(currentPhase);
  const turnIndex = usePlayerValue((state) => state.progress.turnIndex);
  const atFirstReps = usePlayerValue(isAtFirstReps);
  const atFirstChair = usePlayerValue(isAtFirstChair);
  // As it was on opening, so that the switch does not vanish under her finger.
  const [wasHandsFree] = useState(usePreference('handsFree')[0]);
  const scroll = useRef<ScrollView>(null);

  // Back to the top whenever there is something new to read.
  useEffect(() => {
    scroll.current?.scrollTo({ y: 0, animated: false });
  }, [turnIndex, paused]);

  // With little room a caution is short and comes first, so that it needs no scrolling.
  const brief = (tight || withNotice) && !paused;
  const care = compact([
    brief ? caution?.spoken : caution?.written,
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
      {!wasHandsFree && (atFirstReps || phase === 'waiting') && <HandsFreeSwitch />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm } });
