/** What a teacher adds to the steps. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import type { MovementWords } from '../../types/movement';
import { Card } from '../ui';
import { Tip } from './Tip';

const TIPS = [
  { field: 'feel', icon: 'white-balance-sunny' },
  { field: 'breath', icon: 'weather-windy' },
  { field: 'slip', icon: 'lightbulb-outline' },
  { field: 'easier', icon: 'feather' },
] as const;

interface Props {
  words: MovementWords;
  gentler: boolean;
  needsSteadyChair: boolean;
}

export function MovementTips({ words, gentler, needsSteadyChair }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.tips}>
      {needsSteadyChair && (
        <Tip
          icon="seat-outline"
          title={t('movement.tips.chair')}
          text={t('movement.steadyChair')}
        />
      )}
      {TIPS.filter(({ field }) => !(gentler && field === 'easier')).map(
        ({ field, icon }) => (
          <Tip
            key={field}
            icon={icon}
            title={t(`movement.tips.${field}`)}
            text={words[field]}
          />
        )
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ tips: { gap: spacing.lg } });
