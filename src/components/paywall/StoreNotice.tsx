/** Says how a request to the store ended, or that it is slow. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { StoreStatus } from '../../hooks/useStoreRequest';
import { Notice } from '../ui';

const FAULTS: StoreStatus[] = ['refused', 'slow', 'unreachable'];

export function StoreNotice({ status }: { status: StoreStatus }): ReactElement | null {
  const { t } = useTranslation();
  const message =
    status === 'idle' || status === 'waiting' ? undefined : t(`paywall.status.${status}`);
  const error = FAULTS.includes(status);
  useAnnouncement(error ? undefined : message);
  return message ? <Notice error={error} message={message} /> : null;
}
