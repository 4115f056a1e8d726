/** Step 3: her length, her place and what to go easy on, with the routine that follows from it all. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { StepProps } from './stepProps';
import { SuggestionPreview } from './SuggestionPreview';
import { LENGTHS } from '../../../contract/values';
import { offeredPlace, usualPlace } from '../../services/plan/limits';
import { withDefaults } from '../../services/profile/answers';
import { spacing } from '../../theme';
import type { Place } from '../../types/movement';
import { ConcernChoice } from '../care/ConcernChoice';
import { PlaceSheet } from '../routine/PlaceSheet';
import { ActionRow, Card, Choice, SwitchRow, Text } from '../ui';

export function LengthStep({
  draft,
  onChange,
  concerns,
  onConcerns,
}: StepProps): ReactElement {
  const { t } = useTranslation();
  const [choosingPlace, setChoosingPlace] = useState(false);
  const place = offeredPlace(usualPlace(draft), concerns ?? []);
  const choosePlace = (chosen: Place): void =>
    onChange({ noFloor: chosen !== 'anywhere', place: chosen });
  return (
    <>
      <Choice
        label={t('onboarding.length.label')}
        options={LENGTHS.map((count) => ({
          value: count,
          label: t('common.minutes', { count }),
        }))}
        value={draft.preferredMinutes}
        onChange={(preferredMinutes) => onChange({ preferredMinutes })}
      />
      <Card style={styles.place}>
        <SwitchRow
          icon="human-handsup"
          title={t('onboarding.length.noFloor')}
          value={draft.noFloor}
          onChange={(noFloor) => choosePlace(noFloor ? 'no_floor' : 'anywhere')}
        />
        <ActionRow
          icon="map-marker-outline"
          title={t('onboarding.length.place', {
            place: t(`common.place.${place}`).toLowerCase(),
          })}
          onPress={() => setChoosingPlace(true)}
        />
      </Card>
      <Text role="heading" preset="heading">
        {t('care.question')}
      </Text>
      <ConcernChoice value={concerns} onChange={onConcerns} />
      <SuggestionPreview answers={withDefaults(draft)} concerns={concerns} />
      {choosingPlace && (
        <PlaceSheet
          title={t('onboarding.length.placeQuestion')}
          value={place}
          concerns={concerns ?? []}
          onChange={choosePlace}
          onClose={() => setChoosingPlace(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ place: { gap: 0, paddingVertical: spacing.xs } });
