/** The row in Settings that names her guide, and opens the choice. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GuideSheet } from './GuideSheet';
import { useAppSelector } from '../../hooks/store/useStore';
import { selectGuide } from '../../store/slices/guideSlice';
import { ActionRow } from '../ui';

export function GuideRow(): ReactElement {
  const { t } = useTranslation();
  const guide = useAppSelector(selectGuide);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ActionRow
        icon="face-woman-outline"
        title={t('guide.title')}
        detail={t(`guide.look.${guide}.title`)}
        onPress={() => setOpen(true)}
      />
      {isOpen && <GuideSheet onClose={() => setOpen(false)} />}
    </>
  );
}
