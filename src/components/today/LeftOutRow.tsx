/** A movement that she has left out, and the way to bring it back. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../hooks/device/useDevice';
import { useAppDispatch } from '../../hooks/store/useStore';
import { bringBack } from '../../store/thunks/adjustments';
import type { Movement } from '../../types/movement';
import { Still } from '../figure/Still';
import { PictureRow } from '../ui';

export function LeftOutRow({ movement }: { movement: Movement }): ReactElement {
  const { t } = useTranslation();
  const { screenReader } = useDevice();
  const dispatch = useAppDispatch();
  const { id, name } = movement;
  return (
    <PictureRow
      picture={<Still movementId={id} />}
      title={name}
      detail={t('today.leftOut.bringBack')}
      icon="undo-variant"
      onPress={() => {
        dispatch(bringBack(id));
        screenReader.announce(t('today.leftOut.broughtBack', { name }));
      }}
    />
  );
}
