/** When she last synced, with a way to sync now and a word on anything held back. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/device/useClock';
import { useDevice, useSignal } from '../../hooks/device/useDevice';
import { useAppDispatch, useAppSelector } from '../../hooks/store/useStore';
import { formatDay, formatTime } from '../../i18n/format/dates';
import { syncAsked } from '../../store/slices/accountSlice';
import { selectParkedCount } from '../../store/sync/selectors';
import { ActionRow, Notice } from '../ui';

export function SyncRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const device = useDevice();
  const online = useSignal(device.online);
  const today = useToday();
  const { status, lastSyncedAt, rejected } = useAppSelector((state) => state.account);
  const parked = useAppSelector(selectParkedCount);

  function lastSynced(): string {
    if (lastSyncedAt === null) {
      return t('account.sync.never');
    }
    const { day, time } = device.clock.localTime(Date.parse(lastSyncedAt));
    return day === today
      ? t('account.sync.lastToday', { time: formatTime(time) })
      : t('account.sync.lastOn', { day: formatDay(day, 'dated') });
  }

  const situation = online ? status : 'offline';
  return (
    <>
      <ActionRow
        icon="sync"
        title={t('account.sync.now')}
        detail={
          situation === 'synced'
            ? lastSynced()
            : t(`account.sync.${situation}`, { last: lastSynced() })
        }
        trailing={null}
        onPress={() => dispatch(syncAsked())}
      />
      {rejected > 0 && (
        <Notice message={t('account.sync.rejected', { count: rejected })} />
      )}
      {parked > 0 && <Notice message={t('account.sync.parked', { count: parked })} />}
    </>
  );
}
