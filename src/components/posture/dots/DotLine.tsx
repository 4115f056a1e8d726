/** The line between two dots. It is a turned View, as Android redraws a moving Svg slowly. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { type Placement, pointInBox } from '../../../services/posture/geometry';
import type { Landmark, Landmarks } from '../../../types/posture';
import { ink } from '../ink';

const LENGTH = 100;
const THICKNESS = 1.5;

interface Props {
  from: Landmark;
  to: Landmark;
  live: SharedValue<Landmarks>;
  placement: Placement;
}

export function DotLine({ from, to, live, placement }: Props): ReactElement {
  const span = useAnimatedStyle(() => {
    const a = pointInBox(live.get()[from], placement);
    const b = pointInBox(live.get()[to], placement);
    return {
      transform: [
        { translateX: (a.x + b.x) / 2 },
        { translateY: (a.y + b.y) / 2 },
        { rotate: `${Math.atan2(b.y - a.y, b.x - a.x)}rad` },
        { scaleX: Math.hypot(b.x - a.x, b.y - a.y) / LENGTH },
      ],
    };
  });
  return <Animated.View style={[styles.line, span]} />;
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: -LENGTH / 2,
    top: -THICKNESS / 2,
    width: LENGTH,
    height: THICKNESS,
    opacity: 0.8,
    backgroundColor: ink.mark,
    pointerEvents: 'none',
  },
});
