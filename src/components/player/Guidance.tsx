/** What there is to read: advice in a rest, the steps, and more help when paused. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CareButton } from './CareButton';
import { HintedScroll } from './HintedScroll';
import { PausedTips } from './PausedTips';
import { Steps } from './Steps';
import { SwapButton } from './SwapButton';
import { usePlayerValue } from '../../hooks/player/usePlayer';
import { useRestAdvice } from '../../hooks/player/useRestAdvice';
import { isAtFirstChair, isBeforeMovement } from '../../services/player/display';
import { Text } from '../ui';

interface Props {
  /** How many steps there is room for while she plays. */
  steps: number;
  withNotice: boolean;
  /** The stage, where the swap is usually offered, is hidden. */
  withSwap: boolean;
  onAskCare?: () => void;
}

export function Guidance({
  steps,
  withNotice,
  withSwap,
  onAskCare,
}: Props): ReactElement {
  const { t } = useTranslation();
  const paused = usePlayerValue((state) => state.paused);
  const resting = usePlayerValue(isBeforeMovement);
  const segmentIndex = usePlayerValue((state) => state.progress.segmentIndex);
  const atFirstChair = usePlayerValue(isAtFirstChair);
  const advice = useRestAdvice();
  // What keeps her safe must fit without scrolling. Paused, it is at her full text size.
  const maxScale = steps === 1 && !paused ? 1 : undefined;
  const note = resting && (withNotice || atFirstChair) && (
    <Text preset="caption" tone="textSecondary" maxScale={maxScale}>
      {t(withNotice ? 'settings.wellness' : 'movement.steadyChair')}
    </Text>
  );
  const caution = resting && advice !== '' && (
    <Text preset="label" tone="accent" maxScale={maxScale}>
      {advice}
    </Text>
  );
  const noteFirst = withNotice && steps < 3 && !paused;
  // The key takes her back to the top whenever there is something new to read.
  return (
    <HintedScroll key={`${segmentIndex} ${paused} ${resting}`}>
      {!paused && caution}
      {noteFirst && note}
      <Steps most={paused ? Infinity : resting ? 1 : steps} compact={paused} />
      {paused && caution}
      {!noteFirst && note}
      {paused && (
        <>
          <PausedTips />
          {withSwap && <SwapButton />}
          {onAskCare && <CareButton onPress={onAskCare} />}
        </>
      )}
    </HintedScroll>
  );
}
