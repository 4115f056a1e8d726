/** Moves the chosen dot a hair for each tap, and steadily while it is held. */
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { corners } from '../../../theme';
import { themedStyles } from '../../../theme/useTheme';
import type { Point } from '../../../types/posture';
import { Icon, Touchable } from '../../ui';

export const DIRECTIONS = ['left', 'up', 'down', 'right'] as const;

const STEP = {
  left: { x: -1, y: 0 },
  up: { x: 0, y: -1 },
  down: { x: 0, y: 1 },
  right: { x: 1, y: 0 },
};
const HELD_STEPS = 4;
const REPEAT_MS = 50;

interface Props {
  direction: (typeof DIRECTIONS)[number];
  onNudge: (steps: Point) => void;
}

export function NudgeButton({ direction, onNudge }: Props): ReactElement {
  const { t } = useTranslation();
  const [held, setHeld] = useState(false);
  const { x, y } = STEP[direction];
  const repeat = useEffectEvent(() => onNudge({ x: x * HELD_STEPS, y: y * HELD_STEPS }));

  useEffect(() => {
    if (held) {
      const repeater = setInterval(() => repeat(), REPEAT_MS);
      return () => clearInterval(repeater);
    }
  }, [held]);

  return (
    <Touchable
      repeatable
      aria-label={t(`posture.dots.nudge.${direction}`)}
      onPress={() => onNudge({ x, y })}
      onLongPress={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
      style={useStyles().key}
    >
      <Icon name={`arrow-${direction}`} color="primary" />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.md,
    backgroundColor: colors.primarySoft,
  },
}));
