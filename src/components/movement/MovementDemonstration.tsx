/** The moving figure, its name, and its steps lit in time. Children go under the name. */
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useDevice, useSignal } from '../../hooks/device/useDevice';
import { useDemonstration } from '../../hooks/figure/useDemonstration';
import { corners } from '../../theme';
import type { EitherBase } from '../../types/figure';
import type { Movement, Variant } from '../../types/movement';
import { Figure } from '../figure/Figure';
import { Text, IconButton, Row, Stage, StepList } from '../ui';

/** Leaves room for the steps on the same screenful. */
const STAGE_SHARE = 0.34;

interface Props {
  movement: Movement;
  variant: Variant;
  base: EitherBase;
  steps: string[];
  children: ReactNode;
}

export function MovementDemonstration({
  movement,
  variant,
  base,
  steps,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const moves = !useSignal(useDevice().reducedMotion);
  const [paused, setPaused] = useState(false);
  const { seconds, step } = useDemonstration(movement, moves && !paused);

  return (
    <>
      <Stage style={[styles.stage, { height: Math.round(height * STAGE_SHARE) }]}>
        <Figure movement={movement} {...variant} base={base} seconds={seconds} />
      </Stage>
      {/* The control is off the stage, where a reaching hand can be in any corner. */}
      <Row>
        <Text role="heading" preset="title" maxScale={1.25} style={styles.name}>
          {movement.name}
        </Text>
        {moves && (
          <IconButton
            filled
            icon={paused ? 'play' : 'pause'}
            label={t(paused ? 'movement.play' : 'movement.pause')}
            onPress={() => setPaused(!paused)}
          />
        )}
      </Row>
      {children}
      <StepList steps={steps} current={moves ? step : undefined} />
    </>
  );
}

const styles = StyleSheet.create({
  stage: { borderRadius: corners.lg },
  name: { flex: 1 },
});
