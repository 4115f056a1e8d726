/** The filters for length and place. Each choice counts at once. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LENGTHS } from '../../../contract/values';
import type { Filtering } from '../../hooks/browse/useFilters';
import { useAppSelector } from '../../hooks/store/useStore';
import { offeredPlaces } from '../../services/plan/limits';
import { Button, Choice, Sheet, Text } from '../ui';

export interface FilterSheetProps {
  filtering: Filtering;
  /** Routines have a length, and movements do not. */
  withLength?: boolean;
  countText: string;
  onClose: () => void;
}

export function FilterSheet({
  filtering: { filters, change },
  withLength,
  countText,
  onClose,
}: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const concerns = useAppSelector((state) => state.care.concerns);
  return (
    <Sheet
      title={t('browse.moreFilters')}
      onClose={onClose}
      footer={
        <Button label={t('browse.showFound', { found: countText })} onPress={onClose} />
      }
    >
      {withLength && (
        <>
          <Text preset="label" tone="textSecondary">
            {t('browse.length')}
          </Text>
          <Choice
            label={t('browse.length')}
            options={([0, ...LENGTHS] as const).map((count) => ({
              value: count,
              label: count ? t('common.minutes', { count }) : t('browse.anyLength'),
            }))}
            value={filters.minutes ?? 0}
            onChange={(minutes) => change({ minutes: minutes || null })}
          />
        </>
      )}
      <Text preset="label" tone="textSecondary">
        {t('browse.place')}
      </Text>
      <Choice
        label={t('browse.place')}
        options={offeredPlaces(concerns).map((value) => ({
          value,
          label: t(`common.place.${value}`),
        }))}
        value={filters.place}
        onChange={(place) => change({ place })}
      />
    </Sheet>
  );
}
