/** Says how a request to the app store ended, or that it is slow. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BillingStatus } from '../../hooks/billing/useBillingRequest';
import { useAnnouncement } from '../../hooks/device/useAnnouncement';
import { Notice } from '../ui';

const FAULTS: BillingStatus[] = ['refused', 'unreachable'];

export function BillingNotice({
  status,
}: {
  status: BillingStatus;
}): ReactElement | null {
  const { t } = useTranslation();
  const message =
    status === 'idle' || status === 'waiting' ? undefined : t(`paywall.status.${status}`);
  const error = FAULTS.includes(status);
  useAnnouncement(error ? undefined : message);
  return message ? <Notice error={error} message={message} /> : null;
}
