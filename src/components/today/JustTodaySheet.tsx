/** Her length, areas and place for today alone. Each tap takes effect at once. */
import xor from 'lodash-es/xor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AREAS } from '../../../contract/values';
import { useAppSelector } from '../../hooks/store/useStore';
import { useChangeSuggestion } from '../../hooks/today/useChangeSuggestion';
import { useWishes } from '../../hooks/today/useWishes';
import { offeredPlaces } from '../../services/plan/limits';
import { type JustToday, TODAYS_LENGTHS } from '../../services/suggestion/justToday';
import { selectSuggestionPlace } from '../../store/selectors/suggestion';
import { changeJustToday } from '../../store/thunks/suggestion';
import { Button, Chip, Choice, Row, Sheet, Text } from '../ui';

export function JustTodaySheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const change = useChangeSuggestion();
  const wishes = useWishes();
  const justToday = useAppSelector((state) => state.suggestion?.justToday);
  const present = useAppSelector(selectSuggestionPlace);
  if (!wishes || !present) {
    return null;
  }
  const stiff = justToday?.areas ?? [];
  const choose = (choice: JustToday): void =>
    change(changeJustToday({ ...justToday, place: present, ...choice }));
  return (
    <Sheet
      title={t('today.justToday.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Text preset="emphasis">{t('today.justToday.length')}</Text>
      <Choice
        tight
        label={t('today.justToday.length')}
        options={TODAYS_LENGTHS.map((count) => ({
          value: count,
          label: t('common.minutes', { count }),
        }))}
        value={wishes.minutes}
        onChange={(minutes) => choose({ minutes })}
      />
      <Text preset="emphasis">{t('today.justToday.areas')}</Text>
      <Row role="group" aria-label={t('today.justToday.areas')} wrap>
        {AREAS.map((area) => (
          <Chip
            key={area}
            label={t(`common.area.${area}`)}
            checked={stiff.includes(area)}
            onPress={() => choose({ areas: xor(stiff, [area]) })}
          />
        ))}
      </Row>
      <Text preset="emphasis">{t('today.justToday.place')}</Text>
      <Choice
        label={t('today.justToday.place')}
        options={offeredPlaces(wishes.limits.concerns).map((place) => ({
          value: place,
          label: t(`common.place.${place}`),
        }))}
        value={present}
        onChange={(place) => choose({ place })}
      />
      <Text preset="caption" tone="textSecondary">
        {t('today.justToday.detail')}
      </Text>
    </Sheet>
  );
}
