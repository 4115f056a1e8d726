/** How to set up, so that one check-in can be compared with the next. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CameraRefusal } from '../../../hooks/posture/useCameraAccess';
import { BackButton, Button, Notice, Screen, StepList } from '../../ui';
import { OutlinePair } from '../OutlinePair';
import { CameraNotice } from './CameraNotice';

interface Props {
  refusal: CameraRefusal | null;
  onReady: () => void;
}

export function GuideStep({ refusal, onReady }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      bar={<BackButton />}
      title={t('posture.guide.title')}
      footer={
        <Button
          label={t(refusal ? 'posture.guide.useLibrary' : 'posture.guide.ready')}
          onPress={onReady}
        />
      }
    >
      {refusal && <CameraNotice refusal={refusal} />}
      <OutlinePair />
      <StepList steps={t('posture.guide.steps', { returnObjects: true })} />
      <Notice icon="shield-lock-outline" message={t('posture.private')} />
    </Screen>
  );
}
