/** A new check-in, step by step: guidance, two photos with their dots, then the measures. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DotsStep } from '../components/posture/steps/DotsStep';
import { FacingStep } from '../components/posture/steps/FacingStep';
import { GuideStep } from '../components/posture/steps/GuideStep';
import { MirrorStep } from '../components/posture/steps/MirrorStep';
import { PhotoStep } from '../components/posture/steps/PhotoStep';
import { ReviewStep } from '../components/posture/steps/ReviewStep';
import { StepBar } from '../components/posture/steps/StepBar';
import { useAppNavigation } from '../hooks/navigation/useAppNavigation';
import { useLeaveGuard } from '../hooks/navigation/useLeaveGuard';
import { useCameraAccess } from '../hooks/posture/useCameraAccess';
import { useCheckinDraft } from '../hooks/posture/useCheckinDraft';
import { confirmedDraft, STEPS } from '../services/posture/draft';
import type { Lens } from '../types/device';

export function NewCheckinScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [draft, send] = useCheckinDraft();
  const access = useCameraAccess();
  const [lens, setLens] = useState<Lens>('front');
  const allowLeaving = useLeaveGuard(draft.photos.front !== undefined, {
    title: t('posture.leave.title'),
    message: t('posture.leave.message'),
    confirmLabel: t('posture.leave.confirm'),
    cancelLabel: t('posture.leave.cancel'),
    destructive: true,
  });

  const step = STEPS[draft.step];
  const bar = <StepBar step={draft.step} onBack={() => send({ type: 'back' })} />;
  const next = (): void => send({ type: 'next' });

  function begin(): void {
    void access.ask();
    next();
  }

  function finish(): void {
    allowLeaving();
    navigation.popTo('Tabs', { screen: 'Posture' });
  }

  if (!('view' in step)) {
    const confirmed = confirmedDraft(draft);
    return confirmed ? (
      <ReviewStep bar={bar} draft={confirmed} onSaved={finish} />
    ) : (
      <GuideStep refusal={access.refusal} onReady={begin} />
    );
  }

  const { view } = step;
  const photo = draft.photos[view];
  if (step.kind === 'photo' || !photo) {
    return (
      <PhotoStep
        bar={bar}
        view={view}
        access={access}
        lens={lens}
        onLens={setLens}
        onPhoto={(taken, origin) => send({ type: 'photo', view, photo: taken, origin })}
        onKeep={photo && next}
      />
    );
  }
  const mirrored = view === 'front' && draft.frontMirrored === true;
  if (step.kind === 'mirror') {
    return (
      <MirrorStep
        bar={bar}
        photo={photo}
        mirrored={mirrored}
        onFlip={() => send({ type: 'flip' })}
        onNext={next}
      />
    );
  }
  return step.kind === 'facing' ? (
    <FacingStep
      bar={bar}
      photo={photo}
      onAnswer={(facing) => send({ type: 'facing', facing })}
    />
  ) : (
    <DotsStep
      bar={bar}
      view={view}
      photo={photo}
      mirrored={mirrored}
      landmarks={draft.landmarks}
      onMove={(dot, to) => send({ type: 'move', dot, to })}
      onRetake={() => send({ type: 'retake', view })}
      onConfirm={next}
    />
  );
}
