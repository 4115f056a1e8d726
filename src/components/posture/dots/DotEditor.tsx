/** A photo with dots to drag or nudge, and a close-up of the chosen one above her hand. */
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { DotHandle } from './DotHandle';
import { DotLine } from './DotLine';
import { Loupe } from './Loupe';
import { DIRECTIONS, NudgeButton } from './NudgeButton';
import { dotsOf, nudge } from '../../../services/posture/dots';
import { pointInBox } from '../../../services/posture/geometry';
import { labelSides } from '../../../services/posture/labels';
import { ENDS_OF, MEASURES_OF } from '../../../services/posture/measures';
import type { Photo } from '../../../types/device';
import type { Landmark, Landmarks, Point, PostureView } from '../../../types/posture';
import { Text, Row } from '../../ui';
import { PhotoStage } from '../PhotoStage';
import { PrivateImage } from '../PrivateImage';
import { StepHeading } from '../steps/StepHeading';

export interface DotEditorProps {
  view: PostureView;
  photo: Photo;
  mirrored: boolean;
  landmarks: Landmarks;
  onMove: (dot: Landmark, to: Point) => void;
}

export function DotEditor({
  view,
  photo,
  mirrored,
  landmarks,
  onMove,
}: DotEditorProps): ReactElement {
  const { t } = useTranslation();
  const dots = dotsOf(view);
  const [chosen, setChosen] = useState(dots[0]);
  // A drag moves this copy on the UI thread. React hears of it only when she lets go.
  const live = useSharedValue(landmarks);
  useEffect(() => live.set(landmarks), [live, landmarks]);

  return (
    <>
      <StepHeading title={t('posture.dots.title')} hint={t(`posture.${view}.mark`)}>
        <Loupe photo={photo} mirrored={mirrored} live={live} dot={chosen} />
      </StepHeading>
      <PhotoStage role="radiogroup" aria-label={t('posture.dots.group')} picture={photo}>
        {(placement, stage) => {
          const sides = labelSides(
            dots.map((dot) => pointInBox(landmarks[dot], placement)),
            stage
          );
          return (
            <>
              <PrivateImage uri={photo.uri} mirrored={mirrored} />
              {MEASURES_OF[view].map((measure) => {
                const [from, to] = ENDS_OF[measure];
                return (
                  <DotLine
                    key={measure}
                    from={from}
                    to={to}
                    live={live}
                    placement={placement}
                  />
                );
              })}
              {dots.map((dot, index) => (
                <DotHandle
                  key={dot}
                  dot={dot}
                  labelSide={sides[index]}
                  chosen={dot === chosen}
                  live={live}
                  photo={photo}
                  placement={placement}
                  onChoose={setChosen}
                  onMove={onMove}
                />
              ))}
            </>
          );
        }}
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
