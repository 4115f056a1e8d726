/** Tells her when she has left out every movement for an area that she chose. */
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/store/useStore';
import { areasText } from '../../i18n/format/areas';
import { selectEmptiedAreas } from '../../store/selectors/suggestion';
import { Notice } from '../ui';

export function EmptiedAreasNotice({
  children,
}: {
  children?: ReactNode;
}): ReactElement | null {
  const { t } = useTranslation();
  const areas = useAppSelector(selectEmptiedAreas);
  return areas.length === 0 ? null : (
    <Notice message={t('today.leftOut.emptied', { areas: areasText(areas) })}>
      {children}
    </Notice>
  );
}
