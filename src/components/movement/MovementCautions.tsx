/** Who should skip a movement, and who should take its gentler form, with the caution for each. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tip } from './Tip';
import { type Cautions, skipText } from '../../services/movement/cautions';
import type { MovementWords } from '../../types/movement';
import { Card, Text } from '../ui';

interface Props extends Cautions {
  whose: 'hers' | 'others';
  words: MovementWords;
}

export function MovementCautions({
  whose,
  avoid,
  adapt,
  words,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!avoid.length && !adapt.length) {
    return null;
  }
  const sentences = [
    ...(avoid.length ? [skipText(avoid, whose)] : []),
    ...(adapt.length ? [t(`movement.cautions.${whose}.adapt`)] : []),
  ];
  return (
    <Card>
      <Tip
        icon="hand-heart-outline"
        color={whose === 'hers' ? 'accent' : 'primary'}
        title={t(`movement.cautions.${whose}.title`)}
        text={sentences.join(' ')}
      />
      {adapt.map((concern) => (
        <View key={concern} accessible>
          <Text preset="label">{t(`care.concern.${concern}.name`)}</Text>
          <Text tone="textSecondary">{words.cautions?.[concern]}</Text>
        </View>
      ))}
    </Card>
  );
}
