/** Gets one photo: from the camera on a timer, or from her library. */
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StepHeading } from './StepHeading';
import { useDevice } from '../../../hooks/device/useDevice';
import type { CameraAccess } from '../../../hooks/posture/useCameraAccess';
import { usePhotoSource } from '../../../hooks/posture/usePhotoSource';
import { TIMER_SECONDS, useSelfTimer } from '../../../hooks/posture/useSelfTimer';
import { OUTLINE_FRAME } from '../../../services/posture/dots';
import type { PhotoOrigin } from '../../../services/posture/draft';
import { useIsCramped } from '../../../theme/useTheme';
import type { CameraHandle, Lens, Photo } from '../../../types/device';
import type { PostureView } from '../../../types/posture';
import { Button, IconButton, Notice, Row, Screen } from '../../ui';
import { BodyOutline } from '../BodyOutline';
import { PhotoStage } from '../PhotoStage';
import { CameraNotice } from './CameraNotice';
import { Viewfinder } from './Viewfinder';

interface Props {
  bar: ReactNode;
  view: PostureView;
  access: CameraAccess;
  lens: Lens;
  onLens: (lens: Lens) => void;
  onPhoto: (photo: Photo, origin: PhotoOrigin) => void;
  /** Given when she has a photo already and came back to retake it. */
  onKeep?: () => void;
}

export function PhotoStep({
  bar,
  view,
  access,
  lens,
  onLens,
  onPhoto,
  onKeep,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { chimes, photos } = useDevice();
  const cramped = useIsCramped();
  const camera = useRef<CameraHandle>(null);
  const [lensFailed, setLensFailed] = useState(false);
  const { waitingFor, failure, obtain } = usePhotoSource(onPhoto);
  const timer = useSelfTimer(() => obtain('camera', capture));

  async function capture(): Promise<Photo | null> {
    const photo = await camera.current?.capture();
    if (photo) {
      chimes.play('finish');
    }
    return photo ?? null;
  }

  const live = access.granted && !lensFailed;
  const counting = timer.secondsLeft !== null;
  const refusal = access.refusal ?? (lensFailed ? 'unavailable' : null);
  const otherLens = lens === 'front' ? 'back' : 'front';

  const lensSwitch = (
    <IconButton
      filled
      icon="camera-flip-outline"
      label={t(`posture.camera.use.${otherLens}`)}
      disabled={counting || waitingFor !== null}
      onPress={() => {
        setLensFailed(false);
        onLens(otherLens);
      }}
    />
  );
  const library = {
    icon: 'image-outline',
    label: t('posture.library'),
    disabled: counting || waitingFor !== null,
    onPress: () => obtain('library', photos.pick),
  } as const;
  const shutter = live && (
    <Button
      variant={counting ? 'secondary' : 'primary'}
      icon={cramped || counting ? undefined : 'camera-timer'}
      label={t(`posture.camera.${counting ? 'stop' : 'start'}`, {
        seconds: TIMER_SECONDS,
      })}
      busy={waitingFor === 'camera'}
      disabled={waitingFor === 'library'}
      onPress={counting ? timer.cancel : timer.start}
      style={cramped && styles.fill}
    />
  );
  const footer = (
    <>
      {failure && <Notice error message={t(`posture.failed.${failure}`)} />}
      {live && cramped ? (
        // Two rows of large text would hide the viewfinder.
        <Row gap="xs">
          {shutter}
          <IconButton {...library} />
        </Row>
      ) : (
        <>
          {shutter}
          <Button
            {...library}
            variant={refusal ? 'primary' : 'text'}
            busy={waitingFor === 'library'}
          />
        </>
      )}
    </>
  );

  return (
    <Screen bar={bar} footer={footer}>
      <StepHeading
        title={t(`posture.${view}.photo`)}
        hint={t(`posture.${view}.${refusal ? 'choose' : 'stand'}`)}
      >
        {access.granted && lensSwitch}
      </StepHeading>
      {refusal && <CameraNotice refusal={refusal} />}
      {live ? (
        <Viewfinder
          ref={camera}
          view={view}
          lens={lens}
          secondsLeft={timer.secondsLeft}
          onUnavailable={() => {
            timer.cancel();
            setLensFailed(true);
          }}
        />
      ) : (
        <PhotoStage picture={OUTLINE_FRAME}>
          {() => <BodyOutline view={view} />}
        </PhotoStage>
      )}
      {onKeep && (
        <Button variant="text" label={t('posture.keepPhoto')} onPress={onKeep} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
