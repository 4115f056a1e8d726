/** One saved check-in, and the way to delete it. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckinGone } from '../components/posture/CheckinGone';
import { KeptImage } from '../components/posture/KeptImage';
import { ReadingView } from '../components/posture/ReadingView';
import { BackButton, Button, Screen } from '../components/ui';
import { useAppDispatch, useAppSelector } from '../hooks/store/useStore';
import { useConfirm } from '../hooks/ui/useConfirm';
import { formatDay, formatTime } from '../i18n/format/dates';
import { selectCheckin } from '../store/selectors/checkins';
import { deleteCheckin } from '../store/thunks/checkins';
import type { ScreenProps } from '../types/routes';

export function CheckinDetailScreen({
  navigation,
  route,
}: ScreenProps<'CheckinDetail'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  // A check-in never changes, and holding it keeps it in view while it is being deleted.
  const [checkin] = useState(
    useAppSelector((state) => selectCheckin(state, route.params.checkinId))
  );
  const [deleting, setDeleting] = useState(false);
  if (!checkin) {
    return <CheckinGone />;
  }

  const askToDelete = async (): Promise<void> => {
    const sure = await confirm({
      title: t('posture.remove.title'),
      message: t('posture.remove.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!sure) {
      return;
    }
    setDeleting(true);
    await dispatch(deleteCheckin(checkin));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return (
    <Screen
      bar={<BackButton />}
      title={formatDay(checkin.localTime.day, 'dated')}
      subtitle={formatTime(checkin.localTime.time)}
    >
      <ReadingView
        reading={checkin}
        renderPhoto={(view) => <KeptImage checkin={checkin} view={view} />}
      />
      <Button
        variant="danger"
        icon="trash-can-outline"
        label={t('posture.remove.action')}
        busy={deleting}
        onPress={askToDelete}
      />
    </Screen>
  );
}
