/** A photo with its angles drawn over it. */
import clamp from 'lodash-es/clamp';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { pointInBox } from '../../services/posture/geometry';
import { ENDS_OF, MEASURES_OF } from '../../services/posture/measures';
import { formatAngle } from '../../services/posture/words';
import { radii, spacing } from '../../theme';
import type { PostureView, Reading } from '../../types/posture';
import { Text } from '../ui';
import { AngleMark } from './AngleMark';
import { ink } from './ink';
import { PhotoStage } from './PhotoStage';

const LABEL_HEIGHT = 22;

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
            const top = clamp(
              (from.y + to.y - LABEL_HEIGHT) / 2,
              0,
              stage.height - LABEL_HEIGHT
            );
            const roomierSide = to.x > stage.width * 0.75 ? 'left' : 'right';
            return (
              <View key={measure} style={StyleSheet.absoluteFill}>
                <Svg {...stage}>
                  <AngleMark view={view} from={from} to={to} />
                </Svg>
                <View style={[styles.label, { top, [roomierSide]: spacing.xs }]}>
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
    borderRadius: radii.sm,
    backgroundColor: ink.dark,
  },
  angle: { color: ink.mark },
});
