/** Tells her when no movement is left for an area that she chose, and why. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useWishes } from '../../hooks/today/useWishes';
import { areasText } from '../../i18n/format/areas';
import { areasUnserved } from '../../services/suggestion/coverage';
import { Button, Notice } from '../ui';

/** `isReviewing` is for the screen that lists her left-out movements, which needs no way there. */
export function UnservedAreasNotice({
  isReviewing,
}: {
  isReviewing?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const wishes = useWishes();
  if (!wishes) {
    return null;
  }
  const { areas, limits } = wishes;
  const ruledOut = areasUnserved(areas, { ...limits, leftOut: [] });
  const emptied = areasUnserved(areas, limits).filter((area) => !ruledOut.includes(area));
  return (
    <>
      {ruledOut.length > 0 && !isReviewing && (
        <Notice
          message={t('today.unserved', {
            areas: areasText(ruledOut),
            where: t(`routine.where.${limits.place}`),
          })}
        />
      )}
      {emptied.length > 0 && (
        <Notice message={t('today.leftOut.emptied', { areas: areasText(emptied) })}>
          {!isReviewing && (
            <Button
              variant="text"
              label={t('today.leftOut.review')}
              onPress={() => navigation.navigate('LeftOut')}
            />
          )}
        </Notice>
      )}
    </>
  );
}
