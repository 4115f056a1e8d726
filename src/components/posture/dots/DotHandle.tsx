/** A dot on a stalk with its label. She drags the label, so her finger is off the spot. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  moveOnPhoto,
  type Placement,
  pointInBox,
} from '../../../services/posture/geometry';
import { radii, touch } from '../../../theme';
import type { Landmark, Landmarks, Point, Size } from '../../../types/posture';
import { Text, Touchable } from '../../ui';
import { ink } from '../ink';

const RING = 18;
const STALK = 16;
const LABEL = 76;
/** From the middle of the dot to the far end of its label. */
const REACH = RING / 2 + STALK + LABEL;

interface Props {
  dot: Landmark;
  restsAt: Point;
  /** Away from its partner. The label goes there unless it would leave the stage. */
  outward: 'left' | 'right';
  chosen: boolean;
  live: SharedValue<Landmarks>;
  photo: Size;
  placement: Placement;
  stage: Size;
  onChoose: (dot: Landmark) => void;
  onMove: (dot: Landmark, to: Point) => void;
}

export function DotHandle({
  dot,
  restsAt,
  outward,
  chosen,
  live,
  photo,
  placement,
  stage,
  onChoose,
  onMove,
}: Props): ReactElement {
  const { t } = useTranslation();
  const name = t(`posture.dots.names.${dot}`);
  const restX = pointInBox(restsAt, placement).x;
  const onLeft = outward === 'left' ? restX >= REACH : restX > stage.width - REACH;

  // Measured from the first touch: a pan's own translation leaves out its first stretch.
  const grip = useSharedValue({ finger: restsAt, dot: restsAt });
  const drag = Gesture.Pan()
    .minDistance(0)
    .onBegin(({ absoluteX, absoluteY }) => {
      grip.set({ finger: { x: absoluteX, y: absoluteY }, dot: live.get()[dot] });
      scheduleOnRN(onChoose, dot);
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      const start = grip.get();
      const by = {
        x: (absoluteX - start.finger.x) / placement.scale,
        y: (absoluteY - start.finger.y) / placement.scale,
      };
      live.set({ ...live.get(), [dot]: moveOnPhoto(start.dot, by, photo) });
    })
    .onEnd(() => scheduleOnRN(onMove, dot, live.get()[dot]));

  const position = useAnimatedStyle(() => {
    const { x, y } = pointInBox(live.get()[dot], placement);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  const color = chosen ? ink.highlight : ink.mark;
  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        style={[
          styles.handle,
          onLeft && styles.leftOfDot,
          chosen && styles.onTop,
          position,
        ]}
      >
        <Touchable
          role="radio"
          aria-label={name}
          aria-checked={chosen}
          onPress={() => onChoose(dot)}
          style={[styles.parts, onLeft && styles.reversed]}
        >
          <View style={[styles.ring, { borderColor: color }]} />
          <View style={[styles.stalk, { backgroundColor: color }]} />
          <View style={[styles.label, chosen && styles.chosenLabel]}>
            <Text
              preset="small"
              align="center"
              maxScale={1}
              style={{ color: chosen ? ink.dark : ink.mark }}
            >
              {name}
            </Text>
          </View>
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}

const EDGE = `0 0 0 1px ${ink.edge}`;

const styles = StyleSheet.create({
  handle: { position: 'absolute', top: -touch.min / 2, left: -RING / 2 },
  leftOfDot: { left: -REACH },
  onTop: { zIndex: 1 },
  parts: { flexDirection: 'row', alignItems: 'center' },
  reversed: { flexDirection: 'row-reverse' },
  ring: {
    width: RING,
    height: RING,
    borderWidth: 3,
    borderRadius: radii.pill,
    boxShadow: `${EDGE}, inset ${EDGE}`,
  },
  stalk: { width: STALK, height: 2, boxShadow: EDGE },
  label: {
    width: LABEL,
    minHeight: 32,
    justifyContent: 'center',
    padding: 2,
    borderRadius: radii.sm,
    backgroundColor: ink.dark,
    boxShadow: EDGE,
  },
  chosenLabel: { backgroundColor: ink.highlight },
});
