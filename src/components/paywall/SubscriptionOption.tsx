/** One plan, at the app store's price. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { dottedLine } from '../../i18n/format/lists';
import type { Product } from '../../types/billing';
import { PictureRow } from '../ui';

interface Props {
  product: Product;
  /** In percent, against the weekly plan. */
  saving: number | null;
  checked: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function SubscriptionOption({
  product: { planId, price },
  saving,
  ...choice
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <PictureRow
      role="radio"
      title={t(`paywall.price.${planId}`, { price })}
      detail={dottedLine([
        t(`paywall.plan.${planId}`),
        saving !== null && t('paywall.saving', { percent: saving }),
      ])}
      {...choice}
    />
  );
}
