/** The movements that she has left out, latest first. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { movementById } from '../catalog';
import { isKnownMovement } from '../catalog/movements/facts';
import { LeftOutRow } from '../components/today/LeftOutRow';
import { UnservedAreasNotice } from '../components/today/UnservedAreasNotice';
import { BackButton, EmptyState, Screen } from '../components/ui';
import { useAppSelector } from '../hooks/store/useStore';
import { selectLimits } from '../store/selectors/plans';

export function LeftOutScreen(): ReactElement {
  const { t } = useTranslation();
  // A profile synced from a newer version can name movements that this one lacks.
  const ids = useAppSelector(selectLimits).leftOut.filter(isKnownMovement).reverse();
  return (
    <Screen
      bar={<BackButton />}
      title={t('today.leftOut.title')}
      subtitle={ids.length > 0 ? t('today.leftOut.subtitle') : undefined}
    >
      <UnservedAreasNotice isReviewing />
      {ids.map((id) => (
        <LeftOutRow key={id} movement={movementById(id)} />
      ))}
      {ids.length === 0 && (
        <EmptyState
          icon="playlist-check"
          title={t('today.leftOut.none')}
          message={t('today.leftOut.how')}
        />
      )}
    </Screen>
  );
}
