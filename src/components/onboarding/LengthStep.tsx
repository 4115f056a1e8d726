/** Step 3: her length and whether she uses the floor, with the routine that follows from it all. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LENGTHS } from '../../../contract/values';
import { withDefaults } from '../../services/profile/answers';
import { Card, Choice, SwitchRow } from '../ui';
import type { StepProps } from './stepProps';
import { SuggestionPreview } from './SuggestionPreview';

export function LengthStep({ draft, onChange }: StepProps): ReactElement {
  const { t } = useTranslation();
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
      <Card>
        <SwitchRow
          icon="human-handsup"
          title={t('onboarding.length.noFloor')}
          detail={t('onboarding.length.noFloorDetail')}
          value={draft.noFloor}
          onChange={(noFloor) => onChange({ noFloor })}
        />
      </Card>
      <SuggestionPreview answers={withDefaults(draft)} />
    </>
  );
}
