/** Offers the pregnant guide. It is off until she turns it on. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GuideOption } from './GuideOption';
import { useAppDispatch, useAppSelector } from '../../hooks/store/useStore';
import { guideChosen } from '../../store/slices/guideSlice';

export function PregnantGuideOffer(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { usual, pregnant } = useAppSelector((state) => state.guide);
  return (
    <GuideOption
      role="checkbox"
      guide="pregnant"
      title={t('guide.offer.title')}
      detail={t('guide.offer.detail')}
      checked={pregnant}
      onPress={() => dispatch(guideChosen(pregnant ? usual : 'pregnant'))}
    />
  );
}
