/** Gets one photo: from the camera on a timer, or from her library. */
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../../hooks/device/useDevice';
import type { CameraAccess } from '../../../hooks/posture/useCameraAccess';
import { usePhotoSource } from '../../../hooks/posture/usePhotoSource';
import { TIMER_SECONDS, useSelfTimer } from '../../../hooks/posture/useSelfTimer';
import { OUTLINE_FRAME } from '../../../services/posture/dots';
import type { CameraHandle, Lens, Photo } from '../../../types/device';
import type { PostureView } from '../../../types/posture';
import { Button, IconButton, Notice, Screen } from '../../ui';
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
  onPhoto: (photo: Photo) => void;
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
  const footer = (
    <>
      {failure && <Notice error message={t(`posture.failed.${failure}`)} />}
      {live && (
        <Button
          variant={counting ? 'secondary' : 'primary'}
          icon={counting ? 'close' : 'camera-timer'}
          label={
            counting
              ? t('posture.camera.stop')
              : t('posture.camera.start', { seconds: TIMER_SECONDS })
          }
          busy={waitingFor === 'camera'}
          disabled={waitingFor === 'library'}
          onPress={counting ? timer.cancel : timer.start}
        />
      )}
      <Button
        variant={refusal ? 'primary' : 'text'}
        icon="image-outline"
        label={t('posture.library')}
        busy={waitingFor === 'library'}
        disabled={counting || waitingFor === 'camera'}
        onPress={() => obtain('library', photos.pick)}
      />
    </>
  );

  return (
    <Screen
      bar={bar}
      title={t(`posture.${view}.photo`)}
      subtitle={t(`posture.${view}.${refusal ? 'choose' : 'stand'}`)}
      action={access.granted && lensSwitch}
      footer={footer}
    >
      {refusal && <CameraNotice refusal={refusal} />}
      {onKeep && (
        <Button variant="text" label={t('posture.keepPhoto')} onPress={onKeep} />
      )}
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
    </Screen>
  );
}
