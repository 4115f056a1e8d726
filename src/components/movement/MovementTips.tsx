/** What a teacher adds to the steps. A caution comes first, on a card of its own. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import type { MovementWords, Prop } from '../../types/movement';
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
  prop?: Prop;
}

export function MovementTips({ words, prop }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {words.caution && (
        <Card>
          <Tip
            icon="hand-heart-outline"
            color="accent"
            title={t('movement.tips.caution')}
            text={words.caution.written}
          />
        </Card>
      )}
      <Card style={styles.tips}>
        {prop === 'chair' && (
          <Tip
            icon="seat-outline"
            title={t('movement.tips.chair')}
            text={t('movement.steadyChair')}
          />
        )}
        {TIPS.map(({ field, icon }) => (
          <Tip
            key={field}
            icon={icon}
            title={t(`movement.tips.${field}`)}
            text={words[field]}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ tips: { gap: spacing.lg } });
