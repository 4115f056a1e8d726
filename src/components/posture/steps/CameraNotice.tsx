/** Says that the camera cannot be used, and links to the setting that may be why. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../../hooks/device/useDevice';
import type { CameraRefusal } from '../../../hooks/posture/useCameraAccess';
import { Button, Notice } from '../../ui';

export function CameraNotice({ refusal }: { refusal: CameraRefusal }): ReactElement {
  const { t } = useTranslation();
  const { links } = useDevice();
  return (
    <Notice icon="camera-off-outline" message={t(`posture.camera.${refusal}`)}>
      <Button
        variant="text"
        label={t('common.openSettings')}
        onPress={() => links.openAppSettings()}
      />
    </Notice>
  );
}
