/** A photo with its angles drawn over it. */
import clamp from 'lodash-es/clamp';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { pointInBox } from '../../services/posture/geometry';
import { ENDS_OF, MEASURES_OF } from '../../services/posture/measures';
import { formatAngle } from '../../services/posture/words';
import { corners, spacing } from '../../theme';
import type { PostureView, Reading } from '../../types/posture';
import { Text } from '../ui';
import { AngleMark } from './AngleMark';
import { ink } from './ink';
import { PhotoStage } from './PhotoStage';

const LABEL_HEIGHT = 22;
/** A label such as "12.5°", with its margin. */
const LABEL_ROOM = 52;

interface Props {
  view: PostureView;
  reading: Reading;
  label: string;
  /** The photo itself. */
  children: ReactNode;
}

export function MeasuredPhoto({ view, reading, label, children }: Props): ReactElement {
  return (
    <PhotoStage
      accessible
      role="img"
      aria-label={label}
      picture={reading.photoSizes[view]}
      style={styles.photo}
    >
      {(placement, stage) => (
        <>
          {children}
          {MEASURES_OF[view].map((measure) => {
            const [from, to] = ENDS_OF[measure].map((dot) =>
              pointInBox(reading.landmarks[dot], placement)
            );
            const room = {
              left: Math.min(from.x, to.x),
              right: stage.width - Math.max(from.x, to.x),
            };
            const side =
              room.right < LABEL_ROOM && room.left >= LABEL_ROOM ? 'left' : 'right';
            // When she fills the photo, a label beside the line would cover its dot.
            const top = clamp(
              room[side] < LABEL_ROOM
                ? Math.max(from.y, to.y) + spacing.sm
                : (from.y + to.y - LABEL_HEIGHT) / 2,
              0,
              stage.height - LABEL_HEIGHT
            );
            return (
              <View key={measure} style={StyleSheet.absoluteFill}>
                <Svg {...stage}>
                  <AngleMark view={view} from={from} to={to} />
                </Svg>
                <View style={[styles.label, { top, [side]: spacing.xs }]}>
                  <Text preset="small" maxScale={1} style={styles.angle}>
                    {formatAngle(reading[measure])}
                  </Text>
                </View>
              </View>
            );
          })}
        </>
      )}
    </PhotoStage>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, aspectRatio: 3 / 4 },
  label: {
    position: 'absolute',
    height: LABEL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: corners.sm,
    backgroundColor: ink.dark,
  },
  angle: { color: ink.mark },
});
