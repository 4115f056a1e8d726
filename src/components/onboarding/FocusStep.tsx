/** Step 1: her focus, on illustrated cards. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FOCUSES } from '../../../contract/values';
import { spacing } from '../../theme';
import type { Focus } from '../../types/records';
import { Still } from '../figure/Still';
import { PictureRow } from '../ui';
import type { StepProps } from './stepProps';

const PICTURES: Record<Focus, string> = {
  ease_stiffness: 'ear-to-shoulder',
  posture: 'goalpost-arms',
  move_freely: 'side-reach',
  unwind: 'butterfly',
};

export function FocusStep({ draft, onChange }: StepProps): ReactElement {
  const { t } = useTranslation();
  const tall = useWindowDimensions().height >= 800;
  return (
    <View role="radiogroup" aria-label={t('onboarding.focus.title')} style={styles.cards}>
      {FOCUSES.map((focus) => (
        <PictureRow
          key={focus}
          role="radio"
          picture={<Still movementId={PICTURES[focus]} />}
          pictureSize={tall ? 104 : undefined}
          title={t(`onboarding.focuses.${focus}.title`)}
          detail={t(`onboarding.focuses.${focus}.detail`)}
          checked={focus === draft.focus}
          onPress={() => onChange({ focus })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.md } });
