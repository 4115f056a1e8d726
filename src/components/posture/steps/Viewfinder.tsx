/** The live picture, under the outline to stand in and a count that reads from afar. */
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../../hooks/device/useAnnouncement';
import { useDevice, useSignal } from '../../../hooks/device/useDevice';
import { OUTLINE_FRAME } from '../../../services/posture/dots';
import { corners, spacing } from '../../../theme';
import type { CameraViewProps } from '../../../types/device';
import type { PostureView } from '../../../types/posture';
import { Text } from '../../ui';
import { BodyOutline } from '../BodyOutline';
import { ink } from '../ink';
import { PhotoStage } from '../PhotoStage';

interface Props extends CameraViewProps {
  view: PostureView;
  secondsLeft: number | null;
}

export function Viewfinder({ view, secondsLeft, ...camera }: Props): ReactElement {
  const { appActive, keepAwake, photos } = useDevice();
  const active = useSignal(appActive);
  useAnnouncement(secondsLeft?.toString());
  // She frames herself from two metres away, and touches nothing meanwhile.
  useEffect(() => {
    keepAwake(true);
    return () => keepAwake(false);
  }, [keepAwake]);
  return (
    <PhotoStage picture={OUTLINE_FRAME}>
      {({ left, top, width, height }) => (
        <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
          <View style={[styles.picture, { left, top, width, height }]}>
            {active && <photos.CameraView {...camera} />}
            <BodyOutline view={view} overCamera />
          </View>
          {secondsLeft !== null && (
            <View role="timer" style={styles.timer}>
              <Text preset="count" maxScale={1} style={styles.count}>
                {secondsLeft}
              </Text>
            </View>
          )}
        </View>
      )}
    </PhotoStage>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: ink.dark },
  picture: { position: 'absolute' },
  timer: {
    width: 80,
    height: 80,
    margin: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.pill,
    backgroundColor: ink.dark,
  },
  count: { color: ink.mark },
});
