/** One plan, at the store's price. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Product } from '../../types/billing';
import { PictureRow } from '../ui';

interface Props {
  product: Product;
  checked: boolean;
  onPress: () => void;
}

export function PlanOption({
  product: { planId, price },
  checked,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <PictureRow
      role="radio"
      title={t(`paywall.price.${planId}`, { price })}
      detail={t(`paywall.plan.${planId}`)}
      checked={checked}
      onPress={onPress}
    />
  );
}
