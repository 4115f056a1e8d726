/** A photo with dots to drag or nudge, and a close-up of the chosen one above her hand. */
import { Fragment, type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { dotsOf, nudge } from '../../../services/posture/dots';
import { ENDS_OF, MEASURES_OF } from '../../../services/posture/measures';
import type { Photo } from '../../../types/device';
import type { Landmark, Landmarks, Point, PostureView } from '../../../types/posture';
import { Text, Row } from '../../ui';
import { PhotoStage } from '../PhotoStage';
import { PrivateImage } from '../PrivateImage';
import { DotHandle } from './DotHandle';
import { DotLine } from './DotLine';
import { Loupe } from './Loupe';
import { DIRECTIONS, NudgeButton } from './NudgeButton';

export interface DotEditorProps {
  view: PostureView;
  photo: Photo;
  landmarks: Landmarks;
  onMove: (dot: Landmark, to: Point) => void;
}

export function DotEditor({
  view,
  photo,
  landmarks,
  onMove,
}: DotEditorProps): ReactElement {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(dotsOf(view)[0]);
  // A drag moves this copy on the UI thread. React hears of it only when she lets go.
  const live = useSharedValue(landmarks);
  useEffect(() => live.set(landmarks), [live, landmarks]);

  return (
    <>
      <Row gap="md">
        <View style={styles.text}>
          <Text role="heading" preset="heading" maxScale={1.1}>
            {t('posture.dots.title')}
          </Text>
          <Text preset="caption" tone="textSecondary" maxScale={1.25}>
            {t(`posture.${view}.mark`)}
          </Text>
        </View>
        <Loupe photo={photo} live={live} dot={chosen} />
      </Row>
      <PhotoStage role="radiogroup" aria-label={t('posture.dots.group')} picture={photo}>
        {(placement, stage) => (
          <>
            <PrivateImage uri={photo.uri} />
            {MEASURES_OF[view].map((measure) => {
              const [first, second] = ENDS_OF[measure];
              const leftmost = landmarks[first].x <= landmarks[second].x ? first : second;
              return (
                <Fragment key={measure}>
                  <DotLine from={first} to={second} live={live} placement={placement} />
                  {[first, second].map((dot) => (
                    <DotHandle
                      key={dot}
                      dot={dot}
                      restsAt={landmarks[dot]}
                      outward={dot === leftmost ? 'left' : 'right'}
                      chosen={dot === chosen}
                      live={live}
                      photo={photo}
                      placement={placement}
                      stage={stage}
                      onChoose={setChosen}
                      onMove={onMove}
                    />
                  ))}
                </Fragment>
              );
            })}
          </>
        )}
      </PhotoStage>
      <Row gap="xs">
        <Text preset="label" maxScale={1} style={styles.text}>
          {t(`posture.dots.names.${chosen}`)}
        </Text>
        {DIRECTIONS.map((direction) => (
          <NudgeButton
            key={direction}
            direction={direction}
            onNudge={(steps) => onMove(chosen, nudge(landmarks[chosen], steps, photo))}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
