/** A check-in in the list. While she chooses two to compare, it is a checkbox. */
import type { ReactElement } from 'react';

import { formatDay, formatTime } from '../../i18n/format/dates';
import type { PostureCheckin } from '../../types/posture';
import { PictureRow } from '../ui';
import { KeptImage } from './KeptImage';

interface Props {
  checkin: PostureCheckin;
  checked?: boolean;
  onPress: () => void;
}

export function CheckinRow({ checkin, checked, onPress }: Props): ReactElement {
  return (
    <PictureRow
      picture={<KeptImage thumbnail checkin={checkin} view="front" />}
      title={formatDay(checkin.localTime.day, 'dated')}
      detail={formatTime(checkin.localTime.time)}
      onPress={onPress}
      {...(checked !== undefined && {
        role: 'checkbox',
        checked,
        icon: checked ? 'check-circle' : 'circle-outline',
      })}
    />
  );
}
