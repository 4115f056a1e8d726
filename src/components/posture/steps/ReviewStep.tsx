/** Shows the measures and saves them. After a failure everything is still here to retry. */
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppDispatch } from '../../../hooks/store/useStore';
import type { ConfirmedDraft } from '../../../services/posture/draft';
import { NoSpaceError } from '../../../services/posture/photoLimits';
import { saveCheckin } from '../../../store/thunks/checkins';
import { Button, Notice, Screen } from '../../ui';
import { PrivateImage } from '../PrivateImage';
import { ReadingView } from '../ReadingView';

interface Props {
  bar: ReactNode;
  draft: ConfirmedDraft;
  onSaved: () => void;
}

export function ReviewStep({ bar, draft, onSaved }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [saving, setSaving] = useState(false);
  const [failure, setFailure] = useState<'noSpace' | 'save' | null>(null);

  function save(): void {
    setSaving(true);
    setFailure(null);
    dispatch(saveCheckin(draft)).then(onSaved, (error: unknown) => {
      setFailure(error instanceof NoSpaceError ? 'noSpace' : 'save');
      setSaving(false);
    });
  }

  return (
    <Screen
      // A save cannot be called back, so the ways out are hidden while it runs.
      bar={saving ? <View /> : bar}
      title={t('posture.review.title')}
      footer={
        <>
          {failure && <Notice error message={t(`posture.failed.${failure}`)} />}
          <Button label={t('posture.review.save')} busy={saving} onPress={save} />
        </>
      }
    >
      <ReadingView
        reading={draft.reading}
        renderPhoto={(view) => (
          <PrivateImage
            uri={draft.photos[view].uri}
            mirrored={view === 'front' && draft.reading.frontMirrored}
          />
        )}
      />
    </Screen>
  );
}
